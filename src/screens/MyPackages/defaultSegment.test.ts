import { HOUR_MS } from '@kapsel/domain/common';
import { buildPackageListing } from '../../../test/factories/buildPackage';
import { getDefaultSegment } from './defaultSegment';

const now = Date.now();

function buildPackages(overrides = {}) {
  return [
    {
      listing: buildPackageListing(overrides),
      details: null,
      returnLogId: null,
    },
  ];
}

test.each([
  [{ status: 'reserved', reservedUntil: now + HOUR_MS }, 'reserved'],
  [{ status: 'picked_up', pickedUpAt: now }, 'reserved'],
  [{ status: 'completed' }, 'posted'],
])(
  'a giver with the reservation %j starts on %s',
  (overrides, expectedSegment) => {
    expect(
      getDefaultSegment(buildPackages(), buildPackages(overrides), now),
    ).toBe(expectedSegment);
  },
);

test('a user who only collects starts on the reservations', () => {
  expect(
    getDefaultSegment([], buildPackages({ status: 'completed' }), now),
  ).toBe('reserved');
});
