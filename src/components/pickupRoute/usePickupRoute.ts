import { sumCounts } from '@kapsel/domain/containers';
import type { Machine } from '@kapsel/domain/machines';
import { getMachineCoordinates } from '@kapsel/domain/mapQuery';
import {
  getFuzzedCoordinates,
  getPackageStatus,
} from '@kapsel/domain/packages';
import {
  type PickupRoute,
  type PickupStop,
  planPickupRoute,
  selectReturnMachines,
} from '@kapsel/domain/pickupRoute';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { getActiveReservations } from '../../store/myPackages.selectors';
import type { MyPackage } from '../../store/myPackages.types';
import { useNearbyPins } from '../nearby/useNearbyPins';

export type PackageStop = PickupStop & MyPackage;
export type PackageRoute = PickupRoute<PackageStop, Machine>;

function toStop(item: MyPackage): PackageStop {
  const { listing, details } = item;
  const { lat, lng } = details ?? getFuzzedCoordinates(listing);
  const { reservedUntil, pickupHours } = listing;
  return { ...item, lat, lng, deadline: reservedUntil, pickupHours };
}

function getLatestPickup(packages: readonly MyPackage[]) {
  const getPickupTime = ({ listing }: MyPackage) => listing.pickedUpAt ?? 0;
  const [latestPackage] = [...packages].sort(
    (first, second) => getPickupTime(second) - getPickupTime(first),
  );
  return latestPackage && toStop(latestPackage);
}

/** The packages that are still to pick up, and those picked up but not returned. */
export function getRoutePackages(
  reservations: readonly MyPackage[],
  now: number,
): MyPackage[] {
  return reservations.filter(({ listing }) =>
    ['reserved', 'picked_up'].includes(getPackageStatus(listing, now)),
  );
}

/** Plans again whenever the position, a reservation or a machine's status changes. */
export function usePickupRoute(packages: readonly MyPackage[], now: number) {
  const { position, referencePoint } = useUserLocation();
  const stops = getActiveReservations(packages, now).map(toStop);
  const counts = sumCounts(packages.map(({ listing }) => listing.counts));
  const lastKnownPoint =
    position ?? getLatestPickup(packages) ?? referencePoint;
  const { entries, search } = useNearbyPins('machines', {
    mapCenter: stops[0] ?? lastKnownPoint,
    getCoordinates: getMachineCoordinates,
    coveredPoints: stops,
    isUsable: machine =>
      selectReturnMachines([machine], counts, now).length > 0,
    now,
  });
  const nearbyMachines = entries.map(({ pin }) => pin);

  const route: PackageRoute = planPickupRoute({
    start: stops.length > 0 ? position : lastKnownPoint,
    stops,
    machines: selectReturnMachines(nearbyMachines, counts, now),
    now,
  });
  return {
    route,
    counts,
    nearbyMachines,
    machineQuery: search.query,
  };
}
