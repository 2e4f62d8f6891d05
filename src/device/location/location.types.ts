import type { Coordinates } from '@kapsel/domain/geo';

export interface Position extends Coordinates {
  accuracyMeters: number;
}

export interface LocationProvider {
  /** Requires the location permission. Rejects when there is no fix in time. */
  getCurrentPosition(): Promise<Position>;
  watchPosition(onPosition: (position: Position) => void): () => void;
}
