import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@kapsel/domain/auth';
import { SECOND_MS } from '@kapsel/domain/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../libs/hooks/useNow';
import { useErrorMessage, useLanguage } from '../../libs/i18n';
import { spacing } from '../../libs/theme';
import { useRequestSignInCodeMutation } from '../../store/auth.api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useToast } from '../ToastContext';

interface ResendCodeButtonProps {
  email: string;
  onResent(challengeId: string): void;
}

/** Mount it when the first code has been sent: the countdown starts then. */
export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [requestCode, { isLoading }] = useRequestSignInCodeMutation();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const remainingMs = SIGN_IN_CODE_RESEND_DELAY_MS - Math.max(now - sentAt, 0);
  const seconds = Math.ceil(remainingMs / SECOND_MS);

  async function resendCode() {
    const { data, error } = await requestCode({ email, language });
    if (!data) {
      showToast(getErrorMessage(error), 'error');
      return;
    }
    setSentAt(Date.now());
    showToast(t('code.resent'));
    onResent(data.challengeId);
  }

  if (seconds > 0) {
    return (
      <AppText
        variant="subhead"
        tone="muted"
        align="center"
        isTabular
        style={styles.countdown}
      >
        {t('code.resendIn', { seconds })}
      </AppText>
    );
  }
  return (
    <Button
      variant="accent"
      label={t('code.resend')}
      isLoading={isLoading}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
