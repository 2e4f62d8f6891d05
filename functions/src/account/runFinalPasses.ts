import * as logger from 'firebase-functions/logger';
import { forEachPage } from '../runtime/forEachPage';
import type { ServerContext } from '../runtime/serverContext';
import { getDeletionJobsRef } from './deletionJobsRef';
import { eraseAccount } from './eraseAccount';

const PAGE_SIZE = 5;

/** After a failure the job stays due for the next run. */
async function runFinalPass(context: ServerContext, userId: string) {
  try {
    await eraseAccount(context, userId);
    await getDeletionJobsRef(context.firestore).doc(userId).delete();
  } catch (error) {
    logger.error(`The deletion of account ${userId} failed.`, error);
  }
}

/** Finishes interrupted deletions, and removes what calls in flight wrote after the first pass. */
export function runFinalPasses(context: ServerContext): Promise<void> {
  const dueJobs = getDeletionJobsRef(context.firestore)
    .where('finalPassAt', '<=', context.now)
    .orderBy('finalPassAt');
  return forEachPage(dueJobs, PAGE_SIZE, page =>
    Promise.all(page.map(({ id }) => runFinalPass(context, id))),
  );
}
