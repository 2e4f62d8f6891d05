import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@kapsel/domain/auth';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { useErrorMessage, useLanguage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import type { RootParamList } from '../../navigation/routes.types';
import { useRequestSignInCodeMutation } from '../../store/auth.api';

const emailFormSchema = z.object({ email: emailSchema });

interface EmailFormProps {
  onCodeSent(challenge: RootParamList['VerifyCode']): void;
}

export function EmailForm({ onCodeSent }: EmailFormProps) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const [requestCode, request] = useRequestSignInCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const typedEmail = useWatch({ control, name: 'email' });
  const { isLoading, originalArgs } = request;
  // A failure concerns the address that was sent, so an edit withdraws it.
  const isEdited =
    emailSchema.safeParse(typedEmail).data !== originalArgs?.email;
  const error = isEdited ? undefined : request.error;

  const submitEmail = handleSubmit(async ({ email }) => {
    const { data } = await requestCode({ email, language });
    if (data) {
      onCodeSent({ email, challengeId: data.challengeId });
    }
  });

  return (
    <View style={styles.form}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {t('welcome.title')}
        </AppText>
        <AppText variant="subhead" tone="muted">
          {t('welcome.subtitle')}
        </AppText>
      </View>
      <FormTextField
        control={control}
        name="email"
        label={t('welcome.email')}
        placeholder={t('welcome.emailPlaceholder')}
        error={error && getErrorMessage(error)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={isLoading ? undefined : () => submitEmail()}
      />
      <Button
        label={t(error ? 'welcome.tryAgain' : 'welcome.sendCode')}
        isLoading={isLoading}
        onPress={() => submitEmail()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  titles: { gap: spacing.xxs },
});
