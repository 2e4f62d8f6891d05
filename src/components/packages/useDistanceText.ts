import { getDistanceMeters } from '@kapsel/domain/geo';
import {
  getFuzzedCoordinates,
  type PackageDetails,
  type PackageListing,
} from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/i18n';
import { useAppSelector } from '../../store/hooks';
import { selectPosition } from '../../store/location.slice';

/** Approximate without `details`, and null without the user's position. */
export function useDistanceText(
  listing: PackageListing,
  details: PackageDetails | null = null,
): string | null {
  const { t } = useTranslation('packages');
  const format = useFormat();
  const position = useAppSelector(selectPosition);
  if (!position) {
    return null;
  }
  const distance = format.distance(
    getDistanceMeters(position, details ?? getFuzzedCoordinates(listing)),
  );
  return details ? distance : t('approximateDistance', { distance });
}
