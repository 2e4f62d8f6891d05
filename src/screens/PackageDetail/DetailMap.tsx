import type { Coordinates } from '@kapsel/domain/geo';
import { FUZZ_RADIUS_METERS } from '@kapsel/domain/packages';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BaseMap } from '../../components/map/BaseMap';
import { LocationPin } from '../../components/map/LocationPin';
import { UserLocationDot } from '../../components/map/UserLocationDot';
import {
  NEIGHBORHOOD_ZOOM,
  STREET_ZOOM,
} from '../../components/map/zoomLevels';
import type { MapMarker } from '../../device/map/map.types';
import { radius, useTheme } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { selectPosition } from '../../store/location.slice';

const AREA_FILL_ALPHA_HEX = '33';

interface DetailMapProps extends Coordinates {
  /** False draws the area around the fuzzed point instead of a pin. */
  isExact: boolean;
}

export function DetailMap({ lat, lng, isExact }: DetailMapProps) {
  const { t } = useTranslation('packages');
  const { colors } = useTheme();
  const position = useAppSelector(selectPosition);
  const center = { lat, lng };

  const markers = useMemo(() => {
    const userMarker: MapMarker | null = position && {
      id: 'user',
      coordinates: position,
      content: <UserLocationDot />,
      accessibilityLabel: t('detail.yourPosition'),
      anchor: 'center',
    };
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
  }, [position, lat, lng, isExact, t]);

  const area = {
    center,
    radiusMeters: FUZZ_RADIUS_METERS,
    strokeColor: colors.accent,
    fillColor: colors.accent + AREA_FILL_ALPHA_HEX,
  };

  return (
    <BaseMap
      // A new point needs a new `initialCamera`.
      key={`${lat},${lng}`}
      initialCamera={{
        center,
        zoom: isExact ? STREET_ZOOM : NEIGHBORHOOD_ZOOM,
      }}
      isInteractive
      markers={markers}
      circle={isExact ? undefined : area}
      attributionInset={radius.lg}
    />
  );
}
