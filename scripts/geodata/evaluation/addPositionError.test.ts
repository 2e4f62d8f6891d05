import { getDistanceMeters } from '@kapsel/domain/geo';
import { addPositionError } from './addPositionError';

const POINT = { lat: 52.239, lng: 21.027 };

test('an error of 5 m on each axis gives a mean squared distance of 50', () => {
  const points = addPositionError(Array(1000).fill(POINT), 5);
  const sum = points.reduce(
    (total, point) => total + getDistanceMeters(POINT, point) ** 2,
    0,
  );
  expect(sum / points.length).toBeCloseTo(50, 0);
});
