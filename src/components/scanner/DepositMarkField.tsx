import { getMaterialDeposit } from '@kapsel/domain/products';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/i18n';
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

  const deposit = material && getMaterialDeposit(material);
  const isExcluded = deposit === 0;

  function getSubtitle() {
    if (isExcluded) {
      return t('form.excludedMaterial');
    }
    if (!field.value) {
      return t('form.noDeposit');
    }
    return deposit
      ? t('form.deposit', { amount: format.money(deposit) })
      : t('form.markHint');
  }

  return (
    <SwitchRow
      title={t('form.hasMark')}
      subtitle={getSubtitle()}
      value={field.value && !isExcluded}
      isDisabled={isExcluded}
      onValueChange={field.onChange}
    />
  );
}
