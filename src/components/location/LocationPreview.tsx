import type { Coordinates } from '@kapsel/domain/geo';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../libs/theme';
import { Icon } from '../Icon';
import { BaseMap } from '../map/BaseMap';
import { getLegibleCamera } from '../map/streetCoverage';
import { Skeleton } from '../Skeleton';
import { CenterPin } from './CenterPin';

interface LocationPreviewProps {
  coordinates: Coordinates | null;
  isLocating: boolean;
}

/** The picture at the top of a `LocationField`. */
export function LocationPreview({
  coordinates,
  isLocating,
}: LocationPreviewProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.preview, { backgroundColor: colors.mapLand }]}>
      {coordinates && (
        <>
          <BaseMap
            key={`${coordinates.lat},${coordinates.lng}`}
            initialCamera={getLegibleCamera(coordinates)}
            isInteractive={false}
          />
          <CenterPin />
        </>
      )}
      {isLocating && <Skeleton height="100%" borderRadius={0} />}
      {!coordinates && !isLocating && (
        <View style={styles.placeholder}>
          <Icon name="map-outline" size={36} color={colors.textMuted} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 104 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
