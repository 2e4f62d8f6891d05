import type { Bounds, Coordinates } from '@kapsel/domain/geo';
import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom level for 256-point tiles. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

/** A marker re-renders only when its object identity changes. */
export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  content: ReactElement;
  accessibilityLabel: string;
  anchor: 'center' | 'bottom';
  /** Draws an unclustered marker under all others, so that it takes none of their taps. */
  isBelowPins?: boolean;
}

export interface MapCircle {
  center: Coordinates;
  radiusMeters: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapLine {
  points: readonly Coordinates[];
  color: string;
}

export interface MapClustering {
  markers: readonly MapMarker[];
  renderCluster(markerCount: number): ReactElement;
  getClusterLabel(markerCount: number): string;
  onClusterPress(markerIds: string[]): void;
}

export interface MapHandle {
  moveTo(camera: MapCamera): void;
  fitCoordinates(points: readonly Coordinates[]): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  /** Markers that merge into clusters when they overlap. */
  clustering?: MapClustering;
  /** Markers that are never clustered, drawn above the others. */
  markers?: readonly MapMarker[];
  circle?: MapCircle;
  line?: MapLine;
  onMarkerPress?(markerId: string): void;
  onPress?(): void;
  /** Called once the map is laid out, and after every pan or zoom. */
  onViewportChange?(viewport: MapViewport): void;
  style?: StyleProp<ViewStyle>;
}
