import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { TimeOfDayRow } from '../../components/TimeOfDayRow';
import { usePermission } from '../../libs/hooks/usePermission';
import { spacing } from '../../libs/theme';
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
      <View style={styles.weekdays}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            label={t(`reminder.weekdays.${weekday}`)}
            isSelected={weekday === reminder.weekday}
            onPress={() => setReminder({ ...reminder, weekday })}
          />
        ))}
      </View>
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

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
