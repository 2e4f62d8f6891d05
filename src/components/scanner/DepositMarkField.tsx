import { getMaterialDeposit } from '@kapsel/domain/products';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../SwitchRow';
import type { ProductFormControl } from './useProductForm';
import { useProductTexts } from './useProductTexts';

export function DepositMarkField({ control }: { control: ProductFormControl }) {
  const { t } = useTranslation('scanner');
  const { formatDeposit } = useProductTexts();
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
    return deposit ? formatDeposit(deposit) : t('form.markHint');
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
