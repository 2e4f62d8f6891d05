import type { LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { SOURCE_ID, matchKinds } from './geometryLayers';
import type { FeatureKind } from './mapFeature';
import type { Palette } from './stylePalettes';

type SymbolLayout = SymbolLayerSpecification['layout'];

// MapLibre reads the weight from the first name and falls through to the second.
const MEDIUM_FONT = ['Medium', 'Inter Variable'];
const SEMIBOLD_FONT = ['Semibold', 'Inter Variable'];

const MAJOR_STREET_LABEL_MIN_ZOOM = 13;
const MINOR_STREET_LABEL_MIN_ZOOM = 14;

const barrierLayer: LayerSpecification = {
  id: 'labelBarrier',
  type: 'symbol',
  source: SOURCE_ID,
  filter: matchKinds('labelBarrier'),
  layout: { 'icon-image': 'transparent', 'icon-allow-overlap': true },
};

function getStreetLayout(zoom: number): SymbolLayout {
  return {
    'symbol-placement': 'line',
    'symbol-spacing': 320,
    'text-size': zoom >= 16 ? 12 : zoom >= 15 ? 11 : 10,
    'text-max-angle': 28,
    'text-padding': zoom >= 15 ? 4 : 8,
  };
}

function getPlaceLayout(textSize: number): SymbolLayout {
  return {
    'text-size': textSize,
    'text-max-width': 8,
    'text-padding': 6,
    // A name that would cross a barrier moves to the side of its point.
    'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
    'text-radial-offset': 0.6,
    'symbol-sort-key': ['-', ['coalesce', ['get', 'priority'], 0]],
  };
}

/** Labels of later layers take precedence over those of earlier ones. */
export function createLabelLayers(
  palette: Palette,
  zoom: number,
): LayerSpecification[] {
  const createLayer = (
    kinds: FeatureKind[],
    color: string,
    layout: SymbolLayout,
  ): LayerSpecification => ({
    id: `${kinds[0]}Label`,
    type: 'symbol',
    source: SOURCE_ID,
    filter: matchKinds(...kinds),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MEDIUM_FONT,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': palette.land,
      'text-halo-width': 1.2,
    },
  });
  const streetLayout = getStreetLayout(zoom);

  return [
    ...(zoom >= MINOR_STREET_LABEL_MIN_ZOOM
      ? [createLayer(['minorRoad', 'serviceRoad'], palette.label, streetLayout)]
      : []),
    ...(zoom >= MAJOR_STREET_LABEL_MIN_ZOOM
      ? [createLayer(['majorRoad', 'highway'], palette.label, streetLayout)]
      : []),
    createLayer(['villageName'], palette.label, getPlaceLayout(10.5)),
    createLayer(['districtName'], palette.label, {
      ...getPlaceLayout(10),
      'text-font': SEMIBOLD_FONT,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
      'text-padding': 16,
    }),
    createLayer(
      ['townName'],
      palette.townLabel,
      getPlaceLayout(zoom >= 10 ? 13 : 11),
    ),
    createLayer(['cityName'], palette.townLabel, {
      ...getPlaceLayout(Math.min(6 + zoom, 18)),
      'text-font': SEMIBOLD_FONT,
      'text-padding': 2,
    }),
    barrierLayer,
  ];
}
