import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_MAX_ATTEMPTS,
  type SignInProof,
} from '@kapsel/domain/auth';
import { DomainError } from '@kapsel/domain/common';
import type { Firestore } from 'firebase-admin/firestore';
import { type Expiring, getCollection } from '../runtime/collections';
import type { ServerContext } from '../runtime/serverContext';

export interface SignInChallenge extends Expiring {
  email: string;
  codeHmac: string;
  attemptCount: number;
  expiresAt: number;
  /** The request that has used the code. */
  redeemedBy: string | null;
}

export function getChallengesRef(firestore: Firestore) {
  return getCollection<SignInChallenge>(firestore, 'signInChallenges');
}

export function computeHmac(context: ServerContext, text: string): string {
  return createHmac('sha256', context.getSignInCodeKey())
    .update(text)
    .digest('hex');
}

export function computeCodeHmac(
  context: ServerContext,
  { challengeId, code }: SignInProof,
): string {
  return computeHmac(context, `${challengeId}:${code}`);
}

/**
 * Counts one attempt and returns the challenge's address. A code serves one
 * `requestId`, which may repeat the call when its reply was lost.
 */
export async function redeemSignInCode(
  context: ServerContext,
  proof: SignInProof,
  requestId: string,
): Promise<string> {
  const { firestore, now } = context;
  const challengeRef = getChallengesRef(firestore).doc(proof.challengeId);
  const email = await firestore.runTransaction(async transaction => {
    const challenge = (await transaction.get(challengeRef)).data();
    if (
      !challenge ||
      now >= challenge.expiresAt ||
      (challenge.redeemedBy ?? requestId) !== requestId
    ) {
      throw new DomainError(
        'code_expired',
        'The challenge is used or expired.',
      );
    }
    if (challenge.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) {
      throw new DomainError(
        'code_attempts_exceeded',
        `attemptCount reached ${SIGN_IN_CODE_MAX_ATTEMPTS}.`,
      );
    }
    const isMatch = timingSafeEqual(
      Buffer.from(challenge.codeHmac),
      Buffer.from(computeCodeHmac(context, proof)),
    );
    if (!isMatch) {
      // Throwing here would roll the increment back.
      transaction.update(challengeRef, {
        attemptCount: challenge.attemptCount + 1,
      });
      return null;
    }
    transaction.update(challengeRef, { redeemedBy: requestId });
    return challenge.email;
  });
  if (email === null) {
    throw new DomainError('code_invalid', 'code does not match the challenge.');
  }
  return email;
}
