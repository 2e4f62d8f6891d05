import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Header } from '../../components/Header';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { useErrorMessage, useLanguage } from '../../libs/i18n';
import { useAppDispatch } from '../../store/hooks';
import { useCreateProfileMutation } from '../../store/profile.api';
import { signOut } from '../../store/session.thunks';

/** The profile listener replaces this screen as soon as the profile exists. */
export function CreateProfileScreen() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useProfileForm();
  const [createProfile, { isLoading, isSuccess, error }] =
    useCreateProfileMutation();
  const submitProfile = handleSubmit(form => createProfile({ form, language }));

  return (
    <Screen
      isScrollable
      header={<Header title={t('profile.header')} leading="logo" />}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error)} />
          <Button
            label={t('profile.submit')}
            isLoading={isLoading || isSuccess}
            onPress={() => submitProfile()}
          />
        </>
      }
    >
      <StepHeading
        title={t('profile.title')}
        subtitle={t('profile.subtitle')}
      />
      <ProfileFields control={control} />
      <Button
        variant="text"
        size="small"
        label={t('profile.useAnotherEmail')}
        onPress={() => dispatch(signOut())}
      />
    </Screen>
  );
}
