import { HOUR_MS } from '@kapsel/domain/common';
import { buildPackageListing } from '../../../test/factories/buildPackage';
import { getListItems } from './packageSections';

const now = Date.now();

function buildMyPackage(overrides) {
  return {
    listing: buildPackageListing(overrides),
    details: null,
    returnLogId: null,
  };
}

function buildReservation(id: string, hoursLeft: number) {
  return buildMyPackage({
    id,
    status: 'reserved',
    reservedUntil: now + hoursLeft * HOUR_MS,
  });
}

function getKeys(packages, role) {
  return getListItems(packages, role, now).map(item => item.key);
}

test('reservations are ordered by deadline', () => {
  const packages = [
    buildReservation('later', 2),
    buildReservation('sooner', 1),
  ];

  expect(getKeys(packages, 'collector')).toEqual([
    'toPickUp',
    'sooner',
    'later',
  ]);
});

test("a timed-out reservation leaves the collector's list", () => {
  expect(getKeys([buildReservation('late', 0)], 'collector')).toEqual([]);
});

test('a timed-out reservation is back on the map for the giver', () => {
  expect(getKeys([buildReservation('late', 0)], 'giver')).toEqual([
    'onMap',
    'late',
  ]);
});

test('a hidden package is not listed as on the map', () => {
  const packages = [buildMyPackage({ id: 'flagged', hidden: true })];

  expect(getKeys(packages, 'giver')).toEqual(['hidden', 'flagged']);
});

test('a collected package is to return until it completes', () => {
  const packages = [
    buildMyPackage({
      id: 'old',
      status: 'picked_up',
      pickedUpAt: now - 72 * HOUR_MS,
    }),
    buildMyPackage({ id: 'recent', status: 'picked_up', pickedUpAt: now }),
  ];

  expect(getKeys(packages, 'collector')).toEqual([
    'toReturn',
    'recent',
    'finished',
    'old',
  ]);
});
