import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountsEditor } from '../../components/CountsEditor';
import { CountsTitle } from '../../components/scanner/CountsTitle';
import { useValidationMessage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { DraftControl } from './packageDraft';

export function CountsField({ control }: { control: DraftControl }) {
  const { t } = useTranslation('post');
  const getValidationMessage = useValidationMessage();
  const { field, fieldState } = useController({ control, name: 'counts' });

  return (
    <View style={styles.field}>
      <CountsTitle
        title={t('countsTitle')}
        counts={field.value}
        onChange={field.onChange}
      />
      <CountsEditor
        counts={field.value}
        onChange={field.onChange}
        error={getValidationMessage(fieldState.error?.message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
