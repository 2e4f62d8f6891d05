import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../../libs/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface SearchBarButtonProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchBarButton({
  label,
  onPress,
  style,
}: SearchBarButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.borderStrong,
        },
        style,
      ]}
    >
      <Icon name="search-outline" size={20} />
      <AppText
        variant="subhead"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadow.floating,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.pill,
  },
  label: { flex: 1 },
});
