import fc from 'fast-check';
import { moveNorth } from '../../../../test/factories/buildMapPins';
import { getDistanceMeters } from '../geo';
import { getPublicPoint } from './fuzzing';

const PARAMETERS = { seed: 150, numRuns: 2000 };

const pointInPoland = fc.record({
  lat: fc.integer({ min: 49e6, max: 55e6 }).map(value => value / 1e6),
  lng: fc.integer({ min: 14e6, max: 24.2e6 }).map(value => value / 1e6),
});

test('is within 150 m of the exact point, whatever the earlier points', () => {
  fc.assert(
    fc.property(
      pointInPoland,
      fc.array(fc.integer({ min: -400, max: 400 }), { maxLength: 3 }),
      (point, offsets) => {
        const earlierPoints = offsets.map(offset => moveNorth(point, offset));

        expect(
          getDistanceMeters(point, getPublicPoint(point, earlierPoints)),
        ).toBeLessThanOrEqual(150);
      },
    ),
    PARAMETERS,
  );
});

test('is the same for every point of a cell', () => {
  fc.assert(
    fc.property(
      pointInPoland,
      fc.integer({ min: -99, max: 99 }),
      (point, offset) => {
        const center = getPublicPoint(point, []);

        expect(getPublicPoint(moveNorth(center, offset), [])).toEqual(center);
      },
    ),
    PARAMETERS,
  );
});

describe('with an earlier public point', () => {
  const center = getPublicPoint({ lat: 52.2394, lng: 21.0259 }, []);

  test('reuses it 149 m away, in the next cell', () => {
    expect(getPublicPoint(moveNorth(center, 149), [center])).toEqual(center);
  });

  test('does not reuse it 151 m away', () => {
    expect(getPublicPoint(moveNorth(center, 151), [center])).not.toEqual(
      center,
    );
  });

  test('prefers the first earlier point to a nearer one', () => {
    const earlierPoints = [center, moveNorth(center, 200)];

    expect(getPublicPoint(moveNorth(center, 140), earlierPoints)).toEqual(
      center,
    );
  });
});
