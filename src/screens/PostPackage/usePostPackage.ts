import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPrompt } from '../../components/notifications/useNotificationPrompt';
import { useToast } from '../../components/ToastContext';
import { useDocumentId } from '../../libs/hooks/useDocumentId';
import { usePostPackageMutation } from '../../store/packages.api';
import { getPickedBase64, type PackageSubmission } from './packageDraft';

export function usePostPackage() {
  const { t } = useTranslation('post');
  const navigation = useNavigation();
  const showToast = useToast();
  const promptForNotifications = useNotificationPrompt();
  const packageId = useDocumentId();
  const [postPackage, saveState] = usePostPackageMutation();

  const openPostedList = useEffectEvent(() => {
    showToast(t('posted'));
    promptForNotifications();
    navigation.navigate(
      'Tabs',
      { screen: 'MyPackages', params: { segment: 'posted' } },
      { pop: true },
    );
  });

  useEffect(() => {
    if (saveState.isSuccess) {
      openPostedList();
    }
  }, [saveState.isSuccess]);

  function submitPackage({ form, photo }: PackageSubmission) {
    postPackage({
      packageId,
      form,
      photoBase64: getPickedBase64(photo),
      submittedAt: Date.now(),
    });
  }

  return { submitPackage, saveState };
}
