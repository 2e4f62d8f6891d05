import type { Profile } from '@kapsel/domain/users';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { Agent } from 'node:http';
import { retryClosedTransactions } from '../../dev/environment/retryClosedTransactions';
import { buildProfile } from '../factories/buildProfile';
import { getTestPorts } from './testServices';

retryClosedTransactions();

export function createAdminClients(projectId: string) {
  // Throws outside `npm test`, where the SDK would look for a real project.
  getTestPorts();
  // The emulator closes idle sockets, which a busy test process notices too late.
  const httpAgent = new Agent({ keepAlive: false });
  const app = initializeApp({ projectId, httpAgent }, projectId);
  const auth = getAuth(app);
  const firestore = getFirestore(app);

  return {
    auth,
    firestore,
    /** Creates an Auth user with an active profile. */
    async createUser(overrides: Partial<Profile> = {}): Promise<Profile> {
      const profile = buildProfile(overrides);
      await Promise.all([
        auth.createUser({
          uid: profile.id,
          email: profile.email,
          emailVerified: true,
        }),
        firestore.doc(`users/${profile.id}`).set(profile),
      ]);
      return profile;
    },
    async close(): Promise<void> {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
