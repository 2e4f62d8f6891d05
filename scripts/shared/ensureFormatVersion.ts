import type { Firestore } from 'firebase-admin/firestore';
import { CommandError } from './CommandError';

/** The format of Firestore's documents. An incompatible change raises it and adds a migration. */
const FORMAT_VERSION = 1;

/** Records the version in a new database, and rejects a database of another version. */
export async function ensureFormatVersion(firestore: Firestore): Promise<void> {
  const markerRef = firestore.doc('metadata/format');
  const marker = await markerRef.get();
  if (!marker.exists) {
    await markerRef.set({ version: FORMAT_VERSION });
  } else if (marker.get('version') !== FORMAT_VERSION) {
    throw new CommandError(
      `The database has format version ${marker.get('version')}, and this checkout writes version ${FORMAT_VERSION}. Run the command from the deployed release.`,
    );
  }
}
