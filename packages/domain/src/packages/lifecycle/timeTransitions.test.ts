import fc from 'fast-check';
import {
  buildPackageState,
  buildReservationRequest,
} from '../../../../../test/factories/buildPackage';
import { DAY_MS, HOUR_MS } from '../../common';
import { canReadPrivateData } from '../packageDetails';
import { getPackageStatus } from '../packageStatus';
import { markPickedUp, reservePackage } from './collectorTransitions';
import { getPackageEvents } from './packageEvents';
import { applyElapsedTime } from './timeTransitions';

const START = 100 * DAY_MS;
const PARAMETERS = { seed: 72, numRuns: 1000 };

function buildStates(availableHours) {
  const availableUntil = START + availableHours * HOUR_MS;
  const open = buildPackageState({ availableUntil, photoPath: 'photo' }, START);
  const reserved = reservePackage(open, buildReservationRequest(), START);
  return {
    open,
    reserved,
    pickedUp: markPickedUp(reserved, 'collector', START),
  };
}

test.each([
  ['open', 48, 48 * HOUR_MS - 1, 'open'],
  ['open', 48, 48 * HOUR_MS, 'expired'],
  ['reserved', 48, 3 * HOUR_MS - 1, 'reserved'],
  ['reserved', 48, 3 * HOUR_MS, 'open'],
  ['reserved', 1, 3 * HOUR_MS - 1, 'reserved'],
  ['reserved', 1, 3 * HOUR_MS, 'expired'],
  ['pickedUp', 1, 72 * HOUR_MS - 1, 'picked_up'],
  ['pickedUp', 1, 72 * HOUR_MS, 'completed'],
])(
  'from %s, available for %i h, after %i ms: %s',
  (stateName, availableHours, elapsedMs, expected) => {
    const state = buildStates(availableHours)[stateName];

    expect(applyElapsedTime(state, START + elapsedMs).listing.status).toBe(
      expected,
    );
  },
);

test('reports both the timeout and the expiry after a long pause', () => {
  const { reserved } = buildStates(48);

  const events = getPackageEvents(
    reserved,
    applyElapsedTime(reserved, START + 5 * DAY_MS),
  );

  expect(events.map(({ recipientId, kind }) => [recipientId, kind])).toEqual([
    ['giver', 'reservation_timed_out'],
    ['collector', 'reservation_timed_out'],
    ['giver', 'package_expired'],
  ]);
});

describe('for any package and time', () => {
  const anyState = fc
    .tuple(
      fc.integer({ min: 1, max: 8 }),
      fc.constantFrom('open', 'reserved', 'pickedUp'),
    )
    .map(
      ([availableHours, stateName]) => buildStates(availableHours)[stateName],
    );
  const anyTime = fc
    .oneof(fc.nat(10), fc.nat(100), fc.nat(40 * 24))
    .map(hours => START + hours * HOUR_MS);

  test('agrees with the status that the app derives', () => {
    fc.assert(
      fc.property(anyState, anyTime, (state, now) => {
        expect(applyElapsedTime(state, now).listing.status).toBe(
          getPackageStatus(state.listing, now),
        );
      }),
      PARAMETERS,
    );
  });

  test('does not depend on an earlier sweep', () => {
    fc.assert(
      fc.property(
        anyState,
        anyTime,
        anyTime,
        (state, firstTime, secondTime) => {
          const now = Math.max(firstTime, secondTime);

          expect(
            applyElapsedTime(applyElapsedTime(state, firstTime), now),
          ).toEqual(applyElapsedTime(state, now));
        },
      ),
      PARAMETERS,
    );
  });

  test('keeps collectorId exactly as long as the collector has access', () => {
    fc.assert(
      fc.property(anyState, anyTime, (state, now) => {
        expect(applyElapsedTime(state, now).details.collectorId !== null).toBe(
          canReadPrivateData(state.details, 'collector', now),
        );
      }),
      PARAMETERS,
    );
  });
});
