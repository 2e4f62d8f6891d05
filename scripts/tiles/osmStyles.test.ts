import type { Geometry } from 'geojson';
import { getOsmStyle } from './osmStyles';

const LINE: Geometry = { type: 'LineString', coordinates: [] };
const AREA: Geometry = { type: 'MultiPolygon', coordinates: [] };

test('a street keeps its name', () => {
  expect(
    getOsmStyle(LINE, { highway: 'residential', name: 'Dobra' }),
  ).toMatchObject({ kind: 'minorRoad', name: 'Dobra' });
});

test('any value of the building tag is a building', () => {
  expect(getOsmStyle(AREA, { building: 'school' })?.kind).toBe('building');
});

test.each([
  ['a sidewalk', LINE, { highway: 'footway', footway: 'sidewalk' }],
  ['a railway tunnel', LINE, { railway: 'rail', tunnel: 'yes' }],
  ['the area inside a roundabout', AREA, { highway: 'primary' }],
])('%s is not drawn', (_description, geometry, tags) => {
  expect(getOsmStyle(geometry, tags)).toBeNull();
});
