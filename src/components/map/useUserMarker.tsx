import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../../device/map/map.types';
import { useAppSelector } from '../../store/hooks';
import { selectPosition } from '../../store/location.slice';
import { UserLocationDot } from './UserLocationDot';

export function useUserMarker(): MapMarker | null {
  const { t } = useTranslation('map');
  const position = useAppSelector(selectPosition);

  return useMemo(
    () =>
      position && {
        id: 'user-position',
        coordinates: position,
        anchor: 'center',
        isBelowPins: true,
        accessibilityLabel: t('location.userDot'),
        content: <UserLocationDot />,
      },
    [position, t],
  );
}
