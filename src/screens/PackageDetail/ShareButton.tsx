import type { PackageListing } from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/ToastContext';
import { useDevice } from '../../device/DeviceContext';
import { useFormat } from '../../libs/i18n';
import { formatDeepLink } from '../../libs/utils/deepLink.utils';

/** It takes only the listing, so the text cannot hold private data. */
export function ShareButton({ listing }: { listing: PackageListing }) {
  const { t } = useTranslation('packages');
  const format = useFormat();
  const showToast = useToast();
  const { sharing } = useDevice();

  function sharePackage() {
    const text = t('detail.shareText', {
      value: format.money(listing.estValue),
      area: listing.areaLabel,
      link: formatDeepLink({ target: 'package', packageId: listing.id }),
    });
    sharing
      .shareText(text)
      .catch(() => showToast(t('toasts.shareFailed'), 'error'));
  }

  return (
    <IconButton
      icon="share-outline"
      variant="floating"
      label={t('actions.share')}
      onPress={sharePackage}
    />
  );
}
