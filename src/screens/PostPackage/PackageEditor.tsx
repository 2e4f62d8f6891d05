import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldErrors, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FieldError } from '../../components/FieldError';
import { IconLine } from '../../components/IconLine';
import { LocationField } from '../../components/location/LocationField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastContext';
import { spacing } from '../../libs/theme';
import { AttachedPhoto } from './AttachedPhoto';
import { AvailabilityChip } from './AvailabilityChip';
import { BagsChip } from './BagsChip';
import { CountsField } from './CountsField';
import { FormHeader } from './FormHeader';
import { NoteField } from './NoteField';
import {
  type PackageDraft,
  packageDraftSchema,
  type PackageSubmission,
} from './packageDraft';
import { PhotoChip } from './PhotoChip';
import { SubmitBar } from './SubmitBar';
import { TermsChip } from './TermsChip';

/** The other fields' controls accept only valid values. */
const VALIDATED_FIELDS = ['location', 'counts', 'note', 'pickupHours'] as const;

interface PackageEditorProps {
  title: string;
  submitLabel: string;
  /** Read on the first render only. */
  initialDraft: PackageDraft;
  /** True when `initialDraft` itself holds input that exists nowhere else. */
  hasUnsavedDraft?: boolean;
  saveState: { isLoading: boolean; isSuccess: boolean; error?: unknown };
  onSubmit: (submission: PackageSubmission) => void;
}

export function PackageEditor({
  title,
  submitLabel,
  initialDraft,
  hasUnsavedDraft = false,
  saveState,
  onSubmit,
}: PackageEditorProps) {
  const { t } = useTranslation('post');
  const showToast = useToast();
  const { control, formState, handleSubmit, resetField } = useForm({
    resolver: zodResolver(packageDraftSchema),
    defaultValues: initialDraft,
  });
  const { field: location } = useController({ control, name: 'location' });
  const { errors, isDirty } = formState;

  // On a small screen the inline errors can all be out of view.
  function showInvalidFields(fieldErrors: FieldErrors<PackageDraft>) {
    const fields = VALIDATED_FIELDS.filter(name => fieldErrors[name])
      .map(name => t(`invalidFields.${name}`))
      .join(', ');
    showToast(t('invalidForm', { fields }), 'error');
  }

  const submitDraft = handleSubmit(
    submission => onSubmit(submission),
    showInvalidFields,
  );

  return (
    <Screen
      isScrollable
      header={
        <>
          <FormHeader title={title} />
          <OfflineBanner message={t('offline')} />
        </>
      }
      footer={
        <SubmitBar
          control={control}
          label={submitLabel}
          isLoading={saveState.isLoading}
          error={saveState.error}
          onPress={submitDraft}
        />
      }
    >
      <LocationField
        value={location.value}
        onChange={location.onChange}
        // As the default value, a GPS location does not make the form dirty.
        onDetect={defaultValue => resetField('location', { defaultValue })}
        error={errors.location && t('locationRequired')}
      />
      <CountsField control={control} />
      <NoteField control={control} />
      <View style={styles.chips}>
        <BagsChip control={control} />
        <AvailabilityChip control={control} />
        <TermsChip control={control} />
        <PhotoChip control={control} />
      </View>
      <FieldError message={errors.pickupHours && t('terms.sameHours')} />
      <AttachedPhoto control={control} />
      <View style={styles.hints}>
        <IconLine icon="lock-closed-outline" text={t('privacyHint')} />
        <IconLine icon="information-circle-outline" text={t('depositHint')} />
      </View>
      <DiscardGuard
        hasUnsavedInput={(isDirty || hasUnsavedDraft) && !saveState.isSuccess}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hints: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
