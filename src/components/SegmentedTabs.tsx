import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing, useTheme } from '../libs/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Keeps the words of three or four tabs whole on the smallest phone. */
const MAX_MANY_TABS_FONT_SCALE = 1.2;

export interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const { colors } = useTheme();
  const hasManyTabs = options.length > 2;

  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.border }]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              !hasManyTabs && styles.equalTab,
              !option.label.includes(' ') && styles.singleWordTab,
            ]}
          >
            <AppText
              variant={isSelected ? 'subheadStrong' : 'subhead'}
              tone={isSelected ? 'default' : 'muted'}
              align="center"
              maxFontSizeMultiplier={
                hasManyTabs ? MAX_MANY_TABS_FONT_SCALE : MAX_BAR_FONT_SCALE
              }
            >
              {option.label}
            </AppText>
            {isSelected && (
              <View
                style={[styles.indicator, { backgroundColor: colors.accent }]}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  equalTab: { flexBasis: 0 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 46,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  // A narrower tab would break the word.
  singleWordTab: { flexShrink: 0 },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 3 },
});
