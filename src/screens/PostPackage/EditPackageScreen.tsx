import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastContext';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useEditPackageMutation } from '../../store/packages.api';
import { OwnPackageLoader } from './OwnPackageLoader';
import {
  createEditDraft,
  getPickedBase64,
  type PackageSubmission,
} from './packageDraft';
import { PackageEditor } from './PackageEditor';

export function EditPackageScreen({
  route,
  navigation,
}: RootScreenProps<'EditPackage'>) {
  const { t } = useTranslation(['post', 'common']);
  const { packageId } = route.params;
  const showToast = useToast();
  const [editPackage, saveState] = useEditPackageMutation();

  useEffect(() => {
    if (saveState.isSuccess) {
      showToast(t('saved'));
      navigation.goBack();
    }
  }, [saveState.isSuccess, navigation, showToast, t]);

  function submitPackage({ form, photo }: PackageSubmission) {
    const isPhotoUnchanged = photo?.kind === 'stored';
    const photoBase64 = isPhotoUnchanged ? undefined : getPickedBase64(photo);
    editPackage({ packageId, form, photoBase64 });
  }

  return (
    <OwnPackageLoader packageId={packageId} title={t('editTitle')}>
      {ownPackage => (
        <PackageEditor
          title={t('editTitle')}
          submitLabel={t('common:actions.save')}
          initialDraft={createEditDraft(ownPackage)}
          saveState={saveState}
          onSubmit={submitPackage}
        />
      )}
    </OwnPackageLoader>
  );
}
