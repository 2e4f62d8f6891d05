import type { BBox, FeatureCollection, Geometry, Position } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature as convertTopology } from 'topojson-client';
import { readCountryFile, type SourceFeature } from './geodataFiles';
import {
  createMapFeature,
  doBoundsIntersect,
  type FeatureStyle,
  type MapFeature,
} from './mapFeature';

const EUROPE_BOUNDS: BBox = [-15, 30, 55, 72];
const POLAND_ISO_CODE = '616';

function getRoadStyle({ properties }: SourceFeature): FeatureStyle {
  if (properties.class === 'motorway' || properties.class === 'expressway') {
    return { kind: 'countryHighway', minZoom: 5 };
  }
  if (properties.category === 'national') {
    return { kind: 'countryMajorRoad', minZoom: 7 };
  }
  if (properties.category === 'voivodeship') {
    return { kind: 'countryMajorRoad', minZoom: 8 };
  }
  return { kind: 'countryMinorRoad', minZoom: 10 };
}

/** Moves the part of a ring beyond the antimeridian next to the rest of it. */
function unwrapRing(ring: Position[]): Position[] {
  const crossesAntimeridian = ring.some(([lng = 0]) => lng > 170);
  return crossesAntimeridian
    ? ring.map(([lng = 0, lat = 0]) => [lng < 0 ? lng + 360 : lng, lat])
    : ring;
}

function listPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

function readLandFeatures(): MapFeature[] {
  const topology = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  const countries = convertTopology(
    topology,
    topology.objects.countries,
  ) as unknown as FeatureCollection;

  return countries.features
    .flatMap(({ id, geometry }) =>
      listPolygons(geometry).map(rings =>
        createMapFeature(
          { type: 'Polygon', coordinates: rings.map(unwrapRing) },
          // Poland's coarse outline closes the gaps beside its exact border.
          { kind: id === POLAND_ISO_CODE ? 'country' : 'abroad', minZoom: 0 },
        ),
      ),
    )
    .filter(({ bounds }) => doBoundsIntersect(bounds, EUROPE_BOUNDS));
}

/** Reads everything that is drawn outside the cities, except labels. */
export function readCountryFeatures(directory: string): MapFeature[] {
  const readFeatures = (
    subject: string,
    getStyle: (feature: SourceFeature) => FeatureStyle | null,
  ) =>
    readCountryFile(directory, subject).flatMap(feature => {
      const style = getStyle(feature);
      return style ? [createMapFeature(feature.geometry, style)] : [];
    });

  return [
    ...readLandFeatures(),
    ...readFeatures('country', () => ({ kind: 'country', minZoom: 0 })),
    ...readFeatures('country', () => ({ kind: 'countryBorder', minZoom: 0 })),
    ...readFeatures('voivodeships', () => ({
      kind: 'voivodeshipBorder',
      minZoom: 0,
    })),
    ...readFeatures('landcover', ({ properties }) => ({
      kind: properties.kind === 'forest' ? 'countryForest' : 'countryWater',
      minZoom: 0,
    })),
    ...readFeatures('rivers', () => ({ kind: 'countryRiver', minZoom: 0 })),
    ...readFeatures('rail', ({ properties }) =>
      properties.kind === 'rail' ? { kind: 'countryRail', minZoom: 10 } : null,
    ),
    ...readFeatures('roads', getRoadStyle),
  ];
}
