import type { Coordinates } from '@kapsel/domain/geo';
import { act } from '@testing-library/react-native';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, View } from 'react-native';
import {
  convertCameraToRegion,
  convertRegionToViewport,
} from '../../src/device/map/camera.utils';
import type {
  MapCamera,
  MapClustering,
  MapMarker,
  MapViewport,
  MapViewProps,
} from '../../src/device/map/map.types';

const VIEW_SIZE = { width: 390, height: 700 };
const FITTED_ZOOM = 16;

interface MountedMap {
  props: MapViewProps;
  camera: MapCamera;
  setCamera(camera: MapCamera): void;
}

function getViewport(camera: MapCamera): MapViewport {
  return convertRegionToViewport(
    convertCameraToRegion(camera, VIEW_SIZE),
    VIEW_SIZE,
  );
}

function getCentroid(points: readonly Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}

function groupByCoordinates(markers: readonly MapMarker[]): MapMarker[][] {
  const groups = new Map<string, MapMarker[]>();
  for (const marker of markers) {
    const key = `${marker.coordinates.lat},${marker.coordinates.lng}`;
    groups.set(key, [...(groups.get(key) ?? []), marker]);
  }
  return [...groups.values()];
}

function renderMarker(marker: MapMarker, { onMarkerPress }: MapViewProps) {
  return (
    <Pressable
      key={marker.id}
      testID={`map-marker-${marker.id}`}
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onMarkerPress?.(marker.id)}
    >
      {marker.content}
    </Pressable>
  );
}

function renderCluster(markers: MapMarker[], clustering: MapClustering) {
  const markerIds = markers.map(({ id }) => id);
  return (
    <Pressable
      key={markerIds.join()}
      testID="map-cluster"
      accessibilityRole="button"
      accessibilityLabel={clustering.getClusterLabel(markers.length)}
      onPress={() => clustering.onClusterPress(markerIds)}
    >
      {clustering.renderCluster(markers.length)}
    </Pressable>
  );
}

/** Markers are buttons, and markers with equal coordinates form a cluster. */
export function createFakeMap() {
  const mountedMaps = new Map<unknown, MountedMap>();

  function MapView(props: MapViewProps) {
    const { ref, clustering, markers, style } = props;
    const [camera, setCamera] = useState(props.initialCamera);

    useImperativeHandle(
      ref,
      () => ({
        moveTo: setCamera,
        fitCoordinates: points =>
          setCamera({ center: getCentroid(points), zoom: FITTED_ZOOM }),
      }),
      [],
    );

    const reportViewport = useEffectEvent((viewport: MapViewport) =>
      props.onViewportChange?.(viewport),
    );
    useEffect(() => {
      reportViewport(getViewport(camera));
    }, [camera]);

    useEffect(() => {
      mountedMaps.set(setCamera, { props, camera, setCamera });
    }, [props, camera]);
    useEffect(
      () => () => {
        mountedMaps.delete(setCamera);
      },
      [],
    );

    return (
      <View testID="map-view" style={style}>
        {clustering &&
          groupByCoordinates(clustering.markers).map(group =>
            group.length === 1
              ? renderMarker(group[0], props)
              : renderCluster(group, clustering),
          )}
        {markers?.map(marker => renderMarker(marker, props))}
      </View>
    );
  }

  function getTopMap(): MountedMap {
    const topMap = [...mountedMaps.values()].at(-1);
    if (!topMap) {
      throw new Error('No MapView is mounted.');
    }
    return topMap;
  }

  /** Reads and controls the most recently mounted map. */
  const map = {
    getProps: () => getTopMap().props,
    getCamera: () => getTopMap().camera,
    panTo: (center: Coordinates, zoom = getTopMap().camera.zoom) =>
      act(() => getTopMap().setCamera({ center, zoom })),
    pressBackground: () => act(() => getTopMap().props.onPress?.()),
  };
  return { MapView, map };
}
