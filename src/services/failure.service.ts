import {
  type ErrorCode,
  type Failure,
  failureSchema,
} from '@kapsel/domain/common';
import { z } from 'zod';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a request that got no HTTP response as `internal`.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  'permission-denied': 'permission_denied',
  unavailable: 'unreachable',
};

const refusalSchema = z.object({ details: failureSchema });
const firebaseErrorSchema = z.object({ code: z.string() });

/** Converts an error of the Firebase SDK to the form that the app translates. */
export function toFailure(error: unknown): Failure {
  const refusal = refusalSchema.safeParse(error);
  if (refusal.success) {
    return refusal.data.details;
  }
  const firebaseCode = firebaseErrorSchema.safeParse(error).data?.code ?? '';
  return { code: ERROR_CODE_BY_FIREBASE_CODE[firebaseCode] ?? 'internal' };
}
