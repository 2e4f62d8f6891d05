import { Firestore, GrpcStatus } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * Firestore ends a deadlock by aborting one transaction, which the SDK then
 * runs again. The emulator can report that abort as `INVALID_ARGUMENT`, which
 * the SDK does not retry. This makes the process treat it as `ABORTED`.
 */
export function retryClosedTransactions(): void {
  const { runTransaction } = Firestore.prototype;
  Firestore.prototype.runTransaction = function (
    this: Firestore,
    update,
    options,
  ) {
    const updateOrAbort: typeof update = transaction =>
      update(transaction).catch(error => {
        throw String(error).includes(CLOSED_TRANSACTION_MESSAGE)
          ? Object.assign(error, { code: GrpcStatus.ABORTED })
          : error;
      });
    return runTransaction.call(this, updateOrAbort, options);
  } as typeof runTransaction;
}
