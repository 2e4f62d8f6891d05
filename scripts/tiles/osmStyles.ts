import type { Geometry } from 'geojson';
import type { FeatureStyle } from './mapFeature';

export type OsmTags = Partial<Record<string, string>>;

type Shape = 'point' | 'line' | 'area';

interface OsmRule extends FeatureStyle {
  shape: Shape;
  key: string;
  /** Without values, the rule applies to any value of `key`. */
  values?: string;
}

// prettier-ignore
const RULES: readonly OsmRule[] = [
  { shape: 'area', key: 'building', kind: 'building', minZoom: 15 },
  { shape: 'area', key: 'natural', values: 'water', kind: 'water', minZoom: 11 },
  { shape: 'area', key: 'natural', values: 'wood', kind: 'park', minZoom: 11 },
  { shape: 'area', key: 'landuse', values: 'forest,cemetery,allotments,recreation_ground', kind: 'park', minZoom: 11 },
  { shape: 'area', key: 'leisure', values: 'park,golf_course', kind: 'park', minZoom: 11 },
  { shape: 'line', key: 'waterway', values: 'river,canal', kind: 'stream', minZoom: 12 },
  { shape: 'line', key: 'railway', values: 'rail', kind: 'rail', minZoom: 12 },
  { shape: 'line', key: 'highway', values: 'motorway,trunk', kind: 'highway', minZoom: 11 },
  { shape: 'line', key: 'highway', values: 'primary,secondary', kind: 'majorRoad', minZoom: 11 },
  { shape: 'line', key: 'highway', values: 'tertiary', kind: 'majorRoad', minZoom: 12 },
  { shape: 'line', key: 'highway', values: 'motorway_link,trunk_link,primary_link,secondary_link,tertiary_link', kind: 'minorRoad', minZoom: 13 },
  { shape: 'line', key: 'highway', values: 'residential,unclassified,living_street,pedestrian', kind: 'minorRoad', minZoom: 13 },
  { shape: 'line', key: 'highway', values: 'service', kind: 'serviceRoad', minZoom: 16 },
  { shape: 'line', key: 'highway', values: 'footway,path,steps', kind: 'path', minZoom: 16 },
  { shape: 'point', key: 'place', values: 'suburb', kind: 'districtName', minZoom: 11, maxZoom: 13, priority: 2 },
  { shape: 'point', key: 'place', values: 'quarter', kind: 'districtName', minZoom: 13, maxZoom: 14, priority: 1 },
];

/** The arguments that make `osmium tags-filter` keep what the rules draw. */
export const OSMIUM_FILTERS = RULES.map(({ key, values }) =>
  values ? `${key}=${values}` : key,
);

function getShape(geometry: Geometry): Shape {
  if (geometry.type === 'Point') {
    return 'point';
  }
  return geometry.type === 'LineString' ? 'line' : 'area';
}

/** Sidewalks, crossings, sidings and driveways only add noise beside the rest. */
function isClutter(tags: OsmTags): boolean {
  const isUnderground = tags.tunnel !== undefined && !tags.name;
  return (
    tags.footway !== undefined ||
    tags.service !== undefined ||
    tags.area === 'yes' ||
    isUnderground
  );
}

export function getOsmStyle(
  geometry: Geometry,
  tags: OsmTags,
): FeatureStyle | null {
  const shape = getShape(geometry);
  if (shape === 'line' && isClutter(tags)) {
    return null;
  }
  const rule = RULES.find(({ shape: ruleShape, key, values }) => {
    const value = tags[key];
    return (
      ruleShape === shape &&
      value !== undefined &&
      (values?.split(',').includes(value) ?? true)
    );
  });
  if (!rule) {
    return null;
  }
  const { kind, minZoom, maxZoom, priority } = rule;
  return { kind, minZoom, maxZoom, priority, name: tags.name };
}
