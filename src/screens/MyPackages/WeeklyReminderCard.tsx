import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/ToastContext';
import { useDevice } from '../../device/DeviceContext';
import { useProfile } from '../../libs/hooks/useProfile';
import { spacing } from '../../libs/theme';
import { formatMinuteOfDay } from '../../libs/utils/minuteOfDay.utils';
import { useWeeklyReminder } from './useWeeklyReminder';
import { WeeklyReminderForm } from './WeeklyReminderForm';

export function WeeklyReminderCard({ packageId }: { packageId: string }) {
  const { t } = useTranslation('packages');
  const { crashReporter } = useDevice();
  const showToast = useToast();
  const { reminder, scheduleReminder, cancelReminder } =
    useWeeklyReminder(packageId);
  const [isOpen, setIsOpen] = useState(false);
  const { accountType } = useProfile();

  // A former business keeps the card until it turns its reminder off.
  if (accountType !== 'business' && !reminder) {
    return null;
  }

  async function reportOutcome(change: Promise<void>, successMessage: string) {
    try {
      await change;
      setIsOpen(false);
      showToast(successMessage);
    } catch (error) {
      crashReporter.reportError(error);
      showToast(t('reminder.failed'), 'error');
    }
  }

  const subtitle = reminder
    ? t('reminder.on', {
        weekday: t(`reminder.weekdays.${reminder.weekday}`),
        time: formatMinuteOfDay(reminder.minuteOfDay),
      })
    : t('reminder.off');

  return (
    <Card tone={reminder ? 'accent' : 'neutral'} style={styles.card}>
      <ListRow
        icon={reminder ? 'alarm' : 'alarm-outline'}
        title={t('reminder.title')}
        subtitle={subtitle}
        hasDivider={false}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('reminder.title')}
        onClose={() => setIsOpen(false)}
      >
        <WeeklyReminderForm
          savedReminder={reminder}
          onSave={value =>
            reportOutcome(scheduleReminder(value), t('reminder.turnedOn'))
          }
          onTurnOff={() =>
            reportOutcome(cancelReminder(), t('reminder.turnedOff'))
          }
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
