import { barcodeSchema } from '@kapsel/domain/products';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useValidationMessage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { Button } from '../Button';
import { TextField } from '../TextField';

export interface ManualEntryFormProps {
  text: string;
  onChangeText(text: string): void;
  /** Receives the registry key of `text`. */
  onSubmit(barcode: string): void;
  /** True where the form is the only thing to do. */
  isPrimary?: boolean;
}

export function ManualEntryForm({
  text,
  onChangeText,
  onSubmit,
  isPrimary = false,
}: ManualEntryFormProps) {
  const { t } = useTranslation('scanner');
  const getValidationMessage = useValidationMessage();
  const [errorKey, setErrorKey] = useState<string>();

  function changeText(nextText: string) {
    setErrorKey(undefined);
    onChangeText(nextText);
  }

  function submitText() {
    const result = barcodeSchema.safeParse(text);
    setErrorKey(result.error?.issues[0]?.message);
    if (result.success) {
      Keyboard.dismiss();
      onSubmit(result.data);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('manual.label')}
        placeholder={t('manual.placeholder')}
        icon="barcode-outline"
        value={text}
        error={getValidationMessage(errorKey)}
        keyboardType="number-pad"
        // iOS adds a submit bar to the number pad, which has no return key.
        returnKeyType="done"
        autoFocus={isPrimary}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button
        label={t('manual.submit')}
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={submitText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
