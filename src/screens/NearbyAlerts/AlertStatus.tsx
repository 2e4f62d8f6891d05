import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { useNotificationSettings } from '../../components/notifications/useNotificationSettings';

/** The state of a saved subscription, with whatever keeps its alerts from appearing. */
export function AlertStatus() {
  const { t } = useTranslation('alerts');
  const { isKindEnabled, setKindEnabled } = useNotificationSettings();

  if (!isKindEnabled('nearby_package')) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        message={t('muted')}
        action={{
          label: t('unmute'),
          onPress: () => setKindEnabled('nearby_package', true),
        }}
      />
    );
  }
  return (
    <>
      <Notice tone="success" message={t('active')} />
      <NotificationPermissionNotice />
    </>
  );
}
