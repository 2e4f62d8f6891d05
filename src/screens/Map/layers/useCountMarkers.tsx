import { getDistanceMeters } from '@kapsel/domain/geo';
import { type CellCount, groupCounts } from '@kapsel/domain/mapQuery';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ClusterBubble } from '../../../components/map/ClusterBubble';
import type { MapMarker, MapViewport } from '../../../device/map/map.types';
import type { MapLayer } from '../../../store/map/map.slice';

/** Bubbles are at least this fraction of the viewport's width apart. */
const MIN_DISTANCE_RATIO = 0.15;

/** One bubble for each counted cell, or for several that would overlap. */
export function useCountMarkers(
  layer: MapLayer,
  counts: readonly CellCount[],
  viewport: MapViewport | null,
): MapMarker[] {
  const { t } = useTranslation('map');

  return useMemo(() => {
    if (!viewport) {
      return [];
    }
    const { center, bounds } = viewport;
    const widthMeters = getDistanceMeters(
      { lat: center.lat, lng: bounds.west },
      { lat: center.lat, lng: bounds.east },
    );
    return groupCounts(counts, widthMeters * MIN_DISTANCE_RATIO).map(
      ({ cell, coordinates, count, isLowerBound }) => ({
        id: `cell-${cell}`,
        coordinates,
        anchor: 'center',
        accessibilityLabel: t(
          isLowerBound ? `${layer}.clusterAtLeast` : `${layer}.cluster`,
          { count },
        ),
        content: <ClusterBubble count={count} isLowerBound={isLowerBound} />,
      }),
    );
  }, [layer, counts, viewport, t]);
}
