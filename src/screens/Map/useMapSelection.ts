import { useCallback, useState } from 'react';
import type { MapLayer } from '../../store/map/map.slice';

interface Selection {
  layer: MapLayer;
  pinId: string | null;
  clusterPinIds: string[];
}

/** The pin or the cluster whose sheet is open. A change of layer closes it. */
export function useMapSelection(layer: MapLayer) {
  const emptySelection = { layer, pinId: null, clusterPinIds: [] };
  const [selection, setSelection] = useState<Selection>(emptySelection);
  if (selection.layer !== layer) {
    setSelection(emptySelection);
  }

  const selectPin = useCallback(
    (pinId: string | null) => setSelection({ layer, pinId, clusterPinIds: [] }),
    [layer],
  );
  const clear = useCallback(() => selectPin(null), [selectPin]);

  return {
    pinId: selection.pinId,
    clusterPinIds: selection.clusterPinIds,
    selectPin,
    selectCluster: (clusterPinIds: string[]) =>
      setSelection({ layer, pinId: null, clusterPinIds }),
    clear,
  };
}

export type MapSelection = ReturnType<typeof useMapSelection>;
