import {
  getFrontage,
  getObstruction,
  measureRoadside,
} from '../../../functions/src/geocoding/roadside';
import { findStreetAxis } from '../../../functions/src/geocoding/streetAxis';

const createPoint = (x, y) => ({ index: 0, x, y, distance: Math.hypot(x, y) });
const createHouse = (x, y, number) => ({
  ...createPoint(x, y),
  number,
  suffix: '',
});

/** A street that runs east, 30 m south of the point being looked up. */
function createAxis(sampleXs = [-5, 15]) {
  const samples = sampleXs.map(x => createPoint(x, -30));
  return findStreetAxis({ samples, nearestSample: samples[0] });
}

test('two copies of one sample give no axis', () => {
  expect(createAxis([-5, -6])).toBeNull();
});

test('the setback difference ignores houses across the street', () => {
  const houses = [createHouse(20, -4, 2), createHouse(0, -60, 1)];
  expect(measureRoadside(createAxis(), houses).setbackDifference).toBe(4);
});

test.each([
  [4, 6, true],
  [2, 4, false],
  [6, 4, false],
])(
  'next to numbers %i and %i, precedesFirstHouse is %s',
  (nearNumber, farNumber, expected) => {
    const houses = [
      createHouse(20, 0, nearNumber),
      createHouse(40, 0, farNumber),
    ];
    expect(measureRoadside(createAxis(), houses).precedesFirstHouse).toBe(
      expected,
    );
  },
);

test.each([
  ['between the point and the street', -15, 1],
  ['behind the point', 15, 0],
  ['across the street', -45, 0],
])(
  "another street's house %s (y = %i) gives an obstruction of %i",
  (_position, y, expected) => {
    const otherStreet = { addresses: [createPoint(0, y)] };
    expect(getObstruction(createAxis(), [otherStreet])).toBe(expected);
  },
);

test.each([
  ['in line with the point', 0, 0],
  ['behind the point', 20, 0],
  ['halfway to the street', -17.5, Math.log(2)],
])(
  'a house %s (y = %d) gives an excess setback of %d',
  (_position, y, expected) => {
    const { excessSetback } = measureRoadside(createAxis(), [
      createHouse(20, y, 2),
    ]);
    expect(excessSetback).toBeCloseTo(expected);
  },
);

test.each([
  ['towards the street', { x: 0, y: -1 }, 1],
  ['along the street', { x: 1, y: 0 }, 0],
  ['away from the street', { x: 0, y: 1 }, 0],
])('the frontage of a wall that faces %s', (_direction, normal, expected) => {
  expect(getFrontage(createAxis(), { distance: 0, normal })).toBe(expected);
});

test('a wall 6 m from the point gives almost no frontage', () => {
  const wall = { distance: 6, normal: { x: 0, y: -1 } };
  expect(getFrontage(createAxis(), wall)).toBeLessThan(0.05);
});
