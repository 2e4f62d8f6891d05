import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@kapsel/domain/auth';
import { DomainError, HOUR_MS } from '@kapsel/domain/common';
import {
  createExpiry,
  type Expiring,
  getCollection,
} from '../runtime/collections';
import { consumeQuota } from '../runtime/consumeQuota';
import type { ServerContext } from '../runtime/serverContext';
import { computeHmac } from './signInChallenge';

export const HOURLY_CODES_PER_EMAIL = 6;
// Mobile carriers and dormitories put many users behind one address.
export const HOURLY_CODES_PER_IP_ADDRESS = 100;

interface ResendDelay extends Expiring {
  resendAt: number;
}

async function enforceResendDelay(context: ServerContext, emailKey: string) {
  const { firestore, now } = context;
  const delayRef = getCollection<ResendDelay>(firestore, 'signInLimits').doc(
    emailKey,
  );
  await firestore.runTransaction(async transaction => {
    const delay = (await transaction.get(delayRef)).data();
    if (delay && now < delay.resendAt) {
      throw new DomainError(
        'rate_limited',
        'A code was requested for this email within the resend delay.',
        delay.resendAt,
      );
    }
    const resendAt = now + SIGN_IN_CODE_RESEND_DELAY_MS;
    transaction.set(delayRef, { resendAt, ...createExpiry(resendAt) });
  });
}

/** The counters are keyed by HMAC, so they store neither address. */
export async function enforceSignInLimits(
  context: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const counters = context.firestore.collection('signInLimits');
  const emailKey = computeHmac(context, `email:${email}`);
  const ipAddressKey = computeHmac(context, `ip:${ipAddress}`);
  await consumeQuota(
    counters,
    {
      key: ipAddressKey,
      limit: HOURLY_CODES_PER_IP_ADDRESS,
      windowMs: HOUR_MS,
    },
    context.now,
  );
  await enforceResendDelay(context, emailKey);
  await consumeQuota(
    counters,
    { key: emailKey, limit: HOURLY_CODES_PER_EMAIL, windowMs: HOUR_MS },
    context.now,
  );
}
