import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { inspectorateSchema } from '@kapsel/domain/inspectorates';
import { parse } from 'csv-parse/sync';
import type { Firestore } from 'firebase-admin/firestore';
import { getInspectoratesRef } from '../../functions/src/inspectorates/inspectoratesRef';

const LIST_PATH = path.join(__dirname, 'inspectorates.csv');

/** Adds the missing inspectorates and returns their count. A moderator's edits stay. */
export async function loadInspectorates(firestore: Firestore): Promise<number> {
  const rows = parse<Record<string, string>>(await readFile(LIST_PATH), {
    columns: true,
  });
  const inspectorates = rows.map(row =>
    inspectorateSchema.parse({
      ...row,
      id: Number(row.id),
      emailVerified: row.emailVerified === 'true',
    }),
  );

  const inspectoratesRef = getInspectoratesRef(firestore);
  return firestore.runTransaction(async transaction => {
    const stored = await transaction.get(inspectoratesRef);
    const storedIds = new Set(stored.docs.map(document => document.data().id));
    const missing = inspectorates.filter(({ id }) => !storedIds.has(id));
    for (const inspectorate of missing) {
      transaction.create(
        inspectoratesRef.doc(String(inspectorate.id)),
        inspectorate,
      );
    }
    return missing.length;
  });
}
