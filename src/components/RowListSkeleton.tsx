import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../libs/theme';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

const TITLE_WIDTHS = ['55%', '40%', '65%', '45%'] as const;

/** For a list of plain rows, each with a round icon or avatar. */
export function RowListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={36} height={36} borderRadius={radius.pill} />
          <View style={styles.texts}>
            <Skeleton width={width} />
            <Skeleton width="30%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  row: {
    height: 59,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm },
});
