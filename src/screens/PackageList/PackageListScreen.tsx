import { matchesPackageFilters, sortPackages } from '@kapsel/domain/mapQuery';
import {
  getFuzzedCoordinates,
  isReservable,
  type PackageListing,
} from '@kapsel/domain/packages';
import { NearbyList } from '../../components/nearby/NearbyList';
import { useNearbyPins } from '../../components/nearby/useNearbyPins';
import { PackageRow } from '../../components/packages/PackageRow';
import { useNow } from '../../libs/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useIsGiverBlocked } from '../../store/blocks.hooks';
import { useAppSelector } from '../../store/hooks';
import { selectPackageFilters } from '../../store/map/map.slice';

export function PackageListScreen({
  navigation,
  route,
}: RootScreenProps<'PackageList'>) {
  const now = useNow();
  const filters = useAppSelector(selectPackageFilters);
  const isGiverBlocked = useIsGiverBlocked();
  const isOpen = (listing: PackageListing) =>
    isReservable(listing, now) && !isGiverBlocked(listing);
  const { entries, usableEntries, search } = useNearbyPins('packages', {
    mapCenter: route.params.center,
    getCoordinates: getFuzzedCoordinates,
    fixedRadiusMeters: filters.maxDistanceMeters,
    isUsable: (listing, origin) =>
      isOpen(listing) && matchesPackageFilters(listing, filters, origin),
    now,
  });

  return (
    <NearbyList
      layer="packages"
      search={search}
      entries={sortPackages(usableEntries, filters.sortOrder)}
      isFiltered={
        filters.maxDistanceMeters !== null ||
        entries.some(({ pin }) => isOpen(pin))
      }
      renderRow={({ pin }) => (
        <PackageRow
          listing={pin}
          now={now}
          onPress={() =>
            navigation.navigate('PackageDetail', { packageId: pin.id })
          }
        />
      )}
    />
  );
}
