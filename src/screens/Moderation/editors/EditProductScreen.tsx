import { toProductForm } from '@kapsel/domain/products';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { ProductFields } from '../../../components/scanner/ProductFields';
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
  const { t } = useTranslation(['moderation', 'scanner', 'common']);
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
      <Notice
        tone="neutral"
        icon="barcode-outline"
        title={t('scanner:suggest.barcode', { barcode })}
        message={t(
          verified ? 'registry.verifiedHint' : 'registry.communityHint',
        )}
      />
      <ProductFields control={form.control} />
    </EditorScreen>
  );
}
