import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import {
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../libs/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
  /** Affects only the display: `value` and `onChangeText` are unmasked. */
  mask?: Mask;
  icon?: IconName;
  isLabelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  onChangeText,
  error,
  hint,
  characterLimit,
  mask,
  icon,
  isLabelHidden = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.borderStrong;
  const borderColor = error ? colors.error : validBorderColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="subheadStrong">{label}</AppText>}
      <View style={[styles.box, { backgroundColor: colors.card, borderColor }]}>
        {icon && <Icon name={icon} size={20} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          {...inputProps}
          value={mask ? formatWithMask({ text: value, mask }).masked : value}
          onChangeText={text =>
            onChangeText(mask ? formatWithMask({ text, mask }).unmasked : text)
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text },
          ]}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="footnote"
            tone={value.length > characterLimit ? 'error' : 'muted'}
            isTabular
            style={styles.counter}
          >
            {value.length}/{characterLimit}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="footnote" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  input: {
    ...typography.body,
    // A line height shifts the text of a single-line input on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 0,
    paddingVertical: 14,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { maxHeight: 160, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingBottom: spacing.lg },
});
