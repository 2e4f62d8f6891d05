import {
  buildListingAt,
  moveNorth,
} from '../../../../test/factories/buildMapPins';
import { getFuzzedCoordinates } from '../packages';
import { sortByDistance } from './nearby';
import {
  DEFAULT_PACKAGE_FILTERS,
  matchesPackageFilters,
  sortPackages,
} from './packageFilters';

const ORIGIN = { lat: 52.23, lng: 21.01 };

// 10 plastic and 4 glass containers: 9.00 PLN and 1,700 g.
test.each([
  [{}, true],
  [{ maxDistanceMeters: 1000 }, true],
  [{ maxDistanceMeters: 500 }, false],
  [{ minValue: 9 }, true],
  [{ minValue: 9.5 }, false],
  [{ maxWeightGrams: 1700 }, true],
  [{ maxWeightGrams: 1699 }, false],
  [{ materials: ['can050'] }, false],
  [{ materials: ['can050', 'glass100'] }, true],
])(
  'with the filters %j a package 800 m away matches: %s',
  (change, expected) => {
    const listing = buildListingAt(moveNorth(ORIGIN, 800));
    const filters = { ...DEFAULT_PACKAGE_FILTERS, ...change };

    expect(matchesPackageFilters(listing, filters, ORIGIN)).toBe(expected);
  },
);

test.each([
  ['nearest', ['near', 'valuable', 'light']],
  ['mostValuable', ['valuable', 'near', 'light']],
  ['lightest', ['light', 'near', 'valuable']],
  ['newest', ['light', 'valuable', 'near']],
])('sorts by %s, and ties by distance', (sortOrder, expectedIds) => {
  const counts = { plastic050: 0, can050: 18, glass100: 0 };
  const listings = [
    buildListingAt(moveNorth(ORIGIN, 900), {
      id: 'light',
      counts,
      createdAt: 3,
    }),
    buildListingAt(moveNorth(ORIGIN, 500), {
      id: 'valuable',
      estValue: 40,
      createdAt: 2,
    }),
    buildListingAt(moveNorth(ORIGIN, 100), { id: 'near', createdAt: 1 }),
  ];

  const entries = sortPackages(
    sortByDistance(listings, ORIGIN, getFuzzedCoordinates),
    sortOrder,
  );

  expect(entries.map(({ pin }) => pin.id)).toEqual(expectedIds);
});
