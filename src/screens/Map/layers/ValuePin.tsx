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
  outline?: keyof Palette;
  icon?: IconName;
}

const APPEARANCES: Record<ValuePinVariant, Appearance> = {
  open: { fill: 'background', label: 'text' },
  selected: { fill: 'primary', label: 'onPrimary' },
  posted: { fill: 'background', label: 'accentText', icon: 'person' },
  reserved: {
    fill: 'accentTint',
    label: 'accentText',
    outline: 'accent',
    icon: 'bag-check',
  },
};

interface ValuePinProps {
  text: string;
  variant: ValuePinVariant;
  /** Adds a tip below the pill, for a marker anchored at its bottom. */
  hasPointer: boolean;
}

export function ValuePin({ text, variant, hasPointer }: ValuePinProps) {
  const { colors, colorScheme } = useTheme();
  const { fill, label, outline = fill, icon } = APPEARANCES[variant];
  const isSelected = variant === 'selected';
  // A shadow does not separate a dark pin from the dark map.
  const isDarkPin = colorScheme === 'dark' && fill === 'background';
  const borderColor = isDarkPin ? colors.textMuted : colors[outline];

  return (
    <View style={[styles.target, hasPointer && styles.pointerTarget]}>
      <View
        style={[
          styles.pill,
          isSelected && styles.selected,
          {
            backgroundColor: colors[fill],
            borderColor,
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
      {hasPointer && (
        <View style={[styles.pointer, { backgroundColor: borderColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android clips a marker to its bounds, so the padding holds the shadow.
  target: { padding: 10 },
  pointerTarget: { alignItems: 'center', paddingBottom: 0 },
  pointer: {
    width: 4,
    height: 12,
    marginTop: -1,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
  },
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
