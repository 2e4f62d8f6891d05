import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { memo, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/device/map/map.types';

interface PreviewMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  zIndexOffset: number;
  onPress?(markerId: string): void;
}

export const PreviewMarker = memo(function PreviewMarkerView({
  map,
  marker: { id, coordinates, content, accessibilityLabel, anchor },
  zIndexOffset,
  onPress,
}: PreviewMarkerProps) {
  const [container] = useState(() => document.createElement('div'));
  const handlePress = useEffectEvent(() => onPress?.(id));
  const isPressable = onPress !== undefined;
  const { lat, lng } = coordinates;

  useEffect(() => {
    const icon = divIcon({
      html: container,
      className: '',
      iconSize: undefined,
    });
    const leafletMarker = marker([lat, lng], {
      icon,
      zIndexOffset,
      keyboard: isPressable,
    })
      .on('click', () => handlePress())
      .addTo(map);
    const element = leafletMarker.getElement();
    element?.setAttribute('role', isPressable ? 'button' : 'img');
    element?.setAttribute('aria-label', accessibilityLabel);
    element?.style.setProperty('width', 'max-content');
    element?.style.setProperty(
      'translate',
      anchor === 'bottom' ? '-50% -100%' : '-50% -50%',
    );
    return () => {
      leafletMarker.remove();
    };
  }, [
    map,
    container,
    lat,
    lng,
    anchor,
    accessibilityLabel,
    zIndexOffset,
    isPressable,
  ]);

  return createPortal(content, container);
});
