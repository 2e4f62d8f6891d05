import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { MapViewProps } from '../../device/map/map.types';
import { spacing, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';
import { TileInstallationStatus } from './TileInstallationStatus';
import { useTileInstallation } from './useTileInstallation';

export interface BaseMapProps extends Omit<MapViewProps, 'colorScheme'> {
  /** The height, in points, of whatever covers the bottom of the map. */
  attributionInset?: number;
}

/** The themed offline map. `ref` is set once the tile pack is installed. */
export function BaseMap({
  attributionInset = 0,
  style,
  ...mapProps
}: BaseMapProps) {
  const { MapView } = useDevice();
  const { t } = useTranslation('baseMap');
  const { colors, colorScheme } = useTheme();
  const { state, retry } = useTileInstallation();
  const backgroundColor = colors.mapLand;

  return (
    <View style={[styles.container, { backgroundColor }, style ?? styles.fill]}>
      {state.status === 'installed' ? (
        <MapView
          {...mapProps}
          colorScheme={colorScheme}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[styles.status, { bottom: attributionInset }]}>
          <TileInstallationStatus state={state} onRetry={retry} />
        </View>
      )}
      {state.status === 'installed' && (
        <View
          style={[
            styles.attribution,
            { backgroundColor, bottom: attributionInset + spacing.xs },
          ]}
        >
          <AppText
            variant="caption"
            color={colors.mapLabel}
            allowFontScaling={false}
            style={styles.attributionText}
          >
            {t('attribution')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { flex: 1 },
  status: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  attribution: {
    position: 'absolute',
    left: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    pointerEvents: 'none',
  },
  attributionText: {
    fontSize: 10,
    lineHeight: 14,
    fontWeight: '400',
    letterSpacing: 0,
  },
});
