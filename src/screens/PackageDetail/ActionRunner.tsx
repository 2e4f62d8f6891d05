import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/ToastContext';
import { useErrorMessage } from '../../libs/i18n';
import type { PackageAction } from './usePackageActions';

interface ActionRunnerProps {
  action: PackageAction;
  children: (startAction: () => void, isRunning: boolean) => ReactNode;
}

/** Gives a control its confirmation, progress, and success or failure message. */
export function ActionRunner({ action, children }: ActionRunnerProps) {
  const { t } = useTranslation('packages');
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const { confirmation } = action;

  // A toast, because the call's result can replace this component before it returns.
  async function runAction() {
    setIsRunning(true);
    const { error } = await action.call();
    setIsRunning(false);
    if (error) {
      showToast(getErrorMessage(error), 'error');
      return;
    }
    setIsConfirming(false);
    showToast(action.successMessage);
    if (action.closesScreen && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!confirmation) {
    return children(runAction, isRunning);
  }
  return (
    <>
      {children(() => setIsConfirming(true), isRunning)}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`confirm.${confirmation}.title`)}
        message={t(`confirm.${confirmation}.message`)}
        confirmLabel={t(`confirm.${confirmation}.confirmLabel`)}
        cancelLabel={t('confirm.goBack')}
        isDestructive
        isLoading={isRunning}
        onConfirm={runAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
