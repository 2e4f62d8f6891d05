import { zodResolver } from '@hookform/resolvers/zod';
import { getDepositValue } from '@kapsel/domain/containers';
import {
  correctPackageCountsContract,
  type PackageListing,
} from '@kapsel/domain/packages';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CountsEditor } from '../../components/CountsEditor';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/SubmitButton';
import { useToast } from '../../components/ToastContext';
import { useFormat, useValidationMessage } from '../../libs/i18n';
import { useCorrectPackageCountsMutation } from '../../store/packages.api';

/** The form state is held outside the sheet, so closing the sheet loses no input. */
export function CorrectCountsRow({ listing }: { listing: PackageListing }) {
  const { t } = useTranslation(['packages', 'common']);
  const format = useFormat();
  const showToast = useToast();
  const getValidationMessage = useValidationMessage();
  const [isOpen, setIsOpen] = useState(false);
  const [correctCounts, { isLoading, error }] =
    useCorrectPackageCountsMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(correctPackageCountsContract.request),
    values: { packageId: listing.id, counts: listing.counts },
  });
  const { field, fieldState } = useController({ control, name: 'counts' });

  const saveCounts = handleSubmit(async request => {
    const { data } = await correctCounts(request);
    if (data) {
      setIsOpen(false);
      showToast(t('toasts.countsCorrected'));
    }
  });

  return (
    <>
      <ListRow
        icon="calculator-outline"
        title={t('actions.correctCounts')}
        hasDivider={false}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('actions.correctCounts')}
        onClose={() => setIsOpen(false)}
      >
        <CountsEditor
          counts={field.value}
          onChange={field.onChange}
          error={getValidationMessage(fieldState.error?.message)}
        />
        <ListRow
          title={t('common:depositValue')}
          value={format.money(getDepositValue(field.value))}
          hasDivider={false}
        />
        <SubmitButton
          label={t('common:actions.save')}
          error={error}
          isLoading={isLoading}
          onPress={saveCounts}
        />
      </Sheet>
    </>
  );
}
