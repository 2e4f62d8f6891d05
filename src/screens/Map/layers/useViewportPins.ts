import type { Coordinates } from '@kapsel/domain/geo';
import {
  isInsideBounds,
  listCells,
  padBounds,
  planViewportQuery,
  type QueryPlan,
} from '@kapsel/domain/mapQuery';
import { useMemo } from 'react';
import { isOutsideStreetCoverage } from '../../../components/map/streetCoverage';
import { MAIN_ROAD_ZOOM } from '../../../components/map/zoomLevels';
import type { MapViewport } from '../../../device/map/map.types';
import type { MapLayer, PinByLayer } from '../../../store/map/map.slice';
import { useLayerQuery } from '../../../store/map/useLayerQuery';
import type { AreaContent } from './layer.types';

/** Loaded pins this far outside the viewport are drawn, so that a pan reveals them at once. */
const VIEWPORT_PADDING_RATIO = 0.3;
const EMPTY_PLAN: QueryPlan = { mode: 'pins', cells: [] };
/** The native maps report a requested zoom level only approximately. */
const ZOOM_TOLERANCE = 0.25;

/** Without streets the map is legible only in a wider view, so that view has pins too. */
function planQuery(viewport: MapViewport): QueryPlan {
  return isOutsideStreetCoverage(viewport) &&
    viewport.zoom >= MAIN_ROAD_ZOOM - ZOOM_TOLERANCE
    ? { mode: 'pins', cells: listCells(viewport.bounds, 5) }
    : planViewportQuery(viewport.bounds);
}

/** Loads a layer for the viewport. `pins` is empty while the map shows counts. */
export function useViewportPins<Layer extends MapLayer>(
  layer: Layer,
  viewport: MapViewport | null,
  getCoordinates: (pin: PinByLayer[Layer]) => Coordinates,
  now: number,
) {
  type Pin = PinByLayer[Layer];
  const plan = useMemo(
    () => (viewport ? planQuery(viewport) : EMPTY_PLAN),
    [viewport],
  );
  const query = useLayerQuery(layer, plan, now);

  const pins = useMemo(() => {
    if (!viewport || plan.mode === 'counts') {
      return [];
    }
    const bounds = padBounds(viewport.bounds, VIEWPORT_PADDING_RATIO);
    // Clusters depend on the order of the markers, which each snapshot would change.
    return Object.values(query.pinsById)
      .filter(pin => isInsideBounds(getCoordinates(pin), bounds))
      .sort((first, second) => (first.id < second.id ? -1 : 1));
  }, [viewport, plan.mode, query.pinsById, getCoordinates]);

  function getAreaContent(shownPins: Pin[], allPins: Pin[]): AreaContent {
    const isInView = (pin: Pin) =>
      viewport !== null && isInsideBounds(getCoordinates(pin), viewport.bounds);
    if (
      shownPins.some(isInView) ||
      query.counts.some(({ count }) => count > 0)
    ) {
      return 'pins';
    }
    return allPins.some(isInView) ? 'filtered' : 'empty';
  }

  return { mode: plan.mode, query, pins, getAreaContent };
}
