import { useEffect } from 'react';
import { useUpdateProfileSettingsMutation } from '../../store/profile.api';
import { useIsOnline } from './useIsOnline';
import { usePreferredLanguage } from './usePreferredLanguage';
import { useProfile } from './useProfile';

/**
 * Tells the server which language to write mail in. It does not react to the
 * profile's own language, or two phones of one user would overwrite it in turn.
 */
export function useProfileLanguageSync(): void {
  const { id: userId } = useProfile();
  const language = usePreferredLanguage();
  const isOnline = useIsOnline();
  const [updateProfileSettings] = useUpdateProfileSettingsMutation();

  useEffect(() => {
    if (isOnline) {
      updateProfileSettings({ userId, settings: { language } });
    }
  }, [userId, language, isOnline, updateProfileSettings]);
}
