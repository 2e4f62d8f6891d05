import { DomainError, FUNCTIONS_REGION } from '@kapsel/domain/common';
import {
  type CallableOptions,
  HttpsError,
  onCall,
  type Request,
} from 'firebase-functions/https';
import { createServerContext } from './createServerContext';
import type { Callable } from './defineCallable';

/** Google's front end appends the client's address; earlier entries are forgeable. */
function getClientAddress(request: Request): string {
  const forwardedAddresses = request.header('x-forwarded-for')?.split(',');
  return forwardedAddresses?.at(-1)?.trim() ?? request.ip ?? 'unknown';
}

export function toCloudFunction(
  callable: Callable,
  options: CallableOptions = {},
) {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async request => {
    const call = {
      data: request.data,
      userId: request.auth?.uid ?? null,
      ipAddress: getClientAddress(request.rawRequest),
    };
    try {
      return await callable.execute(call, createServerContext());
    } catch (error) {
      if (error instanceof DomainError) {
        throw new HttpsError(
          'failed-precondition',
          error.message,
          error.failure,
        );
      }
      throw error;
    }
  });
}
