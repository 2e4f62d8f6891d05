import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useToast } from '../ToastContext';

export function usePackageNavigation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();

  function openMap(layer: 'packages' | 'machines') {
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { layer } },
      { pop: true },
    );
  }

  /** Refused offline, before the user fills in a form that cannot be sent. */
  function openPostForm(repostPackageId?: string) {
    if (isOnline) {
      navigation.navigate('PostPackage', { repostPackageId });
    } else {
      showToast(t('offline.actionUnavailable'), 'info');
    }
  }

  return { openMap, openPostForm };
}
