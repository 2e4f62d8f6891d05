import type { Coordinates } from '@kapsel/domain/geo';
import { FUZZ_RADIUS_METERS } from '@kapsel/domain/packages';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BaseMap } from '../../components/map/BaseMap';
import { LocationPin } from '../../components/map/LocationPin';
import {
  getLegibleCamera,
  getPinCamera,
} from '../../components/map/streetCoverage';
import { useUserMarker } from '../../components/map/useUserMarker';
import type { MapMarker } from '../../device/map/map.types';
import { radius, useTheme } from '../../libs/theme';

interface DetailMapProps extends Coordinates {
  /** False draws the area around the fuzzed point instead of a pin. */
  isExact: boolean;
}

export function DetailMap({ lat, lng, isExact }: DetailMapProps) {
  const { t } = useTranslation('packages');
  const { colors } = useTheme();
  const userMarker = useUserMarker();
  const center = { lat, lng };

  const markers = useMemo(() => {
    const pinMarker: MapMarker = {
      id: 'exact-pin',
      coordinates: { lat, lng },
      content: <LocationPin />,
      accessibilityLabel: t('detail.exactPin'),
      anchor: 'bottom',
    };
    return [
      ...(userMarker ? [userMarker] : []),
      ...(isExact ? [pinMarker] : []),
    ];
  }, [userMarker, lat, lng, isExact, t]);

  const area = {
    center,
    radiusMeters: FUZZ_RADIUS_METERS,
    strokeColor: colors.accent,
    fillColor: colors.mapArea,
  };

  return (
    <BaseMap
      // A new point needs a new `initialCamera`.
      key={`${lat},${lng}`}
      initialCamera={isExact ? getLegibleCamera(center) : getPinCamera(center)}
      isInteractive
      markers={markers}
      circle={isExact ? undefined : area}
      attributionInset={radius.lg}
    />
  );
}
