import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import {
  type Palette,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../../../libs/theme';

export type ValuePinVariant = 'open' | 'selected' | 'posted' | 'reserved';

interface Appearance {
  fill: keyof Palette;
  label: keyof Palette;
  icon?: IconName;
}

const APPEARANCES: Record<ValuePinVariant, Appearance> = {
  open: { fill: 'background', label: 'text' },
  selected: { fill: 'primary', label: 'onPrimary' },
  posted: { fill: 'background', label: 'accentText', icon: 'person' },
  reserved: { fill: 'action', label: 'onAction', icon: 'bag-check' },
};

interface ValuePinProps {
  text: string;
  variant: ValuePinVariant;
}

export function ValuePin({ text, variant }: ValuePinProps) {
  const { colors, colorScheme } = useTheme();
  const { fill, label, icon } = APPEARANCES[variant];
  const isSelected = variant === 'selected';
  // A shadow does not separate a dark pin from the dark map.
  const hasOutline = colorScheme === 'dark' && fill === 'background';

  return (
    <View style={styles.target}>
      <View
        style={[
          styles.pill,
          isSelected && styles.selected,
          {
            backgroundColor: colors[fill],
            borderColor: hasOutline ? colors.textMuted : colors[fill],
          },
        ]}
      >
        {icon && <Icon name={icon} size={14} color={colors[label]} />}
        <AppText
          variant={isSelected ? 'bodyStrong' : 'subheadStrong'}
          color={colors[label]}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android clips a marker to its bounds, so the padding holds the shadow.
  target: { padding: 10 },
  pill: {
    ...shadow.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  selected: { paddingHorizontal: spacing.md, paddingVertical: 7 },
});
