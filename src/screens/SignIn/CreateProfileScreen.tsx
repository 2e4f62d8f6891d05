import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useProfileForm } from '../../components/profile/useProfileForm';
import { Screen } from '../../components/Screen';
import { StepHeading } from '../../components/StepHeading';
import { SubmitButton } from '../../components/SubmitButton';
import { useLanguage } from '../../libs/i18n';
import { useCreateProfileMutation } from '../../store/profile.api';
import { SignInLinks } from './SignInLinks';
import { useRestartSignIn } from './useRestartSignIn';

/** The profile listener replaces this screen as soon as the profile exists. */
export function CreateProfileScreen() {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const restartSignIn = useRestartSignIn();
  const { control, handleSubmit } = useProfileForm();
  const [createProfile, { isLoading, isSuccess, error }] =
    useCreateProfileMutation();
  const submitProfile = handleSubmit(form => createProfile({ form, language }));

  return (
    <Screen
      isScrollable
      header={<Header title={t('profile.header')} leading="logo" />}
      footer={
        <SubmitButton
          label={t('profile.submit')}
          error={error}
          isLoading={isLoading || isSuccess}
          onPress={() => submitProfile()}
        />
      }
    >
      <StepHeading
        title={t('profile.title')}
        subtitle={t('profile.subtitle')}
      />
      <ProfileFields control={control} />
      <View>
        <AppText variant="footnote" tone="muted" align="center">
          {t('profile.termsNotice')}
        </AppText>
        <SignInLinks />
      </View>
      <Button
        variant="text"
        size="small"
        label={t('profile.useAnotherEmail')}
        onPress={restartSignIn}
      />
    </Screen>
  );
}
