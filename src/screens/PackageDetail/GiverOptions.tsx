import { getPackageStatus } from '@kapsel/domain/packages';
import { View } from 'react-native';
import type { PackageView } from '../../components/packages/usePackage';
import { CorrectCountsRow } from './CorrectCountsRow';
import { DisputePickupRow } from './DisputePickupRow';

interface GiverOptionsProps {
  view: PackageView;
  now: number;
}

export function GiverOptions({
  view: { listing, details },
  now,
}: GiverOptionsProps) {
  const status = getPackageStatus(listing, now);
  // While the package is open, Edit changes the counts.
  const canCorrectCounts = status === 'reserved' || status === 'picked_up';
  const canDisputePickup =
    listing.pickedUpAt !== null &&
    !listing.isPickupDisputed &&
    details?.isHandoverConfirmed === false;

  return (
    <View>
      {canCorrectCounts && <CorrectCountsRow listing={listing} />}
      {canDisputePickup && <DisputePickupRow packageId={listing.id} />}
    </View>
  );
}
