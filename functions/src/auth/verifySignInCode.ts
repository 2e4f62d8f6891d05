import { verifySignInCodeContract } from '@kapsel/domain/auth';
import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import { defineCallable } from '../runtime/defineCallable';
import { redeemSignInCode } from './signInChallenge';

async function getOrCreateUserId(auth: Auth, email: string): Promise<string> {
  try {
    return (await auth.createUser({ email, emailVerified: true })).uid;
  } catch (error) {
    if (
      !(error instanceof FirebaseAuthError) ||
      error.code !== 'auth/email-already-exists'
    ) {
      throw error;
    }
  }
  const user = await auth.getUserByEmail(email);
  if (user.emailVerified) {
    return user.uid;
  }
  // Kapsel creates only verified users. Whoever registered this one never
  // proved the address, and must not share an account with its owner.
  await auth.deleteUser(user.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export const verifySignInCodeCallable = defineCallable(
  verifySignInCodeContract,
  { access: 'public' },
  async ({ requestId, ...proof }, context) => {
    const email = await redeemSignInCode(context, proof, requestId);
    const userId = await getOrCreateUserId(context.auth, email);
    return { customToken: await context.auth.createCustomToken(userId) };
  },
);
