import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { useLayerFilters } from '../../../components/filters/useLayerFilters';
import { isOutsideStreetCoverage } from '../../../components/map/streetCoverage';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../../../libs/theme';
import type { MapLayer } from '../../../store/map/map.slice';
import type { LayerView } from '../layers/layer.types';
import type { MapCameraControls } from '../useMapCamera';

interface MapStatusProps {
  layer: MapLayer;
  view: LayerView;
  camera: MapCameraControls;
  hasRoomForHint: boolean;
}

function StatusPill({ text, isBusy }: { text: string; isBusy?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      pointerEvents="none"
      style={[styles.pill, { backgroundColor: colors.background }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      <AppText
        variant="footnoteStrong"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

/** Says why the map may be showing less than there is. */
export function MapStatus({
  layer,
  view,
  camera,
  hasRoomForHint,
}: MapStatusProps) {
  const { t } = useTranslation('map');
  const isOnline = useIsOnline();
  const { filterCount } = useLayerFilters(layer);
  const { query, mode, areaContent } = view;

  if (!isOnline) {
    return (
      <OfflineBanner
        isFloating
        message={t(
          areaContent === 'empty' ? 'offline.empty' : 'offline.cached',
        )}
      />
    );
  }
  if (query.failure) {
    return (
      <Chip
        isFloating
        icon="refresh"
        label={t('loadFailed')}
        onPress={query.retry}
        style={styles.centered}
      />
    );
  }
  if (query.isLoading && areaContent === 'empty') {
    return <StatusPill isBusy text={t(`${layer}.loading`)} />;
  }
  if (mode === 'counts' && filterCount > 0) {
    return <StatusPill text={t('filters.zoomIn')} />;
  }
  if (query.isTruncated) {
    return <StatusPill text={t('truncated')} />;
  }
  if (
    hasRoomForHint &&
    camera.viewport &&
    isOutsideStreetCoverage(camera.viewport)
  ) {
    return (
      <Chip
        isFloating
        icon="expand-outline"
        label={t('showTowns')}
        onPress={camera.zoomOutToTowns}
        style={styles.centered}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  centered: { alignSelf: 'center' },
  pill: {
    ...shadow.floating,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  text: { flexShrink: 1 },
});
