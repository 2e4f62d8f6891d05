import { matchesPackageFilters, sortPackages } from '@kapsel/domain/mapQuery';
import { getFuzzedCoordinates, isReservable } from '@kapsel/domain/packages';
import { PackageRow } from '../../components/packages/PackageRow';
import { useNow } from '../../libs/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useIsGiverBlocked } from '../../store/blocks.hooks';
import { useAppSelector } from '../../store/hooks';
import { selectPackageFilters } from '../../store/map/map.slice';
import { NearbyList } from '../../components/nearby/NearbyList';
import { useNearbyPins } from '../../components/nearby/useNearbyPins';

export function PackageListScreen({
  navigation,
  route,
}: RootScreenProps<'PackageList'>) {
  const now = useNow();
  const filters = useAppSelector(selectPackageFilters);
  const isGiverBlocked = useIsGiverBlocked();
  const { entries, search } = useNearbyPins('packages', {
    mapCenter: route.params.center,
    getCoordinates: getFuzzedCoordinates,
    fixedRadiusMeters: filters.maxDistanceMeters,
    now,
  });
  const openEntries = entries.filter(
    ({ pin }) => isReservable(pin, now) && !isGiverBlocked(pin),
  );
  const matchingEntries = openEntries.filter(({ pin }) =>
    matchesPackageFilters(pin, filters, search.origin),
  );

  return (
    <NearbyList
      layer="packages"
      search={search}
      entries={sortPackages(matchingEntries, filters.sortOrder)}
      isFiltered={openEntries.length > 0 || filters.maxDistanceMeters !== null}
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
