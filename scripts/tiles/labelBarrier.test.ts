import { createLabelBarrier } from './labelBarrier';
import { listTiles } from './tileGrid';

test('the barrier follows the outer edges of the tiles and not the shared ones', () => {
  const tiles = listTiles({ left: 10, top: 10, right: 13, bottom: 12 });

  const outerEdgeCount = 2 * (3 + 2);
  expect(createLabelBarrier(tiles, 5)).toHaveLength(outerEdgeCount);
});
