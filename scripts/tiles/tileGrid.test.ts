import {
  getCoveringTiles,
  getPosition,
  groupIntoMetatiles,
  listTiles,
} from './tileGrid';

test('the position of a tile centre lies in that tile', () => {
  const coordinates = getPosition({ x: 18297.5, y: 10790.5 }, 15);

  expect(getCoveringTiles({ type: 'Point', coordinates }, 15)).toEqual([
    { x: 18297, y: 10790 },
  ]);
});

test('metatiles of at most 8 by 8 tiles start at the corner of the area', () => {
  const tiles = listTiles({ left: 3, top: 5, right: 13, bottom: 13 });

  expect(groupIntoMetatiles(tiles).map(metatile => metatile.length)).toEqual([
    64, 16,
  ]);
});
