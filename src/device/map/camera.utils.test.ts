import {
  convertCameraToRegion,
  convertRegionToViewport,
  getFittingCamera,
} from './camera.utils';
import { MAX_FIT_ZOOM } from './mapSettings';
import { MAX_ZOOM } from './tileLayers';

const SIZE = { width: 390, height: 700 };
const CENTER = { lat: 52.2394, lng: 21.0259 };

function getViewport(camera: { center: typeof CENTER; zoom: number }) {
  return convertRegionToViewport(convertCameraToRegion(camera, SIZE), SIZE);
}

test('a region 256 points wide spans one tile', () => {
  const region = convertCameraToRegion(
    { center: CENTER, zoom: 10 },
    { width: 256, height: 256 },
  );

  expect(region.longitudeDelta).toBeCloseTo(360 / 1024);
});

test('a camera survives the conversion to a region and back', () => {
  expect(getViewport({ center: CENTER, zoom: 14.5 })).toMatchObject({
    center: CENTER,
    zoom: 14.5,
  });
});

test('the zoom of a camera is limited to the maximum', () => {
  expect(getViewport({ center: CENTER, zoom: 20 }).zoom).toBe(MAX_ZOOM);
});

test('the fitting camera shows every point', () => {
  const southWest = { lat: 52.1, lng: 21 };
  const northEast = { lat: 52.3, lng: 21.05 };

  const { bounds } = getViewport(
    getFittingCamera([southWest, northEast], SIZE),
  );

  expect(bounds.south).toBeLessThan(southWest.lat);
  expect(bounds.west).toBeLessThan(southWest.lng);
  expect(bounds.north).toBeGreaterThan(northEast.lat);
  expect(bounds.east).toBeGreaterThan(northEast.lng);
});

test('the fitting camera of a single point has a finite zoom', () => {
  expect(getFittingCamera([CENTER], SIZE)).toEqual({
    center: CENTER,
    zoom: MAX_FIT_ZOOM,
  });
});
