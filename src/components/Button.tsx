import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes, spacing, useTheme, type Palette } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'accent' | 'destructive' | 'danger';

interface VariantColors {
  label: keyof Palette;
  fill?: keyof Palette;
  outline?: keyof Palette;
}

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  secondary: { label: 'text', outline: 'borderStrong' },
  text: { label: 'text' },
  accent: { label: 'accentText' },
  destructive: { label: 'error' },
  danger: { label: 'onPrimary', fill: 'error' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { label: labelColorName, fill, outline } = VARIANT_COLORS[variant];
  const labelColor = colors[labelColorName];
  const isSmall = size === 'small' || !(fill || outline);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      isBusy={isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        isSmall && styles.small,
        fill && { backgroundColor: colors[fill] },
        outline && [styles.outlined, { borderColor: colors[outline] }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={labelColor} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={labelColor} />}
      <AppText
        variant={isSmall ? 'subheadStrong' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    // A pill's radius would grow with a wrapped label and cut into it.
    borderRadius: sizes.button / 2,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
