import type { QueryPlan } from '@kapsel/domain/mapQuery';
import type {
  MapCircle,
  MapMarker,
  MapViewport,
} from '../../../device/map/map.types';
import type { LayerQuery } from '../../../store/map/useLayerQuery';

export interface LayerOptions {
  /** Null while the layer is not shown. */
  viewport: MapViewport | null;
  selectedId: string | null;
  now: number;
}

/** `filtered` means that the area has pins, and the filters hide them all. */
export type AreaContent = 'pins' | 'filtered' | 'empty';

/** What one layer contributes to the map. */
export interface LayerView<Pin = unknown> {
  mode: QueryPlan['mode'];
  query: Omit<LayerQuery<unknown>, 'pinsById'>;
  /** The pins in and near the viewport that pass the filters. */
  shownPins: Pin[];
  /** Undefined without a selection, and once the pin has left the map. */
  selectedPin: Pin | undefined;
  clusteredMarkers: readonly MapMarker[];
  /** Markers that stay visible at every zoom. */
  fixedMarkers: readonly MapMarker[];
  circle?: MapCircle;
  areaContent: AreaContent;
}
