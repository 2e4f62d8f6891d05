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
import { useMemo } from 'react';
import { useProfile } from '../../../libs/hooks/useProfile';
import { useTheme } from '../../../libs/theme';
import { useIsGiverBlocked } from '../../../store/blocks.hooks';
import { useAppSelector } from '../../../store/hooks';
import { selectPosition } from '../../../store/location.slice';
import { selectPackageFilters } from '../../../store/map/map.slice';
import { useMyPackages } from '../../../store/myPackages.hooks';
import { getActiveReservations } from '../../../store/myPackages.selectors';
import type { LayerOptions, LayerView } from './layer.types';
import { useMarkers } from './useMarkers';
import { usePackageMarkerBuilders } from './usePackageMarkerBuilders';
import { useViewportPins } from './useViewportPins';

export interface PackageLayerView extends LayerView<PackageListing> {
  isSelectionReservedByUser: boolean;
}

function useFuzzCircle(listing: PackageListing | undefined) {
  const { colors } = useTheme();
  return useMemo(
    () =>
      listing && {
        center: getFuzzedCoordinates(listing),
        radiusMeters: FUZZ_RADIUS_METERS,
        strokeColor: colors.accent,
        fillColor: colors.mapArea,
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
  const { packages = [] } = useMyPackages('collector');
  const isGiverBlocked = useIsGiverBlocked();
  const { buildListingMarker, buildReservationMarker } =
    usePackageMarkerBuilders();
  const { mode, query, pins, getAreaContent } = useViewportPins(
    'packages',
    viewport,
    getFuzzedCoordinates,
    now,
  );

  const reservations = getActiveReservations(packages, now);
  const reservedListings = reservations.map(({ listing }) => listing);
  const origin = viewport && getSearchOrigin(position, viewport.center);
  const openListings = pins.filter(
    listing =>
      isReservable(listing, now) &&
      !isGiverBlocked(listing) &&
      // The reservation can arrive before the map's copy of the package changes.
      !reservedListings.some(({ id }) => id === listing.id),
  );
  const shownPins = openListings.filter(
    listing => origin && matchesPackageFilters(listing, filters, origin),
  );
  const selectedReservation = reservedListings.find(
    ({ id }) => id === selectedId,
  );
  const storedListing =
    selectedId === null || selectedReservation
      ? undefined
      : query.pinsById[selectedId];
  const selectedListing =
    storedListing && !isGiverBlocked(storedListing) ? storedListing : undefined;

  const clusteredMarkers = useMarkers(
    shownPins.filter(({ id }) => id !== selectedId),
    ({ giverId }) => (giverId === profile.id ? 'posted' : 'open'),
    buildListingMarker,
  );
  const reservationMarkers = useMarkers(
    reservations,
    ({ listing }) => (listing.id === selectedId ? 'selected' : 'reserved'),
    buildReservationMarker,
  );
  const selectedMarkers = useMarkers(
    selectedListing ? [selectedListing] : [],
    () => 'selected',
    buildListingMarker,
  );

  return {
    mode,
    query,
    shownPins,
    selectedPin: selectedReservation ?? selectedListing,
    isSelectionReservedByUser: selectedReservation !== undefined,
    clusteredMarkers,
    fixedMarkers: [...reservationMarkers, ...selectedMarkers],
    circle: useFuzzCircle(selectedListing),
    areaContent: getAreaContent(
      [...shownPins, ...reservedListings],
      openListings,
    ),
  };
}
