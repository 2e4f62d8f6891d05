import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../libs/hooks/useIsOnline';
import { useErrorMessage } from '../libs/i18n';
import { Button } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps {
  label: string;
  /** The failure of the last attempt. */
  error: unknown;
  isLoading: boolean;
  variant?: 'primary' | 'danger';
  onPress(): void;
}

/** A form's primary button, with the reason when it failed or cannot be used offline. */
export function SubmitButton({ error, ...buttonProps }: SubmitButtonProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && (
        <Notice tone="warning" message={t('offline.actionUnavailable')} />
      )}
      {isOnline && error !== undefined && (
        <Notice tone="error" message={getErrorMessage(error)} />
      )}
      <Button {...buttonProps} isDisabled={!isOnline} />
    </>
  );
}
