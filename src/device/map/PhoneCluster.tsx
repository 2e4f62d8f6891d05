import { useMemo } from 'react';
import type { MapClustering, MapMarker } from './map.types';
import { PhoneMarker } from './PhoneMarker';
import type { ColorScheme } from './tileLayers';
import { useStableCallback } from './useStableCallback';
import { Z_INDEXES } from './zIndexes';

interface PhoneClusterProps {
  lat: number;
  lng: number;
  markerCount: number;
  clustering: MapClustering;
  colorScheme: ColorScheme;
  onPress(): void;
}

/** Keeps its native marker unchanged when the cluster index is rebuilt. */
export function PhoneCluster({
  lat,
  lng,
  markerCount,
  clustering: { renderCluster, getClusterLabel },
  colorScheme,
  onPress,
}: PhoneClusterProps) {
  const accessibilityLabel = getClusterLabel(markerCount);
  const marker = useMemo<MapMarker>(
    () => ({
      id: `cluster:${lat},${lng}`,
      coordinates: { lat, lng },
      content: renderCluster(markerCount),
      accessibilityLabel,
      anchor: 'center',
    }),
    [lat, lng, markerCount, renderCluster, accessibilityLabel],
  );
  const handlePress = useStableCallback(onPress);

  return (
    <PhoneMarker
      marker={marker}
      colorScheme={colorScheme}
      zIndex={Z_INDEXES.clusteredMarker}
      onPress={handlePress}
    />
  );
}
