import type { Suggestion } from '@kapsel/domain/moderation';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useToast } from '../../../components/ToastContext';
import { useIsOnline } from '../../../libs/hooks/useIsOnline';
import { useErrorMessage } from '../../../libs/i18n';
import {
  useApproveSuggestionMutation,
  useRejectSuggestionMutation,
} from '../../../store/moderation.api';
import { RemovalButton } from '../shared/RemovalButton';

export function SuggestionButtons({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation('moderation');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [approveSuggestion, approval] = useApproveSuggestionMutation();
  const [rejectSuggestion, rejection] = useRejectSuggestionMutation();
  const { product, createdAt: suggestedAt } = suggestion;
  const { name, barcode } = product;
  const isDisabled = !isOnline || approval.isSuccess || rejection.isSuccess;

  // A toast, because the card leaves the list even when another moderator decided first.
  function showOutcome({ error }: { error?: unknown }, successMessage: string) {
    if (error) {
      showToast(getErrorMessage(error), 'error');
    } else {
      showToast(successMessage);
    }
  }

  async function submitApproval() {
    const result = await approveSuggestion({ product, suggestedAt });
    showOutcome(result, t('suggestion.approved'));
  }

  async function submitRejection() {
    const result = await rejectSuggestion({ barcode, suggestedAt });
    showOutcome(result, t('suggestion.rejected'));
  }

  return (
    <ButtonRow>
      <RemovalButton
        variant="secondary"
        size="small"
        accessibilityLabel={t('suggestion.rejectLabel', { name })}
        isDisabled={isDisabled || approval.isLoading}
        removal={{
          label: t('suggestion.reject'),
          title: t('suggestion.rejectTitle', { name }),
          message: t('suggestion.rejectMessage'),
          state: rejection,
          run: submitRejection,
        }}
      />
      <Button
        size="small"
        label={t('suggestion.approve')}
        accessibilityLabel={t('suggestion.approveLabel', { name })}
        isLoading={approval.isLoading}
        isDisabled={isDisabled}
        onPress={submitApproval}
      />
    </ButtonRow>
  );
}
