import { GrpcStatus } from 'firebase-admin/firestore';

/** Runs `action` again when one of its writes fails a `lastUpdateTime` precondition. */
export async function retryOnConflict<Result>(
  maxAttempts: number,
  action: () => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await action();
    } catch (error) {
      const isConflict =
        (error as { code?: unknown }).code === GrpcStatus.FAILED_PRECONDITION;
      if (!isConflict || attempt === maxAttempts) {
        throw error;
      }
    }
  }
}
