import type { NotificationKind } from '@kapsel/domain/notifications';
import type { ProfileSettings } from '@kapsel/domain/users';
import { useProfile } from '../../libs/hooks/useProfile';
import { useErrorMessage } from '../../libs/i18n';
import { useUpdateProfileSettingsMutation } from '../../store/profile.api';
import { useToast } from '../ToastContext';

/** The profile listener shows a change at once, and reverts it when the write fails. */
export function useNotificationSettings() {
  const { id: userId, mutedNotificationKinds } = useProfile();
  const [updateProfileSettings] = useUpdateProfileSettingsMutation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  async function saveSettings(settings: Partial<ProfileSettings>) {
    const { error } = await updateProfileSettings({ userId, settings });
    if (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const otherKinds = mutedNotificationKinds.filter(muted => muted !== kind);
    return saveSettings({
      mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind],
    });
  }

  return {
    isKindEnabled: (kind: NotificationKind) =>
      !mutedNotificationKinds.includes(kind),
    setKindEnabled,
    setEmailFallbackEnabled: (isEmailFallbackEnabled: boolean) =>
      saveSettings({ isEmailFallbackEnabled }),
  };
}
