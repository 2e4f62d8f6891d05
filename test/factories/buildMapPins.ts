import { type Coordinates, getGeohashCells } from '@kapsel/domain/geo';
import type { Machine } from '@kapsel/domain/machines';
import type { PackageListing } from '@kapsel/domain/packages';
import { buildMachine } from './buildMachine';
import { buildPackageListing } from './buildPackage';

/** An open package whose public point is `point`. */
export function buildListingAt(
  point: Coordinates,
  overrides: Partial<PackageListing> = {},
): PackageListing {
  return buildPackageListing({
    ...getGeohashCells(point),
    fuzzLat: point.lat,
    fuzzLng: point.lng,
    ...overrides,
  });
}

/** A machine that three people have just reported as working. */
export function buildMachineAt(
  { lat, lng }: Coordinates,
  overrides: Partial<Machine> = {},
): Machine {
  return buildMachine({
    lat,
    lng,
    status: 'working',
    statusUpdatedAt: Date.now(),
    confirmationCount: 3,
    ...overrides,
  });
}

export function moveNorth(point: Coordinates, meters: number): Coordinates {
  return { lat: point.lat + meters / 111_195, lng: point.lng };
}
