import { StyleSheet } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { radius, spacing } from '../../libs/theme';

const BUBBLE_WIDTHS = [180, 140, 220, 110];

export function ConversationSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={38}
          borderRadius={radius.lg}
          style={index % 2 === 1 && styles.own}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
  },
  own: { alignSelf: 'flex-end' },
});
