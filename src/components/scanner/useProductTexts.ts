import type { ProductInput } from '@kapsel/domain/products';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../libs/i18n';
import { joinTextParts } from '../../libs/utils/text.utils';

export function useProductTexts() {
  const { t } = useTranslation('scanner');
  const format = useFormat();

  return {
    formatContainer: ({ material, volumeMl }: ProductInput) =>
      joinTextParts(t(`materials.${material}`), format.volume(volumeMl)),
    formatDeposit: (deposit: number) =>
      deposit > 0
        ? t('form.deposit', { amount: format.money(deposit) })
        : t('form.noDeposit'),
  };
}
