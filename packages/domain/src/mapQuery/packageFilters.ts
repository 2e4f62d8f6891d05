import { type ContainerClass, getWeightGrams } from '../containers';
import { type Coordinates, getDistanceMeters } from '../geo';
import { getFuzzedCoordinates, type PackageListing } from '../packages';
import type { NearbyPin } from './nearby';

export const PACKAGE_SORT_ORDERS = [
  'nearest',
  'mostValuable',
  'lightest',
  'newest',
] as const;

export type PackageSortOrder = (typeof PACKAGE_SORT_ORDERS)[number];

export interface PackageFilters {
  maxDistanceMeters: number | null;
  minValue: number | null;
  maxWeightGrams: number | null;
  /** A package matches when it holds any of these. Empty matches every package. */
  materials: ContainerClass[];
  sortOrder: PackageSortOrder;
}

export const DEFAULT_PACKAGE_FILTERS: PackageFilters = {
  maxDistanceMeters: null,
  minValue: null,
  maxWeightGrams: null,
  materials: [],
  sortOrder: 'nearest',
};

export function countPackageFilters(filters: PackageFilters): number {
  return [
    filters.maxDistanceMeters !== null,
    filters.minValue !== null,
    filters.maxWeightGrams !== null,
    filters.materials.length > 0,
  ].filter(Boolean).length;
}

export function matchesPackageFilters(
  listing: PackageListing,
  { maxDistanceMeters, minValue, maxWeightGrams, materials }: PackageFilters,
  origin: Coordinates,
): boolean {
  return (
    (minValue === null || listing.estValue >= minValue) &&
    (maxWeightGrams === null ||
      getWeightGrams(listing.counts) <= maxWeightGrams) &&
    (materials.length === 0 ||
      materials.some(material => listing.counts[material] > 0)) &&
    (maxDistanceMeters === null ||
      getDistanceMeters(origin, getFuzzedCoordinates(listing)) <=
        maxDistanceMeters)
  );
}

const GET_SORT_KEY: Record<
  PackageSortOrder,
  (entry: NearbyPin<PackageListing>) => number
> = {
  nearest: ({ distanceMeters }) => distanceMeters,
  mostValuable: ({ pin }) => -pin.estValue,
  lightest: ({ pin }) => getWeightGrams(pin.counts),
  newest: ({ pin }) => -pin.createdAt,
};

/** Ties go to the nearer package. */
export function sortPackages(
  entries: readonly NearbyPin<PackageListing>[],
  sortOrder: PackageSortOrder,
): NearbyPin<PackageListing>[] {
  const getSortKey = GET_SORT_KEY[sortOrder];
  return [...entries].sort(
    (first, second) =>
      getSortKey(first) - getSortKey(second) ||
      first.distanceMeters - second.distanceMeters,
  );
}
