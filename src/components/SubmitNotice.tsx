import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../libs/hooks/useIsOnline';
import { useErrorMessage } from '../libs/i18n';
import { Notice } from './Notice';

/** Says that an action is unavailable offline, or else why it last failed. */
export function SubmitNotice({ error }: { error?: unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <Notice tone="warning" message={t('offline.actionUnavailable')} />;
  }
  return error === undefined ? null : (
    <Notice tone="error" message={getErrorMessage(error)} />
  );
}
