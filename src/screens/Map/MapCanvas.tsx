import { type Coordinates, getDistanceMeters } from '@kapsel/domain/geo';
import { useTranslation } from 'react-i18next';
import { BaseMap } from '../../components/map/BaseMap';
import { ClusterBubble } from '../../components/map/ClusterBubble';
import { useUserMarker } from '../../components/map/useUserMarker';
import { MAX_ZOOM } from '../../components/map/zoomLevels';
import type { MapMarker } from '../../device/map/map.types';
import type { MapLayer } from '../../store/map/map.slice';
import type { LayerView } from './layers/layer.types';
import { useCountMarkers } from './layers/useCountMarkers';
import type { MapCameraControls } from './useMapCamera';
import type { MapSelection } from './useMapSelection';

/** Markers closer than this form a cluster even at `MAX_ZOOM`. */
const MIN_SEPARABLE_METERS = 40;

interface MapCanvasProps {
  layer: MapLayer;
  view: LayerView;
  camera: MapCameraControls;
  attributionInset: number;
  selection: MapSelection;
  onSelectPin(pinId: string, coordinates: Coordinates): void;
}

function renderCluster(count: number) {
  return <ClusterBubble count={count} />;
}

function isSeparable([first, ...others]: readonly MapMarker[]): boolean {
  return others.some(
    ({ coordinates }) =>
      first &&
      getDistanceMeters(first.coordinates, coordinates) >= MIN_SEPARABLE_METERS,
  );
}

export function MapCanvas({
  layer,
  view,
  camera,
  attributionInset,
  selection,
  onSelectPin,
}: MapCanvasProps) {
  const { t } = useTranslation('map');
  const { clusteredMarkers, fixedMarkers } = view;
  const userMarker = useUserMarker();
  const countMarkers = useCountMarkers(
    layer,
    view.query.counts,
    camera.viewport,
  );
  const markers = [
    ...(userMarker ? [userMarker] : []),
    ...countMarkers,
    ...fixedMarkers,
  ];

  function handleMarkerPress(markerId: string) {
    const hasId = (marker: MapMarker) => marker.id === markerId;
    const countMarker = countMarkers.find(hasId);
    const pinMarker = clusteredMarkers.find(hasId) ?? fixedMarkers.find(hasId);
    if (countMarker) {
      camera.zoomInOn(countMarker.coordinates);
    } else if (pinMarker) {
      onSelectPin(markerId, pinMarker.coordinates);
    }
  }

  function handleClusterPress(markerIds: string[]) {
    const members = clusteredMarkers.filter(({ id }) => markerIds.includes(id));
    if (camera.zoom < MAX_ZOOM - 0.5 && isSeparable(members)) {
      selection.clear();
      camera.mapRef.current?.fitCoordinates(
        members.map(marker => marker.coordinates),
      );
    } else {
      selection.selectCluster(markerIds);
    }
  }

  return (
    <BaseMap
      ref={camera.mapRef}
      initialCamera={camera.initialCamera}
      isInteractive
      attributionInset={attributionInset}
      clustering={{
        markers: clusteredMarkers,
        renderCluster,
        getClusterLabel: count => t(`${layer}.cluster`, { count }),
        onClusterPress: handleClusterPress,
      }}
      markers={markers}
      circle={view.circle}
      onMarkerPress={handleMarkerPress}
      onPress={selection.clear}
      onViewportChange={camera.handleViewportChange}
    />
  );
}
