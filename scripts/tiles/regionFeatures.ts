import { bboxPolygon } from '@turf/bbox-polygon';
import { execFileSync } from 'node:child_process';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SourceFeature } from './geodataFiles';
import {
  createMapFeature,
  doBoundsIntersect,
  type MapFeature,
} from './mapFeature';
import { OSMIUM_FILTERS, getOsmStyle } from './osmStyles';
import type { Region } from './regions';

/** A park or pond is drawn from the zoom at which it spans this many points. */
const MIN_AREA_SPAN_POINTS = 14;

function runOsmium(...args: string[]) {
  execFileSync('osmium', [...args, '--no-progress'], { stdio: 'inherit' });
}

function raiseMinZoomOfSmallArea(feature: MapFeature): MapFeature {
  if (feature.kind !== 'park' && feature.kind !== 'water') {
    return feature;
  }
  const [west, south, east, north] = feature.bounds;
  const spanDegrees = Math.sqrt((east - west) * (north - south));
  const visibleZoom = Math.log2(
    (MIN_AREA_SPAN_POINTS * 360) / (256 * spanDegrees),
  );
  // Rivers consist of many small polygons, and a missing one leaves a gap.
  const zoomOffset = feature.kind === 'water' ? -2 : -1;
  return {
    ...feature,
    minZoom: Math.max(feature.minZoom, visibleZoom + zoomOffset),
  };
}

/** Reads the streets, buildings, parks and water of `region` with osmium. */
export async function readRegionFeatures(
  directory: string,
  region: Region,
): Promise<MapFeature[]> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tiles-'));
  const filteredFile = path.join(temporaryDirectory, 'filtered.osm.pbf');
  const exportedFile = path.join(temporaryDirectory, 'features.geojsonseq');
  const features = [
    createMapFeature(bboxPolygon(region.dataBounds).geometry, {
      kind: 'cityGround',
      minZoom: 0,
    }),
  ];

  try {
    const sourceFile = path.join(directory, region.osmFileName);
    runOsmium('tags-filter', sourceFile, ...OSMIUM_FILTERS, '-o', filteredFile);
    runOsmium(
      'export',
      filteredFile,
      '--index-type=sparse_mem_array',
      '--format-option=print_record_separator=false',
      `--output=${exportedFile}`,
    );

    for await (const line of (await open(exportedFile)).readLines()) {
      const { geometry, properties }: SourceFeature = JSON.parse(line);
      const style = getOsmStyle(geometry, properties);
      const feature = style && createMapFeature(geometry, style);
      if (feature && doBoundsIntersect(feature.bounds, region.dataBounds)) {
        features.push(raiseMinZoomOfSmallArea(feature));
      }
    }
    return features;
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
