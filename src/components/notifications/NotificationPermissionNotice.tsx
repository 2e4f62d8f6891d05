import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { usePermission } from '../../libs/hooks/usePermission';
import { Notice } from '../Notice';

/** Renders nothing unless the user can still allow notifications. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation(['notifications', 'common']);
  const { crashReporter } = useDevice();
  const { status, request, openSettings } = usePermission('notifications');

  if (status !== 'requestable' && status !== 'blocked') {
    return null;
  }
  const isBlocked = status === 'blocked';
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={t(`permission.${status}`)}
      action={{
        label: t(
          isBlocked ? 'common:actions.openSettings' : 'permission.turnOn',
        ),
        onPress: () =>
          (isBlocked ? openSettings() : request()).catch(
            crashReporter.reportError,
          ),
      }}
    />
  );
}
