import { StyleSheet } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { radius, sizes, spacing } from '../../libs/theme';
import { DetailLayout } from './DetailLayout';

export function DetailSkeleton() {
  return (
    <DetailLayout
      panelSize="summary"
      map={<Skeleton borderRadius={0} style={styles.map} />}
      footer={<Skeleton height={sizes.button} borderRadius={radius.pill} />}
    >
      <SkeletonGroup style={styles.lines}>
        <Skeleton width="40%" height={40} />
        <Skeleton width="80%" />
        <Skeleton height={60} borderRadius={radius.md} />
        <Skeleton width="60%" />
      </SkeletonGroup>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  map: { height: '100%' },
  lines: { gap: spacing.md },
});
