import * as logger from 'firebase-functions/logger';
import { getRecordsRef } from '../packages/store/packageRefs';
import { updatePackage } from '../packages/store/packageTransaction';
import type { ServerContext } from '../runtime/serverContext';

export const SWEEP_PAGE_SIZE = 50;

export interface SweepResult {
  sweptCount: number;
  failedCount: number;
}

/** Returns false after a failure; the package stays due for the next sweep. */
async function sweepPackage(context: ServerContext, packageId: string) {
  try {
    // Loading applies the elapsed time, so saving the loaded state persists it.
    await updatePackage(context, packageId, state => state);
    return true;
  } catch (error) {
    logger.error(`The sweep of package ${packageId} failed.`, error);
    return false;
  }
}

/** Persists and notifies timeouts, expiry, completion and photo deletion. */
export async function runSweep(context: ServerContext): Promise<SweepResult> {
  const firstPageQuery = getRecordsRef(context.firestore)
    .where('dueAt', '<=', context.now)
    .orderBy('dueAt')
    .limit(SWEEP_PAGE_SIZE);
  const result = { sweptCount: 0, failedCount: 0 };
  let pageQuery = firstPageQuery;
  for (;;) {
    const { docs } = await pageQuery.get();
    const outcomes = await Promise.all(
      docs.map(({ id }) => sweepPackage(context, id)),
    );
    const sweptCount = outcomes.filter(isSwept => isSwept).length;
    result.sweptCount += sweptCount;
    result.failedCount += docs.length - sweptCount;
    if (docs.length < SWEEP_PAGE_SIZE) {
      return result;
    }
    pageQuery = firstPageQuery.startAfter(docs.at(-1));
  }
}
