import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@kapsel/domain/auth';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { radius, spacing, typography, useTheme } from '../../libs/theme';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';

interface CodeInputProps {
  value: string;
  error?: string;
  onChange(code: string): void;
}

export function CodeInput({ value, error, onChange }: CodeInputProps) {
  const { t } = useTranslation('auth');
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);

  // OtpInput is uncontrolled, and on its own it refuses a pasted `012 345`.
  useEffect(() => inputRef.current?.setValue(value), [value]);

  return (
    <View style={styles.field}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        focusColor={error ? colors.error : colors.text}
        hideStick
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        textInputProps={{
          'aria-label': t('code.label'),
          keyboardAppearance: colorScheme,
          maxLength: undefined,
          onChangeText: text => onChange(normalizeSignInCode(text)),
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: {
            ...styles.cell,
            backgroundColor: colors.card,
            borderColor: error ? colors.error : colors.borderStrong,
          },
          pinCodeTextStyle: { ...typography.title, color: colors.text },
        }}
      />
      <FieldError message={error} />
      <AppText variant="footnote" tone="muted">
        {t('code.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { gap: spacing.sm },
  cell: { flex: 1, width: 'auto', height: 56, borderRadius: radius.md },
});
