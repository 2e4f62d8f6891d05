import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Account,
  SUSPENSION_REASON_MAX_LENGTH,
  type SuspensionForm,
  suspensionFormSchema,
} from '@kapsel/domain/moderation';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FormSheet } from '../../../components/FormSheet';
import { FormTextField } from '../../../components/FormTextField';
import { SubmitButton } from '../../../components/SubmitButton';
import { useToast } from '../../../components/ToastContext';
import { useSuspendAccountMutation } from '../../../store/moderation.api';

interface SuspendSheetProps {
  account: Account;
  onClose(): void;
}

export function SuspendSheet({ account, onClose }: SuspendSheetProps) {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const [suspendAccount, { error, isLoading }] = useSuspendAccountMutation();
  const { control, formState, handleSubmit } = useForm<SuspensionForm>({
    resolver: zodResolver(suspensionFormSchema),
    defaultValues: { reason: '' },
  });

  const submitForm = handleSubmit(async ({ reason }) => {
    const result = await suspendAccount({ userId: account.id, reason });
    if (result.data) {
      showToast(t('account.suspended'));
      onClose();
    }
  });

  return (
    <FormSheet
      title={t('account.suspendTitle', { name: account.displayName })}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <AppText variant="subhead" tone="muted">
        {t('account.suspendMessage')}
      </AppText>
      <FormTextField
        control={control}
        name="reason"
        label={t('account.reason')}
        characterLimit={SUSPENSION_REASON_MAX_LENGTH}
        multiline
      />
      <SubmitButton
        variant="danger"
        label={t('account.confirmSuspend')}
        error={error}
        isLoading={isLoading}
        onPress={() => submitForm()}
      />
    </FormSheet>
  );
}
