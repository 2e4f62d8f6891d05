import { SIGN_IN_CODE_LENGTH } from '@kapsel/domain/auth';
import type { ErrorCode } from '@kapsel/domain/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CodeInput } from '../../components/signInCode/CodeInput';
import { ResendCodeButton } from '../../components/signInCode/ResendCodeButton';
import { StepHeading } from '../../components/StepHeading';
import { useDocumentId } from '../../libs/hooks/useDocumentId';
import { useErrorMessage } from '../../libs/i18n';
import type { RootScreenProps } from '../../navigation/routes.types';
import { useSignInWithCodeMutation } from '../../store/auth.api';

/** Sending the same code again cannot succeed, and can use up an attempt. */
const CODE_REFUSALS = [
  'code_invalid',
  'code_expired',
  'code_attempts_exceeded',
] satisfies ErrorCode[];

export function VerifyCodeScreen({
  navigation,
  route,
}: RootScreenProps<'VerifyCode'>) {
  const { email, challengeId } = route.params;
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const requestId = useDocumentId();
  const [code, setCode] = useState('');
  const [signIn, { isLoading, isSuccess, error, reset }] =
    useSignInWithCodeMutation();
  const isBusy = isLoading || isSuccess;
  const isCodeRefused = CODE_REFUSALS.some(refusal => refusal === error?.code);

  function handleCodeChange(nextCode: string) {
    if (isBusy || nextCode === code) {
      return;
    }
    setCode(nextCode);
    reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      signIn({ challengeId, code: nextCode, requestId });
    }
  }

  function handleResent(nextChallengeId: string) {
    navigation.setParams({ challengeId: nextChallengeId });
    handleCodeChange('');
  }

  return (
    <Screen
      isScrollable
      header={
        <Header title={t('code.header')} onLeadingPress={navigation.goBack} />
      }
      footer={
        <Button
          label={t(
            error && !isCodeRefused ? 'welcome.tryAgain' : 'code.submit',
          )}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH || isCodeRefused}
          isLoading={isBusy}
          onPress={() => signIn({ challengeId, code, requestId })}
        />
      }
    >
      <StepHeading
        title={t('code.title')}
        subtitle={t('code.sentTo', { email })}
      />
      <CodeInput
        value={code}
        error={error && getErrorMessage(error)}
        onChange={handleCodeChange}
      />
      <ResendCodeButton email={email} onResent={handleResent} />
    </Screen>
  );
}
