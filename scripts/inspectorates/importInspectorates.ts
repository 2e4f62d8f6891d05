import { parseArgs } from 'node:util';
import { connectFirestore } from '../shared/connectFirestore';
import { runCommand } from '../shared/runCommand';
import { loadInspectorates } from './loadInspectorates';

runCommand(async () => {
  const { values } = parseArgs({ options: { project: { type: 'string' } } });
  const firestore = await connectFirestore(values.project);
  console.log(`created: ${await loadInspectorates(firestore)}`);
});
