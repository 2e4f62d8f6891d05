import { randomInt } from 'node:crypto';
import {
  requestSignInCodeContract,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@kapsel/domain/auth';
import { DomainError } from '@kapsel/domain/common';
import * as logger from 'firebase-functions/logger';
import { createExpiry } from '../runtime/collections';
import { defineCallable } from '../runtime/defineCallable';
import { computeCodeHmac, getChallengesRef } from './signInChallenge';
import { enforceSignInLimits } from './signInLimits';
import { createSignInMail } from './signInMail';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** It never looks the address up, so known and unknown ones get the same reply. */
export const requestSignInCodeCallable = defineCallable(
  requestSignInCodeContract,
  { access: 'public' },
  async ({ email, language }, context) => {
    await enforceSignInLimits(context, email, context.ipAddress);

    const challengeRef = getChallengesRef(context.firestore).doc();
    const challengeId = challengeRef.id;
    const code = generateCode();
    const expiresAt = context.now + SIGN_IN_CODE_LIFETIME_MS;
    await challengeRef.create({
      email,
      codeHmac: computeCodeHmac(context, { challengeId, code }),
      attemptCount: 0,
      expiresAt,
      redeemedBy: null,
      ...createExpiry(expiresAt),
    });

    try {
      await context.mailer.send(createSignInMail(email, code, language));
    } catch (error) {
      logger.error(`Mailer.send failed for challenge ${challengeId}.`, error);
      throw new DomainError('mail_failed', 'The SMTP delivery failed.');
    }
    return { challengeId };
  },
);
