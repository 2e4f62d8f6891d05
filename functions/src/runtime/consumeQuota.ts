import { DAY_MS, DomainError } from '@kapsel/domain/common';
import { type CollectionReference, FieldValue } from 'firebase-admin/firestore';
import { createExpiry, getProfileRef } from './collections';
import type { ServerContext } from './serverContext';

export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
}

/**
 * Counts one use in the current fixed window and refuses it past the limit.
 * The increment precedes the read, so concurrent calls cannot exceed the limit
 * and need no transaction.
 */
export async function consumeQuota(
  counters: CollectionReference,
  { key, limit, windowMs }: Quota,
  now: number,
): Promise<void> {
  const windowEnd = (Math.floor(now / windowMs) + 1) * windowMs;
  const counterRef = counters.doc(`${key}_${windowEnd}`);
  await counterRef.set(
    { useCount: FieldValue.increment(1), ...createExpiry(windowEnd) },
    { merge: true },
  );
  const counter = await counterRef.get();
  if (counter.get('useCount') > limit) {
    throw new DomainError(
      'rate_limited',
      `Quota ${key} allows ${limit} uses in ${windowMs} ms.`,
      windowEnd,
    );
  }
}

export function consumeDailyQuota(
  { firestore, now }: ServerContext,
  userId: string,
  quota: Omit<Quota, 'windowMs'>,
): Promise<void> {
  const counters = getProfileRef(firestore, userId).collection('quotas');
  return consumeQuota(counters, { ...quota, windowMs: DAY_MS }, now);
}
