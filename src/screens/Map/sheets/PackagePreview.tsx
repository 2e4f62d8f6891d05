import type { PackageListing } from '@kapsel/domain/packages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PackageSummary } from '../../../components/packages/PackageSummary';
import { ReserveButton } from '../../../components/packages/ReserveButton';
import { Touchable } from '../../../components/Touchable';
import { useProfile } from '../../../libs/hooks/useProfile';

interface PackagePreviewProps {
  listing: PackageListing;
  isReservedByUser: boolean;
  now: number;
  onClose(): void;
}

export function PackagePreview({
  listing,
  isReservedByUser,
  now,
  onClose,
}: PackagePreviewProps) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const isOwn = listing.giverId === useProfile().id;

  function openDetail() {
    navigation.navigate('PackageDetail', { packageId: listing.id });
  }

  function handleReserved() {
    onClose();
    openDetail();
  }

  return (
    <>
      <Touchable accessibilityHint={t('openDetails')} onPress={openDetail}>
        <PackageSummary
          listing={listing}
          now={now}
          isOwn={isOwn}
          role={isReservedByUser ? 'collector' : null}
        />
      </Touchable>
      {isOwn || isReservedByUser ? (
        <Button
          label={t(isOwn ? 'packages.openOwn' : 'packages.openReservation')}
          onPress={openDetail}
        />
      ) : (
        <ReserveButton
          listing={listing}
          now={now}
          onReserved={handleReserved}
        />
      )}
    </>
  );
}
