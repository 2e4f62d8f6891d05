import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../libs/theme';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <Skeleton width={68} height={68} borderRadius={radius.md} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={20} />
            <Skeleton width="80%" height={14} />
            <Skeleton width="60%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
