import fc from 'fast-check';
import { MINUTE_MS } from '../common';
import {
  createLeg,
  PICKUP_DURATION_MS,
  planPickupRoute,
} from './planPickupRoute';

const START = { lat: 52.2, lng: 21 };

function createStop(id, kilometersNorth, deadlineMinutes = 180) {
  const lat = START.lat + kilometersNorth / 111;
  return { id, lat, lng: START.lng, deadline: deadlineMinutes * MINUTE_MS };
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

function measureRoute(stops, machine) {
  const cost = { lateCount: 0, distanceMeters: 0 };
  let position = START;
  let time = 0;
  for (const destination of [...stops, machine]) {
    const leg = createLeg(position, destination, time);
    cost.lateCount += leg.arrivalAt > destination.deadline ? 1 : 0;
    cost.distanceMeters += leg.distanceMeters;
    position = destination;
    time = leg.arrivalAt + PICKUP_DURATION_MS;
  }
  return cost;
}

function findBestCost(stops, machines) {
  return ORDERS_BY_STOP_COUNT[stops.length]
    .map(order => order.map(index => stops[index]))
    .flatMap(ordered => machines.map(machine => measureRoute(ordered, machine)))
    .sort(
      (a, b) =>
        a.lateCount - b.lateCount || a.distanceMeters - b.distanceMeters,
    )[0];
}

test('equals brute force over every order and every machine', () => {
  const point = {
    lat: fc.nat(400).map(step => 52.18 + step / 10_000),
    lng: fc.nat(600).map(step => 20.97 + step / 10_000),
  };
  const deadline = fc.nat(180).map(minutes => minutes * MINUTE_MS);

  fc.assert(
    fc.property(
      fc.array(fc.record({ ...point, deadline }), {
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
