import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  radius,
  sizes,
  typography,
  useTheme,
} from '../libs/theme';
import { IconButton } from './IconButton';

const INPUT_WIDTH = 54;

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max,
}: StepperProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  // The field may be empty during typing, while `value` is `min`.
  const [isCleared, setIsCleared] = useState(false);
  const width = INPUT_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE);

  function changeValue(nextValue: number) {
    setIsCleared(false);
    onChange(Math.min(Math.max(nextValue, min), max));
  }

  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    changeValue(Number(digits));
    setIsCleared(digits === '');
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="filled"
        label={t('stepper.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <TextInput
        aria-label={label}
        value={isCleared ? '' : String(value)}
        onChangeText={changeText}
        onBlur={() => setIsCleared(false)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        selectionColor={colors.accent}
        style={[styles.input, { width, color: colors.text }]}
      />
      <IconButton
        icon="add"
        variant="filled"
        label={t('stepper.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: {
    ...typography.heading,
    lineHeight: undefined,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 0,
    borderRadius: radius.sm,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
