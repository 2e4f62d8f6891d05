import { Fragment, createContext, useContext } from 'react';
import { Circle, Polyline } from 'react-native-maps';
import { convertToLatLng } from './camera.utils';
import type { MapViewProps } from './map.types';
import { CIRCLE_STROKE_WIDTH, LINE_STROKE_WIDTH } from './mapSettings';
import { PhoneMarker } from './PhoneMarker';
import { PhoneTileLayers } from './PhoneTileLayers';
import { Z_INDEXES } from './zIndexes';

interface Overlays extends Pick<
  MapViewProps,
  'colorScheme' | 'markers' | 'circle' | 'line'
> {
  zoomLevel: number;
  onMarkerPress(markerId: string): void;
}

/**
 * The clustering library rebuilds its index whenever its children change, so
 * everything that is not clustered arrives through a context instead.
 */
export const OverlaysContext = createContext<Overlays | null>(null);

export function PhoneOverlays() {
  const overlays = useContext(OverlaysContext);
  if (!overlays) {
    return null;
  }
  const { colorScheme, zoomLevel, circle, line, markers, onMarkerPress } =
    overlays;

  return (
    // iOS stacks overlays in the order of mounting, so they remount together.
    <Fragment key={colorScheme}>
      <PhoneTileLayers colorScheme={colorScheme} zoomLevel={zoomLevel} />
      {circle && (
        <Circle
          center={convertToLatLng(circle.center)}
          radius={circle.radiusMeters}
          strokeColor={circle.strokeColor}
          strokeWidth={CIRCLE_STROKE_WIDTH}
          fillColor={circle.fillColor}
          zIndex={Z_INDEXES.shape}
        />
      )}
      {line && (
        <Polyline
          coordinates={line.points.map(convertToLatLng)}
          strokeColor={line.color}
          strokeWidth={LINE_STROKE_WIDTH}
          zIndex={Z_INDEXES.shape}
        />
      )}
      {markers?.map(marker => (
        <PhoneMarker
          key={marker.id}
          marker={marker}
          colorScheme={colorScheme}
          zIndex={
            marker.isBelowPins ? Z_INDEXES.markerBelowPins : Z_INDEXES.marker
          }
          onPress={onMarkerPress}
        />
      ))}
    </Fragment>
  );
}
