import { StyleSheet, View } from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  shadow,
  sizes,
  spacing,
  useTheme,
} from '../libs/theme';
import { AppText } from './AppText';
import type { SegmentsProps } from './SegmentedTabs';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SegmentsProps<Value> {
  isFloating?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  isFloating = false,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const backgroundColor = isFloating ? colors.background : colors.card;

  return (
    <View
      role="tablist"
      style={[
        styles.control,
        { backgroundColor },
        isFloating && [
          styles.floating,
          { borderColor: colors.floatingOutline },
        ],
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.pill,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <AppText
                variant="subheadStrong"
                color={isSelected ? colors.onPrimary : colors.text}
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  // The margin keeps the border from adding to the height.
  floating: { ...shadow.floating, borderWidth: 1, marginVertical: -1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
