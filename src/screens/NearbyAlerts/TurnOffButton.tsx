import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/ToastContext';
import { useErrorMessage } from '../../libs/i18n';
import { useDeleteAlertSubscriptionMutation } from '../../store/alerts.api';

export function TurnOffButton() {
  const { t } = useTranslation('alerts');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deleteSubscription, { error, isLoading, reset }] =
    useDeleteAlertSubscriptionMutation();

  function closeSheet() {
    setIsSheetOpen(false);
    reset();
  }

  async function turnOffAlerts() {
    const result = await deleteSubscription({});
    if (result.data) {
      setIsSheetOpen(false);
      showToast(t('turnedOff'));
    }
  }

  return (
    <>
      <Button
        label={t('turnOff')}
        variant="destructive"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('turnOffTitle')}
        message={t('turnOffMessage')}
        confirmLabel={t('turnOffConfirm')}
        isDestructive
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={turnOffAlerts}
        onClose={closeSheet}
      />
    </>
  );
}
