import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type { TestServer } from '../../support/functions/setUpServer';

/** `listDocuments` also returns deleted documents that still have subcollections. */
async function dumpCollection(
  collection: CollectionReference,
): Promise<string[]> {
  const refs = await collection.listDocuments();
  const dumps = await Promise.all(
    refs.map(async ref => [
      `${ref.path} ${JSON.stringify((await ref.get()).data())}`,
      ...(await dumpDocuments(ref)),
    ]),
  );
  return dumps.flat();
}

/** One line for each document below `parent`: its path and its data. */
export async function dumpDocuments(
  parent: Firestore | DocumentReference,
): Promise<string[]> {
  const collections = await parent.listCollections();
  return (await Promise.all(collections.map(dumpCollection))).flat();
}

/** The documents of every collection, and the Auth users, that contain one of `texts`. */
export async function findTraces(
  { firestore, auth }: TestServer,
  texts: string[],
): Promise<string[]> {
  const { users } = await auth.listUsers();
  const lines = [
    ...(await dumpDocuments(firestore)),
    ...users.map(user => `auth/${user.uid} ${JSON.stringify(user)}`),
  ];
  return lines.filter(line => texts.some(text => line.includes(text)));
}
