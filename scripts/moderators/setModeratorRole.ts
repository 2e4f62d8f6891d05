import { parseArgs } from 'node:util';
import { CommandError } from '../shared/CommandError';
import { connectFirestore } from '../shared/connectFirestore';
import { runCommand } from '../shared/runCommand';
import { updateModeratorRole } from './updateModeratorRole';

const USAGE =
  'Usage: npm run moderator:(grant|revoke) -- <email> --project <id>';

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const [action, email] = positionals;
  const isKnownAction = action === 'grant' || action === 'revoke';
  if (!isKnownAction || !email || positionals.length > 2) {
    throw new CommandError(USAGE);
  }
  const isModerator = action === 'grant';
  const firestore = await connectFirestore(values.project);
  const hasChanged = await updateModeratorRole(firestore, email, isModerator);
  const role = isModerator ? 'a moderator' : 'not a moderator';
  console.log(`${email} is ${role}${hasChanged ? '' : ' (unchanged)'}.`);
});
