import { zodResolver } from '@hookform/resolvers/zod';
import {
  type AlertSettings,
  alertSettingsSchema,
  type AlertSubscription,
  DEFAULT_ALERT_SETTINGS,
} from '@kapsel/domain/alerts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNotificationPrompt } from '../../components/notifications/useNotificationPrompt';
import { useToast } from '../../components/ToastContext';
import { useUserLocation } from '../../libs/hooks/useUserLocation';
import { useSaveAlertSubscriptionMutation } from '../../store/alerts.api';

export function useAlertForm(subscription: AlertSubscription | null) {
  const { t } = useTranslation('alerts');
  const showToast = useToast();
  const promptForNotifications = useNotificationPrompt();
  const { referencePoint } = useUserLocation();
  const [saveSubscription, { error, isLoading }] =
    useSaveAlertSubscriptionMutation();
  const { control, handleSubmit, reset, formState } = useForm<AlertSettings>({
    resolver: zodResolver(alertSettingsSchema),
    mode: 'onChange',
    defaultValues: alertSettingsSchema.parse(
      subscription ?? { ...DEFAULT_ALERT_SETTINGS, center: referencePoint },
    ),
  });

  const submitForm = handleSubmit(async settings => {
    const { data: saved } = await saveSubscription(settings);
    if (saved) {
      reset(alertSettingsSchema.parse(saved));
      showToast(t('saved'));
      promptForNotifications();
    }
  });

  return {
    control,
    isDirty: formState.isDirty,
    submitForm,
    error,
    isSaving: isLoading,
  };
}
