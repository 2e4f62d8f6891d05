import { emailSchema } from '@kapsel/domain/auth';
import type { Profile } from '@kapsel/domain/users';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../../functions/src/runtime/collections';
import { CommandError } from '../shared/CommandError';

/** Returns false when the account already had the requested role. */
export async function updateModeratorRole(
  firestore: Firestore,
  emailText: string,
  isModerator: boolean,
): Promise<boolean> {
  const { data: email } = emailSchema.safeParse(emailText);
  if (!email) {
    throw new CommandError(`"${emailText}" is not an email address.`);
  }
  const query = getCollection<Profile>(firestore, 'users').where(
    'email',
    '==',
    email,
  );

  return firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(query);
    const account = docs.find(
      document => document.data().status !== 'deleting',
    );
    if (!account) {
      throw new CommandError(
        `No account has the email ${email}. Its owner must sign in and create a profile first.`,
      );
    }
    const profile = account.data();
    if (isModerator && profile.status === 'suspended') {
      throw new CommandError(
        `${email} is suspended. Reinstate the account first.`,
      );
    }
    if (profile.isModerator === isModerator) {
      return false;
    }
    transaction.update(account.ref, { isModerator });
    return true;
  });
}
