import {
  DomainError,
  failureSchema,
  MINUTE_MS,
  type Failure,
} from '@kapsel/domain/common';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../utils/formatTime.utils';

function parseFailure(error: unknown): Failure {
  if (error instanceof DomainError) {
    return error.failure;
  }
  return failureSchema.safeParse(error).data ?? { code: 'internal' };
}

/** Translates a `Failure`. Any other value reads as an internal error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return useCallback(
    error => {
      const { code, retryAt } = parseFailure(error);
      if (retryAt === undefined) {
        return t(code);
      }
      const delayMs = Math.max(retryAt - Date.now(), MINUTE_MS);
      const duration = formatDuration(delayMs);
      return `${t(code)} ${t('retryAfter', { duration })}`;
    },
    [t],
  );
}
