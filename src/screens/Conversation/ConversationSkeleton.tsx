import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { radius, spacing } from '../../libs/theme';

const BUBBLE_WIDTHS = [180, 140, 220, 110];

export function ConversationSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible aria-label={t('loading')} aria-busy style={styles.list}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={38}
          borderRadius={radius.lg}
          style={index % 2 === 1 && styles.own}
        />
      ))}
    </View>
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
