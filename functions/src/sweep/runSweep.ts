import * as logger from 'firebase-functions/logger';
import { getRecordsRef } from '../packages/store/packageRefs';
import { updatePackage } from '../packages/store/packageTransaction';
import { forEachPage } from '../runtime/forEachPage';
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
  const dueQuery = getRecordsRef(context.firestore)
    .where('dueAt', '<=', context.now)
    .orderBy('dueAt');
  const result = { sweptCount: 0, failedCount: 0 };
  await forEachPage(dueQuery, SWEEP_PAGE_SIZE, async page => {
    const outcomes = await Promise.all(
      page.map(({ id }) => sweepPackage(context, id)),
    );
    const sweptCount = outcomes.filter(isSwept => isSwept).length;
    result.sweptCount += sweptCount;
    result.failedCount += page.length - sweptCount;
  });
  return result;
}
