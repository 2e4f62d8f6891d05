import { createHmac, timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_MAX_ATTEMPTS,
  type SignInProof,
} from '@kapsel/domain/auth';
import { DomainError } from '@kapsel/domain/common';
import type { Firestore } from 'firebase-admin/firestore';
import { type Expiring, getCollection } from '../runtime/collections';
import { retryOnConflict } from '../runtime/retryOnConflict';
import type { ServerContext } from '../runtime/serverContext';

/** A challenge changes at each wrong guess, and once when it is redeemed. */
const MAX_CHALLENGE_CHANGES = SIGN_IN_CODE_MAX_ATTEMPTS + 1;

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
 * Each write requires the version that was read, so parallel guesses are counted
 * one by one. A transaction would abort them, since their read locks conflict.
 */
async function checkSignInCode(
  context: ServerContext,
  proof: SignInProof,
  requestId: string,
): Promise<string> {
  const { firestore, now } = context;
  const challengeRef = getChallengesRef(firestore).doc(proof.challengeId);
  const snapshot = await challengeRef.get();
  const challenge = snapshot.data();
  if (
    !challenge ||
    now >= challenge.expiresAt ||
    (challenge.redeemedBy ?? requestId) !== requestId
  ) {
    throw new DomainError('code_expired', 'The challenge is used or expired.');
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
  await challengeRef.update(
    isMatch
      ? { redeemedBy: requestId }
      : { attemptCount: challenge.attemptCount + 1 },
    { lastUpdateTime: snapshot.updateTime },
  );
  if (!isMatch) {
    throw new DomainError('code_invalid', 'code does not match the challenge.');
  }
  return challenge.email;
}

/**
 * Counts one attempt and returns the challenge's address. A code serves one
 * `requestId`, which may repeat the call when its reply was lost.
 */
export function redeemSignInCode(
  context: ServerContext,
  proof: SignInProof,
  requestId: string,
): Promise<string> {
  return retryOnConflict(MAX_CHALLENGE_CHANGES + 1, () =>
    checkSignInCode(context, proof, requestId),
  );
}
