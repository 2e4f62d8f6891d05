import { MINUTE_MS } from '@kapsel/domain/common';
import { getContextAt } from './seedContext';

/** Ends the pause of a process that was killed. */
const MAX_PAUSE_MS = 10 * MINUTE_MS;

function getPauses() {
  return getContextAt(Date.now()).firestore.collection('devSweepPauses');
}

/** The sweep of `npm run dev` would expire a backdated package before `seed` reserves it. */
export async function runWithSweepPaused(
  seed: () => Promise<void>,
): Promise<void> {
  const pause = await getPauses().add({ endsAt: Date.now() + MAX_PAUSE_MS });
  await seed().finally(() => pause.delete());
}

export async function isSweepPaused(): Promise<boolean> {
  const pauses = await getPauses().where('endsAt', '>', Date.now()).get();
  return !pauses.empty;
}
