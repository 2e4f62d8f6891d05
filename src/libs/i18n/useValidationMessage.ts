import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { validation } from './locales/en/validation';

function isValidationKey(key: string): key is keyof typeof validation {
  return key in validation;
}

/** Translates a zod issue message. zod's built-in messages read as `invalid`. */
export function useValidationMessage(): (key?: string) => string | undefined {
  const { t } = useTranslation('validation');

  return useCallback(
    key => {
      if (key === undefined) {
        return undefined;
      }
      return t(isValidationKey(key) ? key : 'invalid');
    },
    [t],
  );
}
