import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import type { RootParamList } from '../../navigation/routes.types';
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
  function openPostForm(params?: RootParamList['PostPackage']) {
    if (isOnline) {
      navigation.navigate('PostPackage', params);
    } else {
      showToast(t('offline.actionUnavailable'), 'info');
    }
  }

  return { openMap, openPostForm };
}
