import type { AlertSubscription } from '@kapsel/domain/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DiscardGuard } from '../../components/DiscardGuard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { AlertFields } from './AlertFields';
import { AlertStatus } from './AlertStatus';
import { TurnOffButton } from './TurnOffButton';
import { useAlertForm } from './useAlertForm';

interface AlertFormProps {
  header: ReactNode;
  subscription: AlertSubscription | null;
}

export function AlertForm({ header, subscription }: AlertFormProps) {
  const { t } = useTranslation('alerts');
  const { control, isDirty, submitForm, error, isSaving } =
    useAlertForm(subscription);
  const canSubmit = isDirty || !subscription;

  return (
    <Screen
      isScrollable
      header={
        <>
          {header}
          {!canSubmit && <OfflineBanner message={t('offline')} />}
        </>
      }
      footer={
        canSubmit && (
          <SubmitButton
            label={t(subscription ? 'saveChanges' : 'turnOn')}
            error={error}
            isLoading={isSaving}
            onPress={submitForm}
          />
        )
      }
    >
      {subscription ? (
        <AlertStatus />
      ) : (
        <AppText variant="subhead" tone="muted">
          {t('intro')}
        </AppText>
      )}
      <AlertFields control={control} />
      {subscription && <TurnOffButton />}
      <DiscardGuard hasUnsavedInput={isDirty} />
    </Screen>
  );
}
