import type { FilterSpecification, LayerSpecification } from 'maplibre-gl';
import type { FeatureKind } from './mapFeature';
import type { Palette } from './stylePalettes';

export const SOURCE_ID = 'features';

/** Line widths in points. Each applies from its zoom up to the next one listed. */
// prettier-ignore
const LINE_WIDTHS = {
  countryRiver: { 5: 0.7, 7: 1.2, 9: 2, 11: 3 },
  countryRail: { 10: 0.6, 12: 1.2 },
  countryMinorRoad: { 10: 0.8, 12: 2, 13: 3 },
  countryMajorRoad: { 7: 0.7, 9: 1.1, 10: 1.5, 12: 2.5, 13: 4 },
  countryHighway: { 5: 0.8, 7: 1.3, 9: 2, 10: 2.4, 12: 3, 13: 4 },
  voivodeshipBorder: { 5: 0.4, 8: 0.7 },
  countryBorder: { 5: 1, 8: 1.5 },
  stream: { 12: 1, 14: 2, 16: 4 },
  rail: { 12: 0.7, 15: 1, 16: 1.2 },
  path: { 16: 1.4 },
  serviceRoad: { 16: 3 },
  minorRoad: { 13: 1.3, 14: 2.8, 15: 5, 16: 9 },
  majorRoad: { 11: 1.5, 12: 2, 13: 3.2, 14: 5, 15: 8, 16: 13 },
  highway: { 11: 2, 12: 2.5, 13: 3.5, 14: 5, 15: 8, 16: 13 },
} satisfies Partial<Record<FeatureKind, Record<number, number>>>;

type LineKind = keyof typeof LINE_WIDTHS;

export function matchKinds(...kinds: FeatureKind[]): FilterSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function getLineWidth(kind: LineKind, zoom: number): number {
  const step = Object.entries(LINE_WIDTHS[kind]).findLast(
    ([minZoom]) => zoom >= Number(minZoom),
  );
  return step?.[1] ?? 0;
}

function createFillLayer(kind: FeatureKind, color: string): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    source: SOURCE_ID,
    filter: matchKinds(kind),
    paint: { 'fill-color': color },
  };
}

/** `widthScale` thins the lines of a layer that is always shown enlarged. */
export function createGeometryLayers(
  palette: Palette,
  zoom: number,
  widthScale: number,
): LayerSpecification[] {
  const createLineLayer = (
    kind: LineKind,
    color: string,
    casingWidth = 0,
  ): LayerSpecification => ({
    id: casingWidth > 0 ? `${kind}Casing` : kind,
    type: 'line',
    source: SOURCE_ID,
    filter: matchKinds(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': getLineWidth(kind, zoom) * widthScale + 2 * casingWidth,
    },
  });

  return [
    {
      id: 'sea',
      type: 'background',
      paint: { 'background-color': palette.water },
    },
    createFillLayer('country', palette.land),
    createFillLayer('countryForest', palette.forest),
    createLineLayer('countryRiver', palette.water),
    createLineLayer('voivodeshipBorder', palette.border),
    createFillLayer('countryWater', palette.water),
    createLineLayer('countryRail', palette.rail),
    createFillLayer('abroad', palette.abroad),
    createLineLayer('countryBorder', palette.border),
    createLineLayer('countryMinorRoad', palette.countryMinorRoad),
    createLineLayer('countryMajorRoad', palette.countryMajorRoad),
    createLineLayer('countryHighway', palette.countryHighway),
    // Covers the coarse country data wherever a region has its own.
    createFillLayer('cityGround', palette.land),
    createFillLayer('park', palette.park),
    createLineLayer('stream', palette.water),
    createFillLayer('water', palette.water),
    createLineLayer('path', palette.path),
    createLineLayer('serviceRoad', palette.road),
    createFillLayer('building', palette.building),
    createLineLayer('rail', palette.rail),
    createLineLayer('majorRoad', palette.roadCasing, 0.7),
    createLineLayer('highway', palette.highwayCasing, 0.7),
    createLineLayer('minorRoad', palette.road),
    createLineLayer('majorRoad', palette.road),
    createLineLayer('highway', palette.highway),
  ];
}
