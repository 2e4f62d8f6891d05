import { MATERIALS } from '@kapsel/domain/products';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useValidationMessage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { FormTextField } from '../FormTextField';
import { OptionList } from '../OptionList';
import { DepositMarkField } from './DepositMarkField';
import type { ProductFormControl } from './useProductForm';

export function ProductFields({ control }: { control: ProductFormControl }) {
  const { t } = useTranslation('scanner');
  const getValidationMessage = useValidationMessage();
  const material = useController({
    control,
    name: 'material',
    rules: { deps: 'volumeMl' },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
      />
      {/* The required volume comes last, so that nobody submits without seeing these. */}
      <View style={styles.field}>
        <AppText variant="subheadStrong">{t('form.material')}</AppText>
        <OptionList
          label={t('form.material')}
          value={material.field.value}
          onChange={material.field.onChange}
          options={MATERIALS.map(value => ({
            value,
            label: t(`materials.${value}`),
          }))}
        />
        <FieldError
          message={getValidationMessage(material.fieldState.error?.message)}
        />
      </View>
      <DepositMarkField control={control} />
      <FormTextField
        control={control}
        name="volumeMl"
        label={t('form.volume')}
        placeholder={t('form.volumePlaceholder')}
        keyboardType="number-pad"
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
