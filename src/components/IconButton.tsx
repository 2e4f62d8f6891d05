import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadow, sizes, spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. Include `badgeCount` in it where there is one. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'floating';
  badgeCount?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isSelected,
  isDisabled,
  color,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: colors.card },
        variant === 'floating' && [
          styles.floating,
          {
            backgroundColor: colors.background,
            borderColor: colors.floatingOutline,
          },
        ],
        isSelected && { backgroundColor: colors.primary },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 24 : 22}
        color={isSelected ? colors.onPrimary : color}
      />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.action }]}>
          <AppText
            variant="caption"
            color={colors.onAction}
            maxFontSizeMultiplier={1.2}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { ...shadow.floating, borderWidth: 1 },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
