import {
  getSearchOrigin,
  matchesPackageFilters,
} from '@kapsel/domain/mapQuery';
import {
  FUZZ_RADIUS_METERS,
  getFuzzedCoordinates,
  isReservable,
  type PackageListing,
} from '@kapsel/domain/packages';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../../device/map/map.types';
import { useProfile } from '../../../libs/hooks/useProfile';
import { useFormat } from '../../../libs/i18n';
import { useTheme } from '../../../libs/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectPosition } from '../../../store/location.slice';
import { selectPackageFilters } from '../../../store/map/map.slice';
import { useMyPackages } from '../../../store/myPackages.hooks';
import { getActiveReservations } from '../../../store/myPackages.selectors';
import type { LayerOptions, LayerView } from './layer.types';
import { useMarkers } from './useMarkers';
import { useViewportPins } from './useViewportPins';
import { ValuePin, type ValuePinVariant } from './ValuePin';

/** Appended to a `#RRGGBB` colour. */
const CIRCLE_FILL_ALPHA = '29';

export interface PackageLayerView extends LayerView {
  listings: PackageListing[];
  /** Undefined without a selection, and once the package has left the map. */
  selectedListing: PackageListing | undefined;
  isSelectionReservedByUser: boolean;
}

function useBuildMarker() {
  const { t } = useTranslation('map');
  const format = useFormat();
  return useCallback(
    (listing: PackageListing, variant: ValuePinVariant): MapMarker => ({
      id: listing.id,
      coordinates: getFuzzedCoordinates(listing),
      anchor: 'center',
      accessibilityLabel: t(`packages.pin.${variant}`, {
        value: format.money(listing.estValue),
        area: listing.areaLabel,
      }),
      content: (
        <ValuePin
          text={format.compactMoney(listing.estValue)}
          variant={variant}
        />
      ),
    }),
    [t, format],
  );
}

function useActiveReservations(now: number): PackageListing[] {
  const { packages = [] } = useMyPackages('collector');
  return getActiveReservations(packages, now).map(({ listing }) => listing);
}

function useFuzzCircle(listing: PackageListing | undefined) {
  const { colors } = useTheme();
  return useMemo(
    () =>
      listing && {
        center: getFuzzedCoordinates(listing),
        radiusMeters: FUZZ_RADIUS_METERS,
        strokeColor: colors.accent,
        fillColor: colors.accent + CIRCLE_FILL_ALPHA,
      },
    [listing, colors],
  );
}

export function usePackageLayer({
  viewport,
  selectedId,
  now,
}: LayerOptions): PackageLayerView {
  const profile = useProfile();
  const position = useAppSelector(selectPosition);
  const filters = useAppSelector(selectPackageFilters);
  const reservations = useActiveReservations(now);
  const buildMarker = useBuildMarker();
  const { mode, query, pins, getAreaContent } = useViewportPins(
    'packages',
    viewport,
    getFuzzedCoordinates,
    now,
  );

  const origin = viewport && getSearchOrigin(position, viewport.center);
  const openListings = pins.filter(listing => isReservable(listing, now));
  const shownListings = openListings.filter(
    listing => origin && matchesPackageFilters(listing, filters, origin),
  );
  const selectedReservation = reservations.find(({ id }) => id === selectedId);
  const selectedListing =
    selectedId === null
      ? undefined
      : (selectedReservation ?? query.pinsById[selectedId]);
  const isUnselected = (listing: PackageListing) => listing.id !== selectedId;

  const clusteredMarkers = useMarkers(
    shownListings.filter(
      listing =>
        isUnselected(listing) &&
        !reservations.some(({ id }) => id === listing.id),
    ),
    listing => (listing.giverId === profile.id ? 'posted' : 'open'),
    buildMarker,
  );
  const fixedMarkers = useMarkers(
    reservations.filter(isUnselected).concat(selectedListing ?? []),
    listing => (isUnselected(listing) ? 'reserved' : 'selected'),
    buildMarker,
  );

  return {
    mode,
    query,
    clusteredMarkers,
    fixedMarkers,
    circle: useFuzzCircle(selectedListing),
    areaContent: getAreaContent(
      [...shownListings, ...reservations],
      openListings,
    ),
    listings: shownListings,
    selectedListing,
    isSelectionReservedByUser: selectedReservation !== undefined,
  };
}
