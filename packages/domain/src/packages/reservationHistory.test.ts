import { DAY_MS, HOUR_MS } from '../common';
import {
  assertWithinReservationLimits,
  countRecentNoShows,
  pruneHistory,
} from './reservationHistory';

const NOW = 100 * DAY_MS;

function buildEntries(entryCount, outcome, ageMs = 4 * HOUR_MS) {
  return Array.from({ length: entryCount }, (_, index) => ({
    id: `${outcome}-${index}`,
    packageId: 'package',
    collectorId: 'collector',
    reservedAt: NOW - ageMs,
    outcome,
  }));
}

function getRefusal(history) {
  try {
    assertWithinReservationLimits(history, NOW);
    return null;
  } catch (error) {
    return error.failure;
  }
}

describe('the next reservation', () => {
  test.each([
    ['2 active reservations', buildEntries(2, 'pending', 0)],
    ['3 that have just timed out', buildEntries(3, 'pending', 3 * HOUR_MS)],
    ['5 cancellations', buildEntries(5, 'cancelled_by_collector')],
    [
      '6 cancellations 24 h ago',
      buildEntries(6, 'cancelled_by_collector', DAY_MS),
    ],
    ['6 cancellations by givers', buildEntries(6, 'cancelled_by_giver')],
    ['24 unconfirmed pickups', buildEntries(24, 'picked_up')],
    ['40 confirmed pickups', buildEntries(40, 'confirmed_by_giver')],
  ])('is allowed after %s', (_name, history) => {
    expect(getRefusal(history)).toBeNull();
  });

  test('is refused with 3 active reservations', () => {
    expect(getRefusal(buildEntries(3, 'pending', 3 * HOUR_MS - 1))).toEqual({
      code: 'reservation_limit',
    });
  });

  test.each([
    ['6 cancellations', buildEntries(6, 'cancelled_by_collector')],
    ['6 timeouts', buildEntries(6, 'pending')],
    ['6 missing reports', buildEntries(6, 'reported_missing')],
    [
      '5 cancellations and an active reservation',
      [
        ...buildEntries(1, 'pending', 0),
        ...buildEntries(5, 'cancelled_by_collector'),
      ],
    ],
    ['25 unconfirmed pickups', buildEntries(25, 'picked_up')],
  ])('is refused after %s, until the oldest is 24 h old', (_name, history) => {
    expect(getRefusal(history)).toEqual({
      code: 'reservation_daily_limit',
      retryAt: NOW + 20 * HOUR_MS,
    });
  });
});

test.each([
  ['an active reservation', 'pending', 3 * HOUR_MS - 1, 0],
  ['a timeout', 'pending', 3 * HOUR_MS, 1],
  ['a timeout 30 days ago', 'pending', 3 * HOUR_MS + 30 * DAY_MS, 0],
  ['a cancellation', 'cancelled_by_collector', DAY_MS, 0],
  ['a missing report', 'reported_missing', DAY_MS, 0],
])('counts the no-shows of %s', (_name, outcome, ageMs, expectedCount) => {
  expect(countRecentNoShows(buildEntries(1, outcome, ageMs), NOW)).toBe(
    expectedCount,
  );
});

test('prunes everything but the last 24 h and recent no-shows', () => {
  const kept = [
    ...buildEntries(1, 'picked_up'),
    ...buildEntries(1, 'pending', 9 * DAY_MS),
  ];
  const dropped = [
    ...buildEntries(1, 'picked_up', DAY_MS),
    ...buildEntries(1, 'pending', 31 * DAY_MS),
  ];

  expect(pruneHistory([...kept, ...dropped], NOW)).toEqual(kept);
});
