import type { Coordinates } from '@kapsel/domain/geo';
import type { MapSelection } from '../useMapSelection';

export interface LayerSheetsProps<View> {
  view: View;
  selection: MapSelection;
  now: number;
  maxHeight: number;
  onHeightChange(height: number): void;
  onSelectPin(pinId: string, coordinates: Coordinates): void;
}
