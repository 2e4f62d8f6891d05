import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useErrorMessage } from '../../libs/i18n';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session.thunks';

export function SignOutButton() {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function confirmSignOut() {
    dispatch(signOut()).catch(error => setErrorMessage(getErrorMessage(error)));
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        error={errorMessage}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
