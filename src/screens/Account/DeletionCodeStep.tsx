import { SIGN_IN_CODE_LENGTH } from '@kapsel/domain/auth';
import type { Failure } from '@kapsel/domain/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { CodeInput } from '../../components/signInCode/CodeInput';
import { ResendCodeButton } from '../../components/signInCode/ResendCodeButton';
import { StepHeading } from '../../components/StepHeading';
import { SubmitNotice } from '../../components/SubmitNotice';
import { useToast } from '../../components/ToastContext';
import { useIsOnline } from '../../libs/hooks/useIsOnline';
import { useProfile } from '../../libs/hooks/useProfile';
import { useErrorMessage } from '../../libs/i18n';
import { deleteAccount } from '../../store/account.thunks';
import { useAppDispatch } from '../../store/hooks';

interface DeletionCodeStepProps {
  challengeId: string;
  onCodeSent(challengeId: string): void;
  onCancel(): void;
}

/** Unlike at sign-in, a complete code is not submitted until the user presses the button. */
export function DeletionCodeStep({
  challengeId,
  onCodeSent,
  onCancel,
}: DeletionCodeStepProps) {
  const { t } = useTranslation(['profile', 'auth']);
  const { email } = useProfile();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  function handleCodeChange(nextCode: string) {
    setCode(nextCode);
    setFailure(null);
  }

  function handleResent(nextChallengeId: string) {
    onCodeSent(nextChallengeId);
    handleCodeChange('');
  }

  async function confirmDeletion() {
    setIsDeleting(true);
    const deletionFailure = await dispatch(
      deleteAccount({ challengeId, code }),
    );
    setIsDeleting(false);
    setFailure(deletionFailure);
    if (!deletionFailure) {
      showToast(t('deletion.farewell'));
    }
  }

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t('deletion.title')}
          leading="close"
          onLeadingPress={onCancel}
        />
      }
      footer={
        <Button
          variant="danger"
          label={t('deletion.confirm')}
          isDisabled={!isOnline || code.length < SIGN_IN_CODE_LENGTH}
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <StepHeading
        title={t('deletion.codeHeading')}
        subtitle={t('auth:code.sentTo', { email })}
      />
      <CodeInput
        value={code}
        error={failure ? getErrorMessage(failure) : undefined}
        onChange={handleCodeChange}
      />
      <SubmitNotice />
      <ResendCodeButton email={email} onResent={handleResent} />
      <Button
        variant="text"
        size="small"
        label={t('deletion.keepAccount')}
        isDisabled={isDeleting}
        onPress={onCancel}
      />
    </Screen>
  );
}
