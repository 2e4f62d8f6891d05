import { StyleSheet, View } from 'react-native';
import {
  radius,
  sizes,
  spacing,
  useTheme,
  useHasLargeText,
} from '../libs/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        const borderColor = isSelected ? colors.text : colors.card;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { backgroundColor: colors.card, borderColor },
            ]}
          >
            {option.icon && !hasLargeText && <Icon name={option.icon} />}
            <View style={styles.texts}>
              <AppText variant={isSelected ? 'bodyStrong' : 'body'}>
                {option.label}
              </AppText>
              {option.description ? (
                <AppText variant="footnote" tone="muted">
                  {option.description}
                </AppText>
              ) : null}
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? colors.text : colors.textMuted}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
