import { toProductForm } from '@kapsel/domain/products';
import { useTranslation } from 'react-i18next';
import { ProductFields } from '../../../components/scanner/ProductFields';
import { ProductFormHeading } from '../../../components/scanner/ProductFormHeading';
import { useProductForm } from '../../../components/scanner/useProductForm';
import { useApproveSuggestionMutation } from '../../../store/moderation.api';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { AccountRow } from '../shared/AccountRow';
import { EditorScreen } from '../shared/EditorScreen';

export function SuggestionScreen({
  route,
}: ModerationScreenProps<'Suggestion'>) {
  const { suggestion } = route.params;
  const { barcode } = suggestion.product;
  const suggestedAt = suggestion.createdAt;
  const { t } = useTranslation('moderation');
  const form = useProductForm(toProductForm(suggestion.product));
  const [approveSuggestion, approval] = useApproveSuggestionMutation();

  return (
    <EditorScreen
      title={t('suggestion.header')}
      isDirty={form.formState.isDirty}
      save={{
        label: t('suggestion.approve'),
        successMessage: t('suggestion.approved'),
        state: approval,
        run: form.handleSubmit(product =>
          approveSuggestion({ product, suggestedAt }),
        ),
      }}
    >
      <ProductFormHeading barcode={barcode} hint={t('suggestion.intro')} />
      <ProductFields control={form.control} />
      <AccountRow
        account={suggestion.author}
        caption={t('suggestion.author')}
      />
    </EditorScreen>
  );
}
