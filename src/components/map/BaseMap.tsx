import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { MapViewProps, MapViewport } from '../../device/map/map.types';
import { spacing, useTheme } from '../../libs/theme';
import { MapCaption } from './MapCaption';
import { NoStreetsNotice } from './NoStreetsNotice';
import { isOutsideStreetCoverage } from './streetCoverage';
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
  onViewportChange,
  ...mapProps
}: BaseMapProps) {
  const { MapView } = useDevice();
  const { t } = useTranslation('baseMap');
  const { colors, colorScheme } = useTheme();
  const { state, retry } = useTileInstallation();
  const [areStreetsMissing, setAreStreetsMissing] = useState(() =>
    isOutsideStreetCoverage(mapProps.initialCamera),
  );

  function handleViewportChange(viewport: MapViewport) {
    setAreStreetsMissing(isOutsideStreetCoverage(viewport));
    onViewportChange?.(viewport);
  }

  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.mapLand },
        style ?? styles.fill,
      ]}
    >
      {state.status === 'installed' ? (
        <>
          <MapView
            {...mapProps}
            colorScheme={colorScheme}
            onViewportChange={handleViewportChange}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.captions, { bottom: attributionInset }]}>
            {areStreetsMissing && <NoStreetsNotice />}
            <MapCaption text={t('attribution')} />
          </View>
        </>
      ) : (
        // A static map lies inside a button, under a pin.
        mapProps.isInteractive && (
          <View style={[styles.status, { bottom: attributionInset }]}>
            <TileInstallationStatus state={state} onRetry={retry} />
          </View>
        )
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
  captions: {
    position: 'absolute',
    left: 0,
    padding: spacing.xs,
    gap: spacing.xxs,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
