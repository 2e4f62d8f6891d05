import {
  buildPackageContent,
  buildPackageState,
  buildReservationRequest,
} from '../../../../../test/factories/buildPackage';
import { DAY_MS, DomainError, HOUR_MS, MINUTE_MS } from '../../common';
import { setPackageHidden } from './administrativeTransitions';
import {
  cancelReservation,
  completeByReturn,
  markPickedUp,
  reportMissing,
  reservePackage,
} from './collectorTransitions';
import {
  cancelPackage,
  confirmHandover,
  correctCounts,
} from './giverTransitions';
import { editPackage } from './packageContent';
import { applyElapsedTime } from './timeTransitions';

const NOW = 100 * DAY_MS;

const applyReservation = (state, collectorId = 'collector') =>
  reservePackage(state, buildReservationRequest({ collectorId }), NOW);

const open = buildPackageState({}, NOW);
const reserved = applyReservation(open);
const pickedUp = markPickedUp(reserved, 'collector', NOW);
const STATES = [
  open,
  reserved,
  pickedUp,
  applyElapsedTime(pickedUp, NOW + 3 * DAY_MS),
  cancelPackage(open, 'giver', 'open', NOW),
  applyElapsedTime(open, NOW + 2 * DAY_MS),
];

/** The next status, or the code of the refusal. */
function getResult(transition) {
  try {
    return transition().listing.status;
  } catch (error) {
    if (error instanceof DomainError) {
      return error.failure.code;
    }
    throw error;
  }
}

const UNAVAILABLE = 'package_unavailable';
const NOT_EDITABLE = 'package_not_editable';
const ENDED = 'reservation_ended';
const DENIED = 'permission_denied';

// Columns: open, reserved, picked_up, completed, cancelled, expired.
// prettier-ignore
const TRANSITIONS = [
  ['reserve', state => applyReservation(state),
    ['reserved', 'reserved', UNAVAILABLE, UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]],
  ['reserve by a second collector', state => applyReservation(state, 'other'),
    ['reserved', 'already_reserved', UNAVAILABLE, UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]],
  ['reserve while hidden', state => applyReservation(setPackageHidden(state, true, NOW), 'other'),
    [UNAVAILABLE, UNAVAILABLE, UNAVAILABLE, UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]],
  ['cancelReservation', state => cancelReservation(state, 'collector', NOW),
    [ENDED, 'open', ENDED, ENDED, ENDED, ENDED]],
  ['reportMissing', state => reportMissing(state, 'collector', NOW),
    [ENDED, 'open', ENDED, ENDED, ENDED, ENDED]],
  ['markPickedUp', state => markPickedUp(state, 'collector', NOW),
    [ENDED, 'picked_up', 'picked_up', 'completed', ENDED, ENDED]],
  ['confirmHandover', state => confirmHandover(state, 'giver', NOW),
    [ENDED, 'picked_up', 'picked_up', 'completed', ENDED, ENDED]],
  ['completeByReturn', state => completeByReturn(state, 'collector', 'log', NOW),
    [DENIED, DENIED, 'completed', 'completed', DENIED, DENIED]],
  ['completeByReturn by another user', state => completeByReturn(state, 'other', 'log', NOW),
    [DENIED, DENIED, DENIED, DENIED, DENIED, DENIED]],
  ['delete', state => cancelPackage(state, 'giver', 'open', NOW),
    ['cancelled', NOT_EDITABLE, NOT_EDITABLE, NOT_EDITABLE, 'cancelled', NOT_EDITABLE]],
  ['cancel', state => cancelPackage(state, 'giver', 'reserved', NOW),
    ['cancelled', 'cancelled', NOT_EDITABLE, NOT_EDITABLE, 'cancelled', NOT_EDITABLE]],
  ['edit', state => editPackage(state, 'giver', buildPackageContent({}, NOW), NOW),
    ['open', NOT_EDITABLE, NOT_EDITABLE, NOT_EDITABLE, NOT_EDITABLE, NOT_EDITABLE]],
  ['correctCounts', state => correctCounts(state, 'giver', open.listing.counts, NOW),
    ['open', 'reserved', 'picked_up', NOT_EDITABLE, NOT_EDITABLE, NOT_EDITABLE]],
];

test.each(TRANSITIONS)('%s from each status', (_name, transition, expected) => {
  expect(STATES.map(state => getResult(() => transition(state)))).toEqual(
    expected,
  );
});

test.each([
  ['now', 0, 'availability_invalid'],
  ['in 1 ms', 1, 'open'],
  ['in 7 days and 10 min', 7 * DAY_MS + 10 * MINUTE_MS, 'open'],
  ['in 7 days and 11 min', 7 * DAY_MS + 11 * MINUTE_MS, 'availability_invalid'],
])('checks an availability that ends %s', (_name, durationMs, expected) => {
  const availableUntil = NOW + durationMs;

  expect(getResult(() => buildPackageState({ availableUntil }, NOW))).toBe(
    expected,
  );
});

test('expires a package whose reservation is cancelled past availableUntil', () => {
  const state = applyReservation(
    buildPackageState({ availableUntil: NOW + HOUR_MS }, NOW),
  );

  const { listing } = cancelReservation(state, 'collector', NOW + 2 * HOUR_MS);

  expect(listing.status).toBe('expired');
});

test('accepts one return log for a package', () => {
  const returned = completeByReturn(pickedUp, 'collector', 'first', NOW);
  const logReturn = returnLogId =>
    getResult(() => completeByReturn(returned, 'collector', returnLogId, NOW));

  expect(logReturn('first')).toBe('completed');
  expect(logReturn('second')).toBe('package_already_returned');
});

test("records the giver's confirmation without moving the pickup time", () => {
  expect(confirmHandover(pickedUp, 'giver', NOW + HOUR_MS)).toMatchObject({
    listing: { pickedUpAt: NOW },
    details: { isHandoverConfirmed: true },
    record: { lastReservation: { outcome: 'confirmed_by_giver' } },
  });
});

test('lists a restored package only if it is still on offer', () => {
  const restoredStates = STATES.map(state =>
    setPackageHidden(setPackageHidden(state, true, NOW), false, NOW),
  );

  expect(
    restoredStates
      .filter(({ listing }) => listing.listed)
      .map(({ listing }) => listing.status),
  ).toEqual(['open', 'reserved']);
});

test('advances updatedAt for a call that started before the last change', () => {
  const { listing } = cancelReservation(reserved, 'collector', NOW - 500);

  expect(listing.updatedAt).toBeGreaterThan(reserved.listing.updatedAt);
});
