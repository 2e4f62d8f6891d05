import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  shadow,
  sizes,
  spacing,
  useTheme,
} from '../libs/theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  /** With a value the chip is a checkbox, without one a button. */
  isSelected?: boolean;
  isFloating?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isFloating = false,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const labelColor = isSelected ? colors.onPrimary : colors.text;
  const backgroundColor = isSelected ? colors.primary : colors.background;
  const outlineColor = isFloating
    ? colors.floatingOutline
    : colors.borderStrong;
  const borderColor = isSelected ? backgroundColor : outlineColor;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { backgroundColor, borderColor },
        isFloating && shadow.floating,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant="subheadStrong"
        color={labelColor}
        maxFontSizeMultiplier={isFloating ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: sizes.button / 2,
  },
  label: { flexShrink: 1 },
});
