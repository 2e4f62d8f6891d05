import { StyleSheet } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { radius, spacing } from '../../libs/theme';

export function MachineSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="55%" height={26} />
      <Skeleton width="75%" />
      <Skeleton height={74} borderRadius={radius.md} />
      <Skeleton width="40%" />
      <Skeleton height={76} borderRadius={radius.md} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.lg },
});
