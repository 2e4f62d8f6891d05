import { getMaterialDeposit } from '@kapsel/domain/products';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/i18n';
import { Notice } from '../Notice';
import { SwitchRow } from '../SwitchRow';
import type { ProductFormControl } from './useProductForm';

export function DepositMarkField({ control }: { control: ProductFormControl }) {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  const material = useWatch({ control, name: 'material' });
  const { field } = useController({
    control,
    name: 'hasDepositMark',
    rules: { deps: 'volumeMl' },
  });

  if (!material) {
    return null;
  }
  const deposit = getMaterialDeposit(material);
  if (deposit === 0) {
    return <Notice tone="neutral" message={t('form.excludedMaterial')} />;
  }
  return (
    <SwitchRow
      title={t('form.hasMark')}
      subtitle={
        field.value
          ? t('form.deposit', { amount: format.money(deposit) })
          : t('form.noDeposit')
      }
      value={field.value}
      onValueChange={field.onChange}
    />
  );
}
