import {
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ComponentType,
  type Ref,
} from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import UntypedClusteredMapView from 'react-native-map-clustering';
import type NativeMapView from 'react-native-maps';
import { convertToLatLng, type MapSize } from './camera.utils';
import type { MapViewProps } from './map.types';
import { CLUSTER_RADIUS_POINTS } from './mapSettings';
import { PhoneCluster } from './PhoneCluster';
import { PhoneMarker, type PhoneMarkerProps } from './PhoneMarker';
import { OverlaysContext, PhoneOverlays } from './PhoneOverlays';
import { MAX_ZOOM, MIN_ZOOM } from './tileLayers';
import { usePhoneCamera } from './usePhoneCamera';
import { useStableCallback } from './useStableCallback';
import { Z_INDEXES } from './zIndexes';

// The library forwards its ref to the native map, which its types do not say.
const ClusteredMapView = UntypedClusteredMapView as ComponentType<
  ComponentProps<typeof UntypedClusteredMapView> & { ref?: Ref<NativeMapView> }
>;

interface Cluster {
  id: number;
  geometry: { coordinates: [lng: number, lat: number] };
  properties: { point_count: number };
}

interface ClusterIndex {
  getLeaves(
    clusterId: number,
    limit: number,
  ): { properties: PhoneMarkerProps }[];
}

const FIXED_PROPS = {
  // On iOS the tile layers replace Apple's map instead.
  mapType: Platform.OS === 'android' ? 'none' : 'standard',
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  // Labels are part of the tile images, so the map stays upright and flat.
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  radius: CLUSTER_RADIUS_POINTS,
  animationEnabled: false,
  spiralEnabled: false,
} as const;

export function PhoneMapView(props: MapViewProps) {
  const { colorScheme, isInteractive, clustering, markers, circle, line } =
    props;
  const [size, setSize] = useState<MapSize | null>(null);
  const camera = usePhoneCamera(props, size);
  const clusterIndex = useRef<ClusterIndex>(null);
  const onMarkerPress = useStableCallback(props.onMarkerPress);

  const children = useMemo(
    () => [
      <PhoneOverlays key="overlays" />,
      ...(clustering?.markers ?? []).map(marker => (
        <PhoneMarker
          key={`marker:${marker.id}`}
          coordinate={convertToLatLng(marker.coordinates)}
          marker={marker}
          colorScheme={colorScheme}
          zIndex={Z_INDEXES.clusteredMarker}
          onPress={onMarkerPress}
        />
      )),
    ],
    [clustering?.markers, colorScheme, onMarkerPress],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  function handleClusterPress(clusterId: number) {
    const leaves = clusterIndex.current?.getLeaves(clusterId, Infinity) ?? [];
    clustering?.onClusterPress(leaves.map(leaf => leaf.properties.marker.id));
  }

  function renderCluster({ id, geometry, properties }: Cluster) {
    const [lng, lat] = geometry.coordinates;
    return (
      clustering && (
        <PhoneCluster
          // Cluster ids change with every rebuild of the index; positions do not.
          key={`cluster:${lat},${lng}`}
          lat={lat}
          lng={lng}
          markerCount={properties.point_count}
          clustering={clustering}
          colorScheme={colorScheme}
          onPress={() => handleClusterPress(id)}
        />
      )
    );
  }

  return (
    <View testID="phone-map" style={props.style} onLayout={handleLayout}>
      {camera && (
        <OverlaysContext
          value={{
            colorScheme,
            zoomLevel: camera.zoomLevel,
            markers,
            circle,
            line,
            onMarkerPress,
          }}
        >
          <ClusteredMapView
            {...FIXED_PROPS}
            {...camera.nativeProps}
            style={StyleSheet.absoluteFill}
            userInterfaceStyle={colorScheme}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            superClusterRef={clusterIndex}
            renderCluster={renderCluster}
            onPress={({ nativeEvent }) => {
              if (nativeEvent.action !== 'marker-press') {
                props.onPress?.();
              }
            }}
          >
            {children}
          </ClusteredMapView>
        </OverlaysContext>
      )}
    </View>
  );
}
