import { bbox } from '@turf/bbox';
import type { BBox, Geometry } from 'geojson';

/** What the style draws a feature as. */
export type FeatureKind =
  | 'abroad'
  | 'country'
  | 'countryForest'
  | 'countryWater'
  | 'countryRiver'
  | 'countryRail'
  | 'countryHighway'
  | 'countryMajorRoad'
  | 'countryMinorRoad'
  | 'countryBorder'
  | 'voivodeshipBorder'
  | 'cityGround'
  | 'park'
  | 'water'
  | 'stream'
  | 'building'
  | 'rail'
  | 'path'
  | 'serviceRoad'
  | 'minorRoad'
  | 'majorRoad'
  | 'highway'
  | 'cityName'
  | 'townName'
  | 'villageName'
  | 'districtName'
  | 'labelBarrier';

export interface FeatureStyle {
  kind: FeatureKind;
  minZoom: number;
  maxZoom?: number;
  name?: string;
  /** Of two overlapping labels, the one with the higher priority is drawn. */
  priority?: number;
}

export interface MapFeature extends FeatureStyle {
  bounds: BBox;
  /** Serialised GeoJSON, which takes a fraction of the memory of objects. */
  json: string;
}

export function createMapFeature(
  geometry: Geometry,
  style: FeatureStyle,
): MapFeature {
  const { kind, name, priority } = style;
  return {
    ...style,
    bounds: bbox(geometry),
    json: JSON.stringify({
      type: 'Feature',
      properties: { kind, name, priority },
      geometry,
    }),
  };
}

export function doBoundsIntersect(first: BBox, second: BBox): boolean {
  return (
    first[0] <= second[2] &&
    first[2] >= second[0] &&
    first[1] <= second[3] &&
    first[3] >= second[1]
  );
}

export function selectFeatures(
  features: readonly MapFeature[],
  bounds: BBox,
  zoom: number,
): MapFeature[] {
  return features.filter(
    feature =>
      zoom >= feature.minZoom &&
      zoom <= (feature.maxZoom ?? Infinity) &&
      doBoundsIntersect(feature.bounds, bounds),
  );
}
