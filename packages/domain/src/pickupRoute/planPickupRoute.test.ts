import fc from 'fast-check';
import { MINUTE_MS } from '../common';
import {
  createLeg,
  isOutsidePickupHours,
  PICKUP_DURATION_MS,
  planPickupRoute,
} from './planPickupRoute';

const START = { lat: 52.2, lng: 21 };
// Time 0 is 1:00 in Poland.
const START_MINUTE_OF_DAY = 60;

function createStop(id, kilometersNorth, deadlineMinutes = 180) {
  const lat = START.lat + kilometersNorth / 111;
  return {
    id,
    lat,
    lng: START.lng,
    deadline: deadlineMinutes * MINUTE_MS,
    pickupHours: null,
  };
}

/** Both arguments are minutes since the start of the route. */
function createHours(fromMinute, toMinute) {
  return {
    fromMinute: START_MINUTE_OF_DAY + fromMinute,
    toMinute: START_MINUTE_OF_DAY + toMinute,
  };
}

function planFirstLeg(stop) {
  return planPickupRoute({ start: START, stops: [stop], machines: [], now: 0 })
    .pickupLegs[0];
}

function planOrder(stops, machines = []) {
  const route = planPickupRoute({ start: START, stops, machines, now: 0 });
  return route.pickupLegs.map(leg => leg.destination.id);
}

test('visits the nearer stop first when there is time', () => {
  expect(planOrder([createStop('far', 2), createStop('near', -1)])).toEqual([
    'near',
    'far',
  ]);
});

test('takes the longer order to meet a deadline', () => {
  expect(
    planOrder([createStop('urgent', 2, 40), createStop('near', -1)]),
  ).toEqual(['urgent', 'near']);
});

test('ends on the side where the machine is', () => {
  const stops = [createStop('north', 1), createStop('south', -0.9)];

  expect(planOrder(stops, [createStop('machine', -1)])).toEqual([
    'north',
    'south',
  ]);
});

describe('pickup hours', () => {
  test('that end soon put their stop first', () => {
    const closing = {
      ...createStop('closing', 2),
      pickupHours: createHours(0, 40),
    };

    expect(planOrder([createStop('near', -1), closing])).toEqual([
      'closing',
      'near',
    ]);
  });

  test('that start later put their stop last', () => {
    const opening = {
      ...createStop('opening', -1),
      pickupHours: createHours(120, 600),
    };

    expect(planOrder([opening, createStop('far', 2)])).toEqual([
      'far',
      'opening',
    ]);
  });

  test('delay the arrival until they start', () => {
    const stop = {
      ...createStop('opening', 1),
      pickupHours: createHours(120, 600),
    };

    expect(planFirstLeg(stop).arrivalAt).toBe(120 * MINUTE_MS);
  });

  test('that start after the deadline are reported as missed', () => {
    const stop = {
      ...createStop('closed', 1),
      pickupHours: createHours(240, 600),
    };

    expect(isOutsidePickupHours(planFirstLeg(stop))).toBe(true);
  });
});

const ORDERS_BY_STOP_COUNT = {
  1: [[0]],
  2: [
    [0, 1],
    [1, 0],
  ],
  3: [
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ],
};

/** Null when the stop is missed. The generated hours never wrap past midnight. */
function getPickupTime({ deadline, pickupHours }, arrivalAt) {
  const [fromTime, toTime] = pickupHours
    ? [pickupHours.fromMinute, pickupHours.toMinute].map(
        minute => (minute - START_MINUTE_OF_DAY) * MINUTE_MS,
      )
    : [0, Infinity];
  const pickupAt = Math.max(arrivalAt, fromTime);
  return pickupAt < toTime && pickupAt <= deadline ? pickupAt : null;
}

function measureRoute(stops, machine) {
  let missedCount = 0;
  let distanceMeters = 0;
  let position = START;
  let time = 0;
  for (const stop of stops) {
    const leg = createLeg(position, stop, time);
    const pickupAt = getPickupTime(stop, leg.arrivalAt);
    missedCount += pickupAt === null ? 1 : 0;
    distanceMeters += leg.distanceMeters;
    position = stop;
    time = (pickupAt ?? leg.arrivalAt) + PICKUP_DURATION_MS;
  }
  const lastLeg = createLeg(position, machine, time);
  return {
    missedCount,
    finishAt: lastLeg.arrivalAt,
    distanceMeters: distanceMeters + lastLeg.distanceMeters,
  };
}

function findBestCost(stops, machines) {
  return ORDERS_BY_STOP_COUNT[stops.length]
    .map(order => order.map(index => stops[index]))
    .flatMap(ordered => machines.map(machine => measureRoute(ordered, machine)))
    .sort(
      (a, b) =>
        a.missedCount - b.missedCount ||
        a.finishAt - b.finishAt ||
        a.distanceMeters - b.distanceMeters,
    )[0];
}

test('equals brute force over every order and every machine', () => {
  const point = {
    lat: fc.nat(400).map(step => 52.18 + step / 10_000),
    lng: fc.nat(600).map(step => 20.97 + step / 10_000),
  };
  const deadline = fc.nat(180).map(minutes => minutes * MINUTE_MS);
  const pickupHours = fc.option(
    fc
      .tuple(fc.nat(200), fc.integer({ min: 1, max: 120 }))
      .map(([from, duration]) => createHours(from, from + duration)),
    { freq: 2 },
  );

  fc.assert(
    fc.property(
      fc.array(fc.record({ ...point, deadline, pickupHours }), {
        minLength: 1,
        maxLength: 3,
      }),
      fc.array(fc.record(point), { minLength: 1, maxLength: 6 }),
      (stops, machines) => {
        const route = planPickupRoute({
          start: START,
          stops,
          machines,
          now: 0,
        });

        const orderedStops = route.pickupLegs.map(leg => leg.destination);
        expect(
          measureRoute(orderedStops, route.machineLeg.destination),
        ).toEqual(findBestCost(stops, machines));
      },
    ),
    { seed: 20270110, numRuns: 1000 },
  );
});
