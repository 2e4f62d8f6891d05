import {
  CONTAINER_CLASSES,
  type ContainerClass,
  type ContainerCounts,
} from '@kapsel/domain/containers';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../libs/theme';
import { ContainerIcon } from './ContainerIcon';

const MAX_ICON_COUNT = 2;

/** The most numerous classes. One class repeats when it is the only one. */
function getDisplayedClasses(counts: ContainerCounts): ContainerClass[] {
  return CONTAINER_CLASSES.filter(key => counts[key] > 0)
    .sort((first, second) => counts[second] - counts[first])
    .flatMap((key, _, presentClasses) =>
      presentClasses.length === 1 && counts[key] > 1 ? [key, key] : [key],
    )
    .slice(0, MAX_ICON_COUNT);
}

interface ContainerThumbnailProps {
  counts: ContainerCounts;
  size?: number;
}

export function ContainerThumbnail({
  counts,
  size = 68,
}: ContainerThumbnailProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.thumbnail,
        { width: size, height: size, backgroundColor: colors.accentTint },
      ]}
    >
      {getDisplayedClasses(counts).map((containerClass, index) => (
        <ContainerIcon
          key={index}
          containerClass={containerClass}
          height={size * 0.68}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.md,
  },
});
