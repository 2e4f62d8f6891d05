import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { MapMarker } from '../../../device/map/map.types';
import { useLanguage } from '../../../libs/i18n';

interface MarkerCache<Pin extends object> {
  entries: WeakMap<Pin, { key: string; marker: MapMarker }>;
  markers: readonly MapMarker[];
}

/**
 * A marker is rebuilt only when its pin, its variant or the language changes,
 * and the array only when a marker does. The map then redraws no other marker
 * and keeps its cluster index.
 */
export function useMarkers<Pin extends object, Variant extends string>(
  pins: readonly Pin[],
  getVariant: (pin: Pin) => Variant,
  buildMarker: (pin: Pin, variant: Variant) => MapMarker,
): readonly MapMarker[] {
  const language = useLanguage();
  const [cache] = useState<MarkerCache<Pin>>(() => ({
    entries: new WeakMap(),
    markers: [],
  }));

  const markers = pins.map(pin => {
    const variant = getVariant(pin);
    const key = `${language}:${variant}`;
    let entry = cache.entries.get(pin);
    if (entry?.key !== key) {
      entry = { key, marker: buildMarker(pin, variant) };
      cache.entries.set(pin, entry);
    }
    return entry.marker;
  });
  if (!shallowEqual(cache.markers, markers)) {
    cache.markers = markers;
  }
  return cache.markers;
}
