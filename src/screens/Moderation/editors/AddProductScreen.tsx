import {
  barcodeSchema,
  getEmptyProductForm,
  hasValidCheckDigit,
} from '@kapsel/domain/products';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { ProductFields } from '../../../components/scanner/ProductFields';
import { useProductForm } from '../../../components/scanner/useProductForm';
import { useSaveProductMutation } from '../../../store/moderation.api';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { EditorScreen } from '../shared/EditorScreen';

function getInitialValues(searchText: string) {
  return barcodeSchema.safeParse(searchText).success
    ? getEmptyProductForm(searchText)
    : { ...getEmptyProductForm(''), name: searchText };
}

export function AddProductScreen({
  route,
}: ModerationScreenProps<'AddProduct'>) {
  const { t } = useTranslation([
    'moderation',
    'scanner',
    'validation',
    'common',
  ]);
  const form = useProductForm(getInitialValues(route.params.searchText));
  const { control, formState } = form;
  const [saveProduct, saving] = useSaveProductMutation();
  const typedBarcode = useWatch({ control, name: 'barcode' });
  const barcode = barcodeSchema.safeParse(typedBarcode).data;
  const isTyping =
    formState.dirtyFields.barcode && !formState.touchedFields.barcode;

  return (
    <EditorScreen
      title={t('registry.add')}
      isDirty={formState.isDirty}
      save={{
        label: t('common:actions.save'),
        successMessage: t('suggestion.approved'),
        state: saving,
        run: form.handleSubmit(product =>
          saveProduct({ product, isNew: true }),
        ),
      }}
    >
      <FormTextField
        control={control}
        name="barcode"
        label={t('scanner:manual.label')}
        placeholder={t('scanner:manual.placeholder')}
        keyboardType="number-pad"
      />
      {/* A warning and not an error, because a label can be misprinted. */}
      {barcode && !isTyping && !hasValidCheckDigit(barcode) ? (
        <Notice tone="warning" message={t('validation:invalid_check_digit')} />
      ) : null}
      <ProductFields control={control} />
    </EditorScreen>
  );
}
