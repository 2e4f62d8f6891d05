import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  type QueryConstraint,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import type { Operation } from './setUpRules';

export function getDocument(path: string): Operation {
  return firestore => getDocFromServer(doc(firestore, path));
}

export function runQuery(
  path: string,
  ...constraints: QueryConstraint[]
): Operation {
  return firestore =>
    getDocsFromServer(query(collection(firestore, path), ...constraints));
}

/** A query with the largest limit that the rules allow. */
export function listDocuments(path: string, ...filters: QueryConstraint[]) {
  return runQuery(path, ...filters, limit(1000));
}

export function setDocument(path: string, data: object): Operation {
  return firestore => setDoc(doc(firestore, path), data);
}

export function updateDocument(path: string, changes: object): Operation {
  return firestore => updateDoc(doc(firestore, path), changes);
}

export function deleteDocument(path: string): Operation {
  return firestore => deleteDoc(doc(firestore, path));
}
