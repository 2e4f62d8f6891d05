import { NOTE_MAX_LENGTH, NOTE_MIN_LENGTH } from '@kapsel/domain/packages';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { useValidationMessage } from '../../libs/i18n';
import type { DraftControl } from './packageDraft';

export function NoteField({ control }: { control: DraftControl }) {
  const { t } = useTranslation('post');
  const getValidationMessage = useValidationMessage();
  const { field, fieldState } = useController({ control, name: 'note' });
  const errorKey = fieldState.error?.message;

  return (
    <TextField
      ref={field.ref}
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      value={field.value}
      onChangeText={field.onChange}
      characterLimit={NOTE_MAX_LENGTH}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      error={
        errorKey === 'required' || errorKey === 'too_short'
          ? t('note.tooShort', { minLength: NOTE_MIN_LENGTH })
          : getValidationMessage(errorKey)
      }
    />
  );
}
