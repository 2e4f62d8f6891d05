import {
  getPackageStatus,
  type PackageListing,
  type PackageStatus,
} from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../libs/theme';
import type { PackageRole } from '../../store/myPackages.types';
import { StatusChip } from '../StatusChip';

type ChipStatus = PackageStatus | 'hidden' | 'yours' | 'returned';

const TONES: Record<ChipStatus, Tone> = {
  open: 'success',
  reserved: 'accent',
  picked_up: 'info',
  completed: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
  hidden: 'warning',
  yours: 'accent',
  returned: 'success',
};

interface PackageStatusChipProps {
  listing: PackageListing;
  now: number;
  /** The user's part in the package, if any. */
  role?: PackageRole | null;
  isReturned?: boolean;
}

function getChipStatus({
  listing,
  now,
  role,
  isReturned,
}: PackageStatusChipProps): ChipStatus {
  const status = getPackageStatus(listing, now);
  if (status === 'open' && listing.hidden) {
    return 'hidden';
  }
  if (status === 'reserved' && role === 'collector') {
    return 'yours';
  }
  return isReturned ? 'returned' : status;
}

export function PackageStatusChip(props: PackageStatusChipProps) {
  const { t } = useTranslation('packages');
  const status = getChipStatus(props);
  return <StatusChip label={t(`status.${status}`)} tone={TONES[status]} />;
}
