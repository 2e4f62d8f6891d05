import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { usePackageNavigation } from '../../components/packages/usePackageNavigation';
import type { PackageRole } from '../../store/myPackages.types';

export function NoPackages({ role }: { role: PackageRole }) {
  const { t } = useTranslation('packages');
  const { openMap, openPostForm } = usePackageNavigation();
  const postAction = {
    label: t('actions.post'),
    onPress: () => openPostForm(),
  };
  const browseAction = {
    label: t('actions.browse'),
    onPress: () => openMap('packages'),
  };
  const isGiver = role === 'giver';

  return (
    <EmptyState
      illustration={isGiver ? 'emptyBag' : 'mapSearch'}
      title={t('list.emptyTitle')}
      message={t(isGiver ? 'list.emptyPosted' : 'list.emptyReserved')}
      primaryAction={isGiver ? postAction : browseAction}
      secondaryAction={isGiver ? browseAction : postAction}
    />
  );
}
