import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { type Firestore, setLogLevel } from 'firebase/firestore';
import { buildProfile } from '../factories/buildProfile';
import { createAdminClients } from '../support/adminClients';

/** Each signed-in role is also a user id. `owner` is the giver of a package. */
export const SIGNED_IN_ROLES = ['owner', 'collector', 'stranger', 'moderator'];
export const ROLES = [...SIGNED_IN_ROLES, 'signedOut'];

export type Operation = (firestore: Firestore) => Promise<unknown>;

async function isPermitted(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Loads firestore.rules into a project and returns a getter of client SDKs. */
export function setUpRulesClients(projectId: string) {
  let environment: RulesTestEnvironment;
  const clients = new Map<string, Firestore>();

  beforeAll(async () => {
    // The SDK logs every denied write, which these tests expect.
    setLogLevel('silent');
    const rules = readFileSync(
      join(__dirname, '../../firestore.rules'),
      'utf8',
    );
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules },
    });
  });
  afterAll(() => environment.cleanup());

  return function getClient(userId: string): Firestore {
    if (!clients.has(userId)) {
      const context =
        userId === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(userId);
      clients.set(userId, context.firestore() as unknown as Firestore);
    }
    return clients.get(userId) as Firestore;
  };
}

/** Call it once at the top of a test file. Every signed-in role has a profile. */
export function setUpRules() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const admin = createAdminClients(projectId);
  const getClient = setUpRulesClients(projectId);

  beforeEach(() =>
    Promise.all(
      SIGNED_IN_ROLES.map(id =>
        admin.firestore
          .doc(`users/${id}`)
          .set(buildProfile({ id, isModerator: id === 'moderator' })),
      ),
    ),
  );
  afterAll(admin.close);

  return {
    /** Writes as the server does, past the rules. */
    seed: (path: string, data: object) =>
      admin.firestore.doc(path).set(data, { merge: true }),
    /** Runs `operation` as every role, so one assertion covers allowed and denied. */
    async getPermittedRoles(operation: Operation): Promise<string[]> {
      const results = await Promise.all(
        ROLES.map(role => isPermitted(operation(getClient(role)))),
      );
      return ROLES.filter((_role, index) => results[index]);
    },
  };
}
