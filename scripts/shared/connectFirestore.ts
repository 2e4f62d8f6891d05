import type { Firestore } from 'firebase-admin/firestore';
import { CommandError } from './CommandError';
import { ensureFormatVersion } from './ensureFormatVersion';

/**
 * Connects with the application default credentials, or to the emulator at
 * FIRESTORE_EMULATOR_HOST. `projectId` is never taken from the environment,
 * where it could name production unnoticed.
 */
export async function connectFirestore(
  projectId: string | undefined,
): Promise<Firestore> {
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (!projectId) {
    throw new CommandError('Name the Firebase project with --project <id>.');
  }
  if (projectId.startsWith('demo-') && !emulatorHost) {
    throw new CommandError(
      `${projectId} exists only in the emulator. Set FIRESTORE_EMULATOR_HOST.`,
    );
  }
  console.error(
    emulatorHost
      ? `Project: ${projectId}, in the emulator at ${emulatorHost}`
      : `Project: ${projectId}`,
  );
  const { initializeApp } = await import('firebase-admin/app');
  const { getFirestore } = await import('firebase-admin/firestore');
  const firestore = getFirestore(initializeApp({ projectId }));
  await ensureFormatVersion(firestore);
  return firestore;
}
