import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { MapMarker } from '../../../device/map/map.types';

/** Returns the previous array while its items are the same. */
function useStableArray<Item>(items: readonly Item[]): readonly Item[] {
  const [stableItems, setStableItems] = useState(items);
  if (shallowEqual(stableItems, items)) {
    return stableItems;
  }
  setStableItems(items);
  return items;
}

/**
 * A marker is rebuilt only when its pin, its variant or `buildMarker` changes,
 * so that the map redraws no other marker and keeps its cluster index.
 */
export function useMarkers<Pin extends object, Variant extends string>(
  pins: readonly Pin[],
  getVariant: (pin: Pin) => Variant,
  buildMarker: (pin: Pin, variant: Variant) => MapMarker,
): readonly MapMarker[] {
  const getMarker = useMemo(() => {
    const cache = new WeakMap<Pin, { variant: Variant; marker: MapMarker }>();
    return (pin: Pin, variant: Variant) => {
      let entry = cache.get(pin);
      if (entry?.variant !== variant) {
        entry = { variant, marker: buildMarker(pin, variant) };
        cache.set(pin, entry);
      }
      return entry.marker;
    };
  }, [buildMarker]);

  return useStableArray(pins.map(pin => getMarker(pin, getVariant(pin))));
}
