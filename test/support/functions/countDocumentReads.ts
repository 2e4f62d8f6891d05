import {
  type DocumentSnapshot,
  Firestore,
  Query,
  type QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

type ReadResult = DocumentSnapshot[] | QuerySnapshot | object;

/** As Firestore bills them: a query with no result still costs one read. */
function getReadCount(result: ReadResult): number {
  if (Array.isArray(result)) {
    return result.length;
  }
  return 'size' in result ? Math.max(result.size, 1) : 1;
}

/** Returns how many documents the Admin SDK reads while `action` runs. */
export async function countDocumentReads(
  action: () => Promise<unknown>,
): Promise<number> {
  // The Admin SDK does not export this class.
  const aggregateQueryPrototype = Object.getPrototypeOf(
    new Firestore().collection('any').count(),
  );
  const spies = [
    // DocumentReference.get() delegates to Firestore.getAll().
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(aggregateQueryPrototype, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    await action();
    const results = await Promise.all(
      spies.flatMap(spy => spy.mock.results.map(({ value }) => value)),
    );
    return results.reduce((sum, result) => sum + getReadCount(result), 0);
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
}
