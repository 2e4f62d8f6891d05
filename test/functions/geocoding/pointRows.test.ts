import fc from 'fast-check';
import { getBoundsAround } from '../../../functions/src/geocoding/data/cellGrid';
import { visitPoints } from '../../../functions/src/geocoding/data/pointRows';
import { sortIntoRows } from '../../../scripts/geodata/indexing/sortIntoRows';
import { movePoint, POWISLE } from './testGazetteer';

const offsetArbitrary = fc.integer({ min: -300, max: 300 });
const pointArbitrary = fc
  .record({ east: offsetArbitrary, north: offsetArbitrary })
  .map(offset => movePoint(POWISLE, offset));

test('visitPoints visits each point in the bounds once', () => {
  fc.assert(
    fc.property(
      fc.array(pointArbitrary, { minLength: 1, maxLength: 200, size: 'max' }),
      pointArbitrary,
      (unsortedPoints, center) => {
        const { points, ...rows } = sortIntoRows(unsortedPoints);
        const lngs = Float32Array.from(points, point => point.lng);
        const bounds = getBoundsAround(center, 100);
        const isInBounds = index =>
          points[index].lat >= bounds.south &&
          points[index].lat <= bounds.north &&
          lngs[index] >= bounds.west &&
          lngs[index] <= bounds.east;
        const indexes = [];

        visitPoints({ ...rows, lngs }, bounds, index => indexes.push(index));

        expect(indexes.filter(isInBounds)).toEqual(
          [...points.keys()].filter(isInBounds),
        );
      },
    ),
    { seed: 1 },
  );
});
