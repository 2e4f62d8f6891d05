import { zodResolver } from '@hookform/resolvers/zod';
import {
  FLAG_COMMENT_MAX_LENGTH,
  type FlagForm,
  flagFormSchema,
  type FlagTarget,
  SELECTABLE_REASONS,
} from '@kapsel/domain/flags';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useValidationMessage } from '../../libs/i18n';
import { useFlagContentMutation } from '../../store/flags.api';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { FormSheet } from '../FormSheet';
import { FormTextField } from '../FormTextField';
import { OptionList } from '../OptionList';
import { SubmitButton } from '../SubmitButton';
import { useToast } from '../ToastContext';

interface FlagSheetProps {
  isOpen: boolean;
  target: FlagTarget;
  onClose(): void;
}

export function FlagSheet({ isOpen, ...sheetProps }: FlagSheetProps) {
  return isOpen ? <OpenFlagSheet {...sheetProps} /> : null;
}

function OpenFlagSheet({ target, onClose }: Omit<FlagSheetProps, 'isOpen'>) {
  const { t } = useTranslation('flags');
  const getValidationMessage = useValidationMessage();
  const showToast = useToast();
  const [flagContent, { error, isLoading }] = useFlagContentMutation();
  const { control, formState, handleSubmit } = useForm<FlagForm>({
    resolver: zodResolver(flagFormSchema),
    defaultValues: { comment: '' },
  });
  const reason = useController({
    control,
    name: 'reason',
    rules: { deps: 'comment' },
  });

  const submitForm = handleSubmit(async form => {
    const { data } = await flagContent({ target, form });
    if (data) {
      showToast(t(`outcome.${data.outcome}`));
      onClose();
    }
  });

  return (
    <FormSheet
      title={t(`title.${target.type}`)}
      hasUnsavedInput={Boolean(formState.dirtyFields.comment)}
      onClose={onClose}
    >
      <AppText variant="subhead" tone="muted">
        {t(`intro.${target.type}`)}
      </AppText>
      <OptionList
        label={t('reason')}
        options={SELECTABLE_REASONS[target.type].map(value => ({
          value,
          label: t(`reasons.${value}`),
        }))}
        value={reason.field.value ?? null}
        onChange={reason.field.onChange}
      />
      <FieldError
        message={getValidationMessage(reason.fieldState.error?.message)}
      />
      <FormTextField
        control={control}
        name="comment"
        label={t(
          reason.field.value === 'other' ? 'comment' : 'optionalComment',
        )}
        characterLimit={FLAG_COMMENT_MAX_LENGTH}
        multiline
      />
      <SubmitButton
        label={t('submit')}
        error={error}
        isLoading={isLoading}
        onPress={() => submitForm()}
      />
    </FormSheet>
  );
}
