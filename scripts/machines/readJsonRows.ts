import bbox from '@turf/bbox';
import type { Geometry } from 'geojson';
import { z } from 'zod';
import { CommandError } from '../shared/CommandError';
import { createFields, type SourceRow } from '../shared/sourceRow';

const objectSchema = z.record(z.string(), z.unknown());
const positionSchema = z.object({ lat: z.number(), lon: z.number() });

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: objectSchema.nullish(),
  geometry: z.looseObject({ type: z.string() }).nullish(),
});

const elementSchema = positionSchema.partial().extend({
  type: z.string(),
  id: z.number(),
  tags: objectSchema.optional(),
  center: positionSchema.optional(),
  bounds: z
    .object({
      minlat: z.number(),
      minlon: z.number(),
      maxlat: z.number(),
      maxlon: z.number(),
    })
    .optional(),
  nodes: z.array(z.number()).optional(),
});

type JsonObject = z.infer<typeof objectSchema>;
type Position = z.infer<typeof positionSchema>;
type OsmElement = z.infer<typeof elementSchema>;

function createRow(location: string, values: JsonObject): SourceRow {
  const entries = Object.entries(values)
    .filter(([, value]) => typeof value !== 'object')
    .map(([name, value]): [string, string] => [name, String(value)]);
  return { location, fields: createFields(entries) };
}

function createInvalidRow(location: string, syntaxError: string): SourceRow {
  return { location, fields: new Map(), syntaxError };
}

/** The centre of the bounding box, as Overpass defines it. */
function getCenter(geometry: Geometry): Position | null {
  const [west, south, east, north] = bbox(geometry);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return positionSchema.safeParse(center).data ?? null;
}

function getCenterOfPositions(positions: Position[]): Position | null {
  const coordinates = positions.map(({ lat, lon }) => [lon, lat]);
  return getCenter({ type: 'MultiPoint', coordinates });
}

function readFeature(value: unknown, location: string): SourceRow {
  try {
    const { properties, geometry } = featureSchema.parse(value);
    const center = geometry && getCenter(geometry as unknown as Geometry);
    // Some converters nest the OpenStreetMap tags.
    const tags = objectSchema.safeParse(properties?.tags).data;
    return createRow(location, { ...properties, ...tags, ...center });
  } catch {
    return createInvalidRow(location, 'it is not a valid GeoJSON feature.');
  }
}

function readOverpassElements(values: unknown[]): SourceRow[] {
  const elements = values.map(value => elementSchema.safeParse(value).data);
  const nodePositions = new Map<number, Position | undefined>();
  for (const element of elements) {
    if (element?.type === 'node') {
      nodePositions.set(element.id, positionSchema.safeParse(element).data);
    }
  }

  function getPosition({ type, id, center, bounds, nodes = [] }: OsmElement) {
    if (type === 'node') {
      return nodePositions.get(id);
    }
    const corners = bounds && [
      { lat: bounds.minlat, lon: bounds.minlon },
      { lat: bounds.maxlat, lon: bounds.maxlon },
    ];
    const outline =
      corners ?? nodes.flatMap(node => nodePositions.get(node) ?? []);
    return center ?? getCenterOfPositions(outline);
  }

  return elements.flatMap((element, index) => {
    if (!element) {
      return createInvalidRow(
        `element ${index + 1}`,
        'it is not a valid Overpass element.',
      );
    }
    // An element without tags only gives a way its shape.
    return element.tags
      ? createRow(`${element.type}/${element.id}`, {
          ...element.tags,
          ...getPosition(element),
        })
      : [];
  });
}

function readItem(value: unknown, index: number): SourceRow {
  const location = `item ${index + 1}`;
  const { data: item } = objectSchema.safeParse(value);
  if (!item) {
    return createInvalidRow(location, 'it is not an object.');
  }
  return item.type === 'Feature'
    ? readFeature(item, location)
    : createRow(location, item);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CommandError(`The file is not valid JSON. ${error}`);
  }
}

/** Reads GeoJSON, an Overpass response or an array of flat objects. */
export function readJsonRows(text: string) {
  const json = parseJson(text);
  if (Array.isArray(json)) {
    return { rows: json.map(readItem), isOsmData: false };
  }
  const { type, features, elements, remark } = objectSchema.parse(json);
  if (Array.isArray(elements)) {
    if (typeof remark === 'string' && remark.includes('error')) {
      throw new CommandError(`The Overpass response is incomplete: ${remark}`);
    }
    return { rows: readOverpassElements(elements), isOsmData: true };
  }
  const featureList = type === 'Feature' ? [json] : features;
  if (!Array.isArray(featureList)) {
    throw new CommandError(
      'The JSON must be GeoJSON with "features", an Overpass response with "elements", or an array of objects.',
    );
  }
  const rows = featureList.map((feature, index) =>
    readFeature(feature, `feature ${index + 1}`),
  );
  return { rows, isOsmData: false };
}
