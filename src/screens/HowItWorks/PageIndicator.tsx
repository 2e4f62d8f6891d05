import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../../libs/theme';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({ pageIndex, pageCount }: PageIndicatorProps) {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('howItWorks.progress', {
        number: pageIndex + 1,
        total: pageCount,
      })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? [styles.currentDot, { backgroundColor: colors.accent }]
              : { backgroundColor: colors.borderStrong },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  currentDot: { width: 24 },
});
