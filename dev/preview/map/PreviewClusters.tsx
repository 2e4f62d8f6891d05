import type { Map as LeafletMap } from 'leaflet';
import { useMemo } from 'react';
import Supercluster from 'supercluster';
import type {
  MapClustering,
  MapMarker,
  MapViewport,
} from '../../../src/device/map/map.types';
import { CLUSTER_RADIUS_POINTS } from '../../../src/device/map/mapSettings';
import { MAX_ZOOM, TILE_SIZE_POINTS } from '../../../src/device/map/tileLayers';
import { PreviewMarker } from './PreviewMarker';

interface PreviewClustersProps {
  map: LeafletMap;
  viewport: MapViewport;
  clustering: MapClustering;
  onMarkerPress?(markerId: string): void;
}

function buildClusterIndex(markers: readonly MapMarker[]) {
  return new Supercluster<{ marker: MapMarker }>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: MAX_ZOOM,
  }).load(
    markers.map(marker => ({
      type: 'Feature',
      properties: { marker },
      geometry: {
        type: 'Point',
        coordinates: [marker.coordinates.lng, marker.coordinates.lat],
      },
    })),
  );
}

export function PreviewClusters({
  map,
  viewport: { bounds, zoom },
  clustering,
  onMarkerPress,
}: PreviewClustersProps) {
  const index = useMemo(
    () => buildClusterIndex(clustering.markers),
    [clustering.markers],
  );
  const lngMargin = (bounds.east - bounds.west) / 2;
  const latMargin = (bounds.north - bounds.south) / 2;
  const features = index.getClusters(
    [
      bounds.west - lngMargin,
      bounds.south - latMargin,
      bounds.east + lngMargin,
      bounds.north + latMargin,
    ],
    zoom,
  );

  return features.map(({ properties, geometry }) => {
    if ('marker' in properties) {
      return (
        <PreviewMarker
          key={properties.marker.id}
          map={map}
          marker={properties.marker}
          zIndexOffset={0}
          onPress={onMarkerPress}
        />
      );
    }
    const { cluster_id: clusterId, point_count: markerCount } = properties;
    const [lng = 0, lat = 0] = geometry.coordinates;
    const id = `cluster:${lat},${lng}`;
    return (
      <PreviewMarker
        key={id}
        map={map}
        marker={{
          id,
          coordinates: { lat, lng },
          content: clustering.renderCluster(markerCount),
          accessibilityLabel: clustering.getClusterLabel(markerCount),
          anchor: 'center',
        }}
        zIndexOffset={0}
        onPress={() =>
          clustering.onClusterPress(
            index
              .getLeaves(clusterId, Infinity)
              .map(leaf => leaf.properties.marker.id),
          )
        }
      />
    );
  });
}
