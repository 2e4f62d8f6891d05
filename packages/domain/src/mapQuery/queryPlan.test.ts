import fc from 'fast-check';
import { getGeohashCells } from '../geo';
import { getBoundsAround } from './bounds';
import { listCellsInRadius, planViewportQuery } from './queryPlan';

const WARSZAWA = { lat: 52.23, lng: 21.01 };

function planViewport(widthMeters: number, center = WARSZAWA) {
  return planViewportQuery(
    getBoundsAround(center, widthMeters, widthMeters * 1.8),
  );
}

test.each([
  [750, 'pins', 6],
  [3000, 'pins', 6],
  [6000, 'counts', 5],
  [48_000, 'counts', 4],
  [700_000, 'counts', 3],
])(
  'a viewport %i m wide loads %s of precision %i',
  (width, mode, precision) => {
    const plan = planViewport(width);

    expect(plan.mode).toBe(mode);
    expect(new Set(plan.cells.map(cell => cell.length))).toEqual(
      new Set([precision]),
    );
  },
);

test('the cells of a plan contain every point of the viewport', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.integer({ min: 200, max: 200_000 }),
      fraction,
      fraction,
      (width, x, y) => {
        const bounds = getBoundsAround(WARSZAWA, width, width * 1.8);
        const { geohash6 } = getGeohashCells({
          lat: bounds.south + y * (bounds.north - bounds.south),
          lng: bounds.west + x * (bounds.east - bounds.west),
        });

        const { cells } = planViewportQuery(bounds);

        expect(cells.some(cell => geohash6.startsWith(cell))).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

test('a view of the whole world counts only the cells of Poland', () => {
  const plan = planViewportQuery({
    south: -80,
    west: -180,
    north: 80,
    east: 180,
  });

  expect(plan.cells.length).toBeLessThanOrEqual(48);
});

test('a viewport outside Poland reads nothing', () => {
  expect(planViewport(1000, { lat: 48.86, lng: 2.35 }).cells).toEqual([]);
});

test.each([500, 2000, 5000, 15_000, 30_000])(
  'a search within %i m needs at most 90 cells',
  radiusMeters => {
    expect(
      listCellsInRadius(WARSZAWA, radiusMeters).length,
    ).toBeLessThanOrEqual(90);
  },
);
