import { zodResolver } from '@hookform/resolvers/zod';
import {
  type InspectorateForm,
  inspectorateFormSchema,
} from '@kapsel/domain/inspectorates';
import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { SwitchRow } from '../../../components/SwitchRow';
import { useOpenWebsite } from '../../../components/useOpenWebsite';
import { capitalizeText } from '../../../libs/utils/text.utils';
import { useSaveInspectorateMutation } from '../../../store/moderation.api';
import type { ModerationScreenProps } from '../moderationRoutes.types';
import { EditorScreen } from '../shared/EditorScreen';

export function EditInspectorateScreen({
  route,
}: ModerationScreenProps<'EditInspectorate'>) {
  const { id, voivodeship, ...stored } = route.params.inspectorate;
  const { t } = useTranslation(['moderation', 'common']);
  const openWebsite = useOpenWebsite();
  const [saveInspectorate, saving] = useSaveInspectorateMutation();
  const { control, formState, getValues, handleSubmit, setValue, trigger } =
    useForm<InspectorateForm>({
      resolver: zodResolver(inspectorateFormSchema),
      defaultValues: stored,
    });
  const email = useWatch({ control, name: 'email' });
  const verified = useController({ control, name: 'emailVerified' }).field;

  // A confirmation covers one address, so an edit withdraws it.
  useEffect(() => {
    setValue('emailVerified', stored.emailVerified && email === stored.email);
  }, [email, setValue, stored.email, stored.emailVerified]);

  async function openTypedWebsite() {
    if (await trigger('website', { shouldFocus: true })) {
      await openWebsite(getValues('website').trim());
    }
  }

  return (
    <EditorScreen
      title={capitalizeText(voivodeship)}
      isDirty={formState.isDirty}
      save={{
        label: t('common:actions.save'),
        successMessage: t('saved'),
        state: saving,
        run: handleSubmit(form =>
          saveInspectorate({ inspectorateId: id, form }),
        ),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('inspectorates.name')}
        multiline
      />
      <FormTextField
        control={control}
        name="website"
        label={t('inspectorates.website')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('inspectorates.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        size="small"
        icon="open-outline"
        label={t('inspectorates.openWebsite')}
        onPress={openTypedWebsite}
      />
      <SwitchRow
        title={t('inspectorates.confirm')}
        subtitle={t('inspectorates.confirmHint')}
        value={verified.value}
        onValueChange={verified.onChange}
      />
    </EditorScreen>
  );
}
