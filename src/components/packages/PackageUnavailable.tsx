import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { usePackageNavigation } from './usePackageNavigation';

export function PackageUnavailable() {
  const { t } = useTranslation('packages');
  const { openMap } = usePackageNavigation();

  return (
    <EmptyState
      illustration="mapSearch"
      title={t('detail.unavailableTitle')}
      message={t('detail.unavailableMessage')}
      primaryAction={{
        label: t('actions.browse'),
        onPress: () => openMap('packages'),
      }}
    />
  );
}
