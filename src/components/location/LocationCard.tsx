import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface LocationCardProps {
  map: ReactNode;
  title: string;
  actionLabel: string;
  accessibilityLabel: string;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A static map above the name of its location, pressable as a whole. */
export function LocationCard({
  map,
  title,
  actionLabel,
  accessibilityLabel,
  isInvalid = false,
  onPress,
}: LocationCardProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: colors.card },
        isInvalid && [styles.invalidCard, { borderColor: colors.error }],
      ]}
    >
      <View aria-hidden style={styles.map}>
        {map}
      </View>
      <View style={styles.row}>
        <AppText variant="subheadStrong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="subheadStrong" tone="accent">
          {actionLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, overflow: 'hidden' },
  invalidCard: { borderWidth: 1 },
  map: { pointerEvents: 'none' },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, minWidth: '65%' },
});
