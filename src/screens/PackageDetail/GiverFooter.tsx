import type { PackageStatus } from '@kapsel/domain/packages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { usePackageNavigation } from '../../components/packages/usePackageNavigation';
import { ActionButton } from './ActionButton';
import { useGiverActions } from './usePackageActions';

interface GiverFooterProps {
  packageId: string;
  status: PackageStatus;
  awaitsConfirmation: boolean;
}

export function GiverFooter({
  packageId,
  status,
  awaitsConfirmation,
}: GiverFooterProps) {
  const { t } = useTranslation(['packages', 'common']);
  const navigation = useNavigation();
  const { openPostForm } = usePackageNavigation();
  const actions = useGiverActions(packageId);

  if (status === 'open') {
    return (
      <>
        <Button
          label={t('common:actions.edit')}
          icon="create-outline"
          onPress={() => navigation.navigate('EditPackage', { packageId })}
        />
        <ActionButton action={actions.deletePackage} variant="destructive" />
      </>
    );
  }
  if (status === 'reserved') {
    return (
      <>
        <ActionButton action={actions.confirmHandover} />
        <ActionButton action={actions.cancelPackage} variant="destructive" />
      </>
    );
  }
  return (
    <>
      {awaitsConfirmation && <ActionButton action={actions.confirmHandover} />}
      <Button
        label={t('actions.repost')}
        icon="repeat"
        variant={awaitsConfirmation ? 'text' : 'primary'}
        onPress={() => openPostForm({ repostPackageId: packageId })}
      />
    </>
  );
}
