import { randomUUID } from 'node:crypto';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteAlertSubscriptionOfUser } from '../alerts/userAlertSubscription';
import { getChallengesRef } from '../auth/signInChallenge';
import { deleteBlocksOfUser } from '../blocks/deleteBlocksOfUser';
import { deleteMessagesOfUser } from '../messages/deleteMessagesOfUser';
import { anonymizeUserInModeration } from '../moderation/anonymizeUserInModeration';
import { detachUserFromPackages } from '../packages/detachUserFromPackages';
import { getProfileRef } from '../runtime/collections';
import { forEachPage } from '../runtime/forEachPage';
import type { ServerContext } from '../runtime/serverContext';
import { getContributionQueries } from './contributionQueries';

const PAGE_SIZE = 200;

type ErasureStep = (context: ServerContext, userId: string) => Promise<void>;

function forEachDocument<Document>(
  query: Query<Document>,
  handleDocument: (
    snapshot: QueryDocumentSnapshot<Document>,
  ) => Promise<unknown>,
): Promise<void> {
  return forEachPage(query, PAGE_SIZE, page =>
    Promise.all(page.map(handleDocument)),
  );
}

function deleteDocuments<Document>(query: Query<Document>): Promise<void> {
  return forEachDocument(query, ({ ref }) => ref.delete());
}

async function deleteSignInChallenges(
  { firestore }: ServerContext,
  userId: string,
) {
  const profile = (await getProfileRef(firestore, userId).get()).data();
  if (profile) {
    await deleteDocuments(
      getChallengesRef(firestore).where('email', '==', profile.email),
    );
  }
}

async function deleteAuthUser({ auth }: ServerContext, userId: string) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (
      !(error instanceof FirebaseAuthError) ||
      error.code !== 'auth/user-not-found'
    ) {
      throw error;
    }
  }
}

/** An alias for each machine keeps "one vote a user" and links no two places. */
function anonymizeMachineVotes({ firestore }: ServerContext, userId: string) {
  const aliasByMachineId = new Map<string, string>();
  const { machineVotes } = getContributionQueries(firestore, userId);
  return forEachDocument(machineVotes, vote => {
    const { machineId } = vote.data();
    const alias = aliasByMachineId.get(machineId) ?? randomUUID();
    aliasByMachineId.set(machineId, alias);
    return vote.ref.update({ userId: alias });
  });
}

async function detachContributions(
  { firestore }: ServerContext,
  userId: string,
) {
  const queries = getContributionQueries(firestore, userId);
  await deleteDocuments(queries.returnLogs);
  await deleteDocuments(queries.machineAuthors);
  await forEachDocument(queries.productSuggestions, ({ ref }) =>
    ref.update({ suggestedBy: null }),
  );
}

/**
 * Each step is idempotent, so a job resumes by running all of them again.
 * - The Auth user precedes the profile, or an old token could create a new profile.
 * - Packages and votes precede moderation, because a new flag copies their author.
 * - The profile is last, because package writes update documents below it.
 */
export const ERASURE_STEPS: Record<string, ErasureStep> = {
  signInChallenges: deleteSignInChallenges,
  authUser: deleteAuthUser,
  packages: detachUserFromPackages,
  messages: ({ firestore }, userId) => deleteMessagesOfUser(firestore, userId),
  alerts: ({ firestore }, userId) =>
    deleteAlertSubscriptionOfUser(firestore, userId),
  blocks: ({ firestore }, userId) => deleteBlocksOfUser(firestore, userId),
  machineVotes: anonymizeMachineVotes,
  contributions: detachContributions,
  moderation: ({ firestore }, userId) =>
    anonymizeUserInModeration(firestore, userId),
  profile: ({ firestore }, userId) =>
    firestore.recursiveDelete(getProfileRef(firestore, userId)),
};

/** One pass over everything that names the user, whose status must be `deleting`. */
export async function eraseAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  for (const runStep of Object.values(ERASURE_STEPS)) {
    await runStep(context, userId);
  }
}
