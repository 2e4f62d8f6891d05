import { type Auth, signInWithCustomToken } from 'firebase/auth';

/** The Auth emulator accepts plain JSON as a custom token; Firebase does not. */
export async function signInAs(auth: Auth, userId: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}
