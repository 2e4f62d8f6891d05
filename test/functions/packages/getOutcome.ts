import { DomainError } from '@kapsel/domain/common';

/** `ok`, or the code of the refusal. Any other error rejects. */
export async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof DomainError) {
      return error.failure.code;
    }
    throw error;
  }
}
