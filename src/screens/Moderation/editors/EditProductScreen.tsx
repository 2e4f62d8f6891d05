import { toProductForm } from '@kapsel/domain/products';
import { useTranslation } from 'react-i18next';
import { ProductFields } from '../../../components/scanner/ProductFields';
import { ProductFormHeading } from '../../../components/scanner/ProductFormHeading';
import { useProductForm } from '../../../components/scanner/useProductForm';
import {
  useDeleteProductMutation,
  useSaveProductMutation,
} from '../../../store/moderation.api';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { EditorScreen } from '../shared/EditorScreen';

export function EditProductScreen({
  route,
}: ModerationScreenProps<'EditProduct'>) {
  const { barcode, verified } = route.params.product;
  const { t } = useTranslation(['moderation', 'common']);
  const form = useProductForm(toProductForm(route.params.product));
  const [saveProduct, saving] = useSaveProductMutation();
  const [deleteProduct, deletion] = useDeleteProductMutation();

  return (
    <EditorScreen
      title={t('registry.editHeader')}
      isDirty={form.formState.isDirty}
      save={{
        label: t('common:actions.save'),
        successMessage: t('saved'),
        state: saving,
        run: form.handleSubmit(product =>
          saveProduct({ product, isNew: false }),
        ),
      }}
      removal={{
        label: t('registry.remove'),
        title: t('registry.removeTitle'),
        message: t('registry.removeMessage'),
        successMessage: t('registry.removed'),
        state: deletion,
        run: () => deleteProduct({ barcode }),
      }}
    >
      <ProductFormHeading
        barcode={barcode}
        hint={t(verified ? 'registry.verifiedHint' : 'registry.communityHint')}
      />
      <ProductFields control={form.control} />
    </EditorScreen>
  );
}
