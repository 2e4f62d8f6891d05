import type { Coordinates } from '@kapsel/domain/geo';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { getCentroid } from '../getCentroid';
import type { AddPoint } from '../pointStore';
import { formatStreetName } from './formatStreetName';
import { listWalls } from './listWalls';
import { NodeLocations } from './nodeLocations';
import { sampleStreet } from './sampleStreet';
import { readSourceFile } from './sourceFiles';
import type { SourceSink } from './sourceSink.types';

const TAG_NAMES = [
  'building',
  'highway',
  'name',
  'addr:housenumber',
  'addr:street',
  'addr:place',
  'addr:city',
] as const;

/** Ways that houses stand on. Motorways and trails have names, but no doors. */
const STREET_HIGHWAYS = new Set([
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'pedestrian',
  'service',
]);

/** `addr:place` names a village, or an estate or square that stands in for a street. */
const STREET_LIKE_PLACE = /^(?:osiedle|plac)\s/i;

type Tags = Partial<Record<(typeof TAG_NAMES)[number], string>>;

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; refs: number[]; tags?: Tags }
  | { type: 'relation' | undefined };

function addAddress(
  tags: Tags,
  coordinates: Coordinates,
  addPoint: AddPoint,
): void {
  const houseNumber = tags['addr:housenumber'];
  const place = tags['addr:place'] ?? '';
  const isPlaceStreet = STREET_LIKE_PLACE.test(place);
  const street = tags['addr:street'] ?? (isPlaceStreet ? place : '');
  // Without a street or a place, a house number identifies nothing.
  if (houseNumber && (street || place)) {
    addPoint({
      lat: coordinates.lat,
      lng: coordinates.lng,
      street: formatStreetName(street),
      houseNumber,
      locality: tags['addr:city'] ?? (isPlaceStreet ? '' : place),
    });
  }
}

function addWay(
  tags: Tags,
  nodeIds: number[],
  nodes: NodeLocations,
  { addPoint, addWall }: SourceSink,
): void {
  const findVertices = (ids: number[]) =>
    ids.flatMap(id => nodes.find(id) ?? []);
  if (tags.name && tags.highway && STREET_HIGHWAYS.has(tags.highway)) {
    sampleStreet(tags.name, findVertices(nodeIds), addPoint);
  } else if (tags['addr:housenumber']) {
    // An outline repeats its first node at the end.
    const corners = findVertices(nodeIds.slice(1));
    if (corners.length > 0) {
      addAddress(tags, getCentroid(corners), addPoint);
    }
  }
  if (tags.building) {
    listWalls(findVertices(nodeIds)).forEach(addWall);
  }
}

/** Streams the named streets, the addresses and the buildings of an `.osm.pbf` file. */
export function readOsmFile(filePath: string, sink: SourceSink): Promise<void> {
  const nodes = new NodeLocations();

  async function consumeBlocks(blocks: AsyncIterable<OsmElement[]>) {
    for await (const block of blocks) {
      for (const element of block) {
        if (element.type === 'node') {
          nodes.add(element.id, element.lat, element.lon);
          if (element.tags) {
            addAddress(
              element.tags,
              { lat: element.lat, lng: element.lon },
              sink.addPoint,
            );
          }
        } else if (element.type === 'way' && element.tags) {
          addWay(element.tags, element.refs, nodes, sink);
        }
      }
    }
  }

  const withTags = {
    node: [...TAG_NAMES],
    way: [...TAG_NAMES],
    relation: false,
  };
  return readSourceFile(filePath, () =>
    pipeline(
      createReadStream(filePath),
      new OSMTransform({ withTags }, { readableHighWaterMark: 1 }),
      consumeBlocks,
    ),
  );
}
