import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { TimeOfDayRow } from '../../components/TimeOfDayRow';
import { usePermission } from '../../libs/hooks/usePermission';
import { WEEKDAYS, type WeeklyReminder } from './weeklyReminder';

const DEFAULT_REMINDER: WeeklyReminder = {
  weekday: 'monday',
  minuteOfDay: 9 * 60,
};

interface WeeklyReminderFormProps {
  savedReminder: WeeklyReminder | null;
  onSave: (reminder: WeeklyReminder) => void;
  onTurnOff: () => void;
}

export function WeeklyReminderForm({
  savedReminder,
  onSave,
  onTurnOff,
}: WeeklyReminderFormProps) {
  const { t } = useTranslation(['packages', 'common']);
  const permission = usePermission('notifications');
  const [isRefused, setIsRefused] = useState(false);
  const [reminder, setReminder] = useState(savedReminder ?? DEFAULT_REMINDER);

  async function saveReminder() {
    if ((await permission.request()) === 'granted') {
      onSave(reminder);
    } else {
      setIsRefused(true);
    }
  }

  return (
    <>
      <AppText variant="subhead" tone="muted">
        {t('reminder.explanation')}
      </AppText>
      <ChipGroup
        title={t('reminder.day')}
        values={WEEKDAYS}
        getLabel={weekday => t(`reminder.weekdays.${weekday}`)}
        isSelected={weekday => weekday === reminder.weekday}
        onPress={weekday => setReminder({ ...reminder, weekday })}
      />
      <TimeOfDayRow
        title={t('reminder.time')}
        minuteOfDay={reminder.minuteOfDay}
        onChange={minuteOfDay => setReminder({ ...reminder, minuteOfDay })}
      />
      {isRefused && permission.status !== 'granted' && (
        <Notice
          tone="warning"
          message={t('reminder.permissionDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: permission.openSettings,
          }}
        />
      )}
      <Button label={t('reminder.turnOn')} onPress={saveReminder} />
      {savedReminder && (
        <Button
          label={t('reminder.turnOff')}
          variant="destructive"
          onPress={onTurnOff}
        />
      )}
    </>
  );
}
