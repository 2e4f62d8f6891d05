import { getSquareId } from '../../../functions/src/geocoding/data/cellGrid';
import { findNearestWall } from '../../../functions/src/geocoding/nearestWall';
import { createWallTiles } from '../../../scripts/geodata/indexing/createWallTiles';
import { listWalls } from '../../../scripts/geodata/sources/listWalls';
import { createBuildingOutline, movePoint } from './testGazetteer';

const TILE_CORNER = { lat: 52.23, lng: 21.01 };
const getPoint = (east, north) => movePoint(TILE_CORNER, { east, north });
const DENSE_SQUARE_IDS = new Set([getSquareId(TILE_CORNER)]);
const OUTLINE = createBuildingOutline(getPoint(2, 2), getPoint(22, 12));

function findWall(outline, point, denseSquareIds = DENSE_SQUARE_IDS) {
  return findNearestWall(
    createWallTiles(listWalls(outline), denseSquareIds),
    point,
  );
}

test.each([
  ['counterclockwise', OUTLINE],
  ['clockwise', [...OUTLINE].reverse()],
])('the normal points out of a %s outline', (_direction, outline) => {
  expect(findWall(outline, getPoint(12, 11)).normal).toEqual({ x: 0, y: 1 });
});

test('the nearer of two walls is found', () => {
  expect(findWall(OUTLINE, getPoint(21, 5)).distance).toBeCloseTo(1, 0);
});

test('a wall just across a tile edge is found', () => {
  expect(findWall(OUTLINE, getPoint(12, -2)).distance).toBeCloseTo(4, 0);
});

test('a wall is found from a tile that contains neither of its ends', () => {
  const outline = createBuildingOutline(getPoint(-200, 20), getPoint(400, 40));
  expect(findWall(outline, getPoint(70, 19)).distance).toBeCloseTo(1, 0);
});

test('a wall 7 m away is not found', () => {
  expect(findWall(OUTLINE, getPoint(12, 19))).toBeNull();
});

test('walls outside dense squares are dropped', () => {
  expect(findWall(OUTLINE, getPoint(12, 11), new Set())).toBeNull();
});
