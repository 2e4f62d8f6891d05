import type { Inspectorate } from '@kapsel/domain/inspectorates';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/collections';

export function getInspectoratesRef(firestore: Firestore) {
  return getCollection<Inspectorate>(firestore, 'inspectorates');
}
