import {
  getFuzzedCoordinates,
  type PackageListing,
} from '@kapsel/domain/packages';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../../device/map/map.types';
import { useFormat } from '../../../libs/i18n';
import type { MyPackage } from '../../../store/myPackages.types';
import { ValuePin, type ValuePinVariant } from './ValuePin';

export function usePackageMarkerBuilders() {
  const { t } = useTranslation('map');
  const format = useFormat();

  function buildListingMarker(
    listing: PackageListing,
    variant: ValuePinVariant,
    hasPointer = false,
  ): MapMarker {
    const text = format.compactMoney(listing.estValue);
    return {
      id: listing.id,
      coordinates: getFuzzedCoordinates(listing),
      anchor: hasPointer ? 'bottom' : 'center',
      accessibilityLabel: t(`packages.pin.${variant}`, {
        value: format.money(listing.estValue),
        area: listing.areaLabel,
      }),
      content: (
        <ValuePin text={text} variant={variant} hasPointer={hasPointer} />
      ),
    };
  }

  /** Points at the exact spot from above, clear of the giver's other packages. */
  function buildReservationMarker(
    { listing, details }: MyPackage,
    variant: ValuePinVariant,
  ): MapMarker {
    const marker = buildListingMarker(listing, variant, true);
    return details
      ? { ...marker, coordinates: { lat: details.lat, lng: details.lng } }
      : marker;
  }

  return { buildListingMarker, buildReservationMarker };
}
