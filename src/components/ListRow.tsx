import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme, useHasLargeText } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  hasDivider?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  hasDivider = true,
  accessibilityLabel,
}: ListRowProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const titleColor = isDestructive ? colors.error : colors.text;
  const rowStyle = [
    styles.row,
    hasLargeText && styles.wrappingRow,
    hasDivider && [styles.divider, { borderBottomColor: colors.border }],
  ];
  const valueText = value ? (
    <AppText
      variant="subhead"
      tone="muted"
      style={!hasLargeText && styles.value}
    >
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && <Icon name={icon} color={titleColor} />}
      <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
        <AppText color={titleColor}>{title}</AppText>
        {subtitle ? (
          <AppText variant="footnote" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
      {!trailing && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 55,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  divider: { borderBottomWidth: 1 },
  texts: { flex: 1, gap: spacing.xxs },
  // A wide trailing control moves below the texts.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wideTexts: { minWidth: '55%' },
  value: { maxWidth: '52%', textAlign: 'right' },
});
