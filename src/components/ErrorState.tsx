import { failureSchema } from '@kapsel/domain/common';
import { useTranslation } from 'react-i18next';
import { useOnReconnect } from '../libs/hooks/useOnReconnect';
import { useErrorMessage } from '../libs/i18n';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = failureSchema.safeParse(error).data?.code === 'offline';
  useOnReconnect(onRetry);

  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      primaryAction={{
        label: t('actions.retry'),
        icon: 'refresh',
        onPress: onRetry,
      }}
    />
  );
}
