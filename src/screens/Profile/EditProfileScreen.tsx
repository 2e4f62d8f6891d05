import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Header } from '../../components/Header';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useCompletion } from '../../components/useCompletion';
import { useProfile } from '../../libs/hooks/useProfile';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useUpdateProfileMutation } from '../../store/profile.api';

export function EditProfileScreen({
  navigation,
}: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const profile = useProfile();
  const { control, handleSubmit, formState } = useProfileForm(profile);
  const [updateProfile, { isLoading, isSuccess, error }] =
    useUpdateProfileMutation();
  const submitProfile = handleSubmit(form => updateProfile({ form }));
  useCompletion(isSuccess ? t('edit.saved') : null);

  return (
    <Screen
      isScrollable
      header={
        <Header title={t('edit.title')} onLeadingPress={navigation.goBack} />
      }
      footer={
        <SubmitButton
          label={t('common:actions.save')}
          error={error}
          isLoading={isLoading}
          onPress={() => submitProfile()}
        />
      }
    >
      <ProfileFields control={control} />
      <AppText variant="footnote" tone="muted">
        {t('edit.signedInAs', { email: profile.email })}
      </AppText>
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
