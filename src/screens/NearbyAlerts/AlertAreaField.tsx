import type { Coordinates } from '@kapsel/domain/geo';
import { formatCoordinates } from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LocationCard } from '../../components/location/LocationCard';
import { LocationPickerModal } from '../../components/location/LocationPickerModal';
import { getMetersPerPoint } from '../../components/location/mapScale.utils';
import { useAddressLabel } from '../../components/location/useAddressLabel';
import { BaseMap } from '../../components/map/BaseMap';
import { useTheme } from '../../libs/theme';

const MAP_HEIGHT = 190;
const CIRCLE_RADIUS_POINTS = 80;

interface Area {
  center: Coordinates;
  radiusMeters: number;
}

interface AlertAreaFieldProps extends Area {
  onChange(center: Coordinates): void;
}

/** Zoomed so that the circle is `CIRCLE_RADIUS_POINTS` in radius. */
function AreaMap({ center, radiusMeters }: Area) {
  const { colors } = useTheme();
  const radiusPointsAtZoom0 =
    radiusMeters / getMetersPerPoint({ center, zoom: 0 });
  const zoom = Math.log2(CIRCLE_RADIUS_POINTS / radiusPointsAtZoom0);

  return (
    <View style={styles.map}>
      <BaseMap
        // A new area needs a new `initialCamera`.
        key={`${center.lat},${center.lng},${radiusMeters}`}
        initialCamera={{ center, zoom }}
        isInteractive={false}
        circle={{
          center,
          radiusMeters,
          strokeColor: colors.accent,
          fillColor: colors.mapArea,
        }}
      />
    </View>
  );
}

export function AlertAreaField({
  center,
  radiusMeters,
  onChange,
}: AlertAreaFieldProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { areaLabel } = useAddressLabel(center);
  const area = areaLabel ?? t('area');

  return (
    <View style={styles.field}>
      <LocationCard
        map={<AreaMap center={center} radiusMeters={radiusMeters} />}
        title={area}
        actionLabel={t('common:actions.change')}
        accessibilityLabel={t('changeArea', { area })}
        onPress={() => setIsPickerOpen(true)}
      />
      <AppText variant="footnote" tone="muted">
        {t('privacyHint')}
      </AppText>
      <LocationPickerModal
        isOpen={isPickerOpen}
        title={t('pickerTitle')}
        isAddressEditable={false}
        initialLocation={{
          coordinates: center,
          addressLabel: areaLabel ?? formatCoordinates(center),
        }}
        onConfirm={({ coordinates }) => {
          setIsPickerOpen(false);
          onChange(coordinates);
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  map: { height: MAP_HEIGHT },
});
