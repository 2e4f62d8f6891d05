import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { Backend } from './backend.service';
import type { Unsubscribe } from './subscription.service';

export function subscribeToUserId(
  { auth }: Backend,
  onUserId: (userId: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, user => onUserId(user?.uid ?? null));
}

/** Waits until the stored session is restored. */
export async function getUserId({ auth }: Backend): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}

export async function signInWithToken({ auth }: Backend, customToken: string) {
  await signInWithCustomToken(auth, customToken);
}

export function signOutUser({ auth }: Backend): Promise<void> {
  return signOut(auth);
}
