import { groupCounts } from './cellCounts';
import { QUERY_LIMIT } from './queryPlan';

function buildCount(cell: string, count: number, lat: number) {
  return { cell, count, centroid: { lat, lng: 21 }, countedAt: 0 };
}

test('adds a count to a larger one that it would overlap', () => {
  const counts = [
    buildCount('a', 2, 52.001),
    buildCount('b', 7, 52),
    buildCount('c', 1, 53),
  ];

  expect(groupCounts(counts, 500)).toMatchObject([
    { cell: 'b', count: 9 },
    { cell: 'c', count: 1 },
  ]);
});

test('omits an empty cell', () => {
  expect(
    groupCounts([{ cell: 'a', count: 0, centroid: null, countedAt: 0 }], 500),
  ).toEqual([]);
});

test('marks a count at the query limit as a lower bound', () => {
  const [group] = groupCounts([buildCount('a', QUERY_LIMIT, 52)], 500);

  expect(group.isLowerBound).toBe(true);
});
