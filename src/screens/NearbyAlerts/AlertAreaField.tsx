import type { Coordinates } from '@kapsel/domain/geo';
import { formatCoordinates } from '@kapsel/domain/geocoding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LocationPickerModal } from '../../components/location/LocationPickerModal';
import { useAddressLabel } from '../../components/location/useAddressLabel';
import { BaseMap } from '../../components/map/BaseMap';
import { Touchable } from '../../components/Touchable';
import { radius, sizes, spacing, useTheme } from '../../libs/theme';

const MAP_HEIGHT = 190;
const CIRCLE_RADIUS_POINTS = 80;
const EQUATOR_METERS_PER_POINT_AT_ZOOM_0 = 156_543;

interface AlertAreaFieldProps {
  center: Coordinates;
  radiusMeters: number;
  onChange(center: Coordinates): void;
}

/** The zoom level at which the circle is `CIRCLE_RADIUS_POINTS` in radius. */
function getAreaZoom({ lat }: Coordinates, radiusMeters: number): number {
  const metersPerPointAtZoom0 =
    EQUATOR_METERS_PER_POINT_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180);
  return Math.log2(
    (metersPerPointAtZoom0 * CIRCLE_RADIUS_POINTS) / radiusMeters,
  );
}

export function AlertAreaField({
  center,
  radiusMeters,
  onChange,
}: AlertAreaFieldProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { areaLabel } = useAddressLabel(center);
  const area = areaLabel ?? t('area');

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={t('changeArea', { area })}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.card, { backgroundColor: colors.card }]}
      >
        <View aria-hidden style={styles.map}>
          <BaseMap
            // A new area needs a new `initialCamera`.
            key={`${center.lat},${center.lng},${radiusMeters}`}
            initialCamera={{ center, zoom: getAreaZoom(center, radiusMeters) }}
            isInteractive={false}
            circle={{
              center,
              radiusMeters,
              strokeColor: colors.accent,
              fillColor: colors.mapArea,
            }}
          />
        </View>
        <View style={styles.row}>
          <AppText variant="subheadStrong" style={styles.label}>
            {area}
          </AppText>
          <AppText variant="subheadStrong" tone="accent">
            {t('common:actions.change')}
          </AppText>
        </View>
      </Touchable>
      <AppText variant="footnote" tone="muted">
        {t('privacyHint')}
      </AppText>
      <LocationPickerModal
        isOpen={isPickerOpen}
        title={t('pickerTitle')}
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
  card: { borderRadius: radius.md, overflow: 'hidden' },
  map: { height: MAP_HEIGHT, pointerEvents: 'none' },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
