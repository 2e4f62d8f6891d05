import { memo, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import {
  Marker,
  type LatLng,
  type MapMarker as NativeMarker,
} from 'react-native-maps';
import { convertToLatLng } from './camera.utils';
import type { MapMarker } from './map.types';
import type { ColorScheme } from './tileLayers';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export interface PhoneMarkerProps {
  marker: MapMarker;
  colorScheme: ColorScheme;
  zIndex: number;
  onPress(markerId: string): void;
  /** Read only by react-native-map-clustering, which clusters what has it. */
  coordinate?: LatLng;
}

function PhoneMarkerView({
  marker,
  colorScheme,
  zIndex,
  onPress,
}: PhoneMarkerProps) {
  const markerRef = useRef<NativeMarker>(null);
  const [height, setHeight] = useState(0);
  const isAnchoredAtBottom = marker.anchor === 'bottom';

  // Android draws a bitmap of the content. `tracksViewChanges` renews it after
  // a layout and then stops by itself, so it misses a change of colour alone.
  useEffect(() => {
    if (Platform.OS === 'android') {
      markerRef.current?.redraw();
    }
  }, [marker.content, colorScheme]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={convertToLatLng(marker.coordinates)}
      // Android positions the content by `anchor`, and iOS by `centerOffset`.
      anchor={ANCHORS[marker.anchor]}
      centerOffset={{ x: 0, y: isAnchoredAtBottom ? -height / 2 : 0 }}
      zIndex={zIndex}
      tracksViewChanges
      stopPropagation
      onPress={() => onPress(marker.id)}
    >
      <View
        accessible
        role="button"
        aria-label={marker.accessibilityLabel}
        collapsable={false}
        onAccessibilityTap={() => onPress(marker.id)}
        onLayout={
          isAnchoredAtBottom
            ? event => setHeight(event.nativeEvent.layout.height)
            : undefined
        }
      >
        {marker.content}
      </View>
    </Marker>
  );
}

/** `coordinate` is derived from `marker`, so the comparison leaves it out. */
export const PhoneMarker = memo(
  PhoneMarkerView,
  (previous, next) =>
    previous.marker === next.marker &&
    previous.colorScheme === next.colorScheme &&
    previous.zIndex === next.zIndex &&
    previous.onPress === next.onPress,
);
