import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGroup } from '../../../components/SkeletonGroup';
import { radius, spacing } from '../../../libs/theme';

export function DetailSkeleton() {
  return (
    <SkeletonGroup style={styles.blocks}>
      <View style={styles.heading}>
        <Skeleton width={56} height={56} borderRadius={radius.md} />
        <View style={styles.lines}>
          <Skeleton width="40%" height={12} />
          <Skeleton width="80%" height={20} />
        </View>
      </View>
      <Skeleton height={60} borderRadius={radius.md} />
      <Skeleton height={140} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
