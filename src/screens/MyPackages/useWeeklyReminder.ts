import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useAccountStorage } from '../../libs/hooks/useAccountStorage';
import { formatDeepLink } from '../../libs/utils/deepLink.utils';
import {
  getNextReminderTime,
  type WeeklyReminder,
  weeklyReminderSchema,
} from './weeklyReminder';

const NOTIFICATION_ID = 'weekly-repost';
const reminderEntry = { key: 'weeklyReminder', schema: weeklyReminderSchema };

/** A local notification that opens the post form, prefilled from `packageId`. */
export function useWeeklyReminder(packageId: string) {
  const { t } = useTranslation('packages');
  const { localNotifications, crashReporter } = useDevice();
  const storage = useAccountStorage();
  const [reminder, setReminder] = useState<WeeklyReminder | null>(null);

  const scheduleNotification = useCallback(
    (value: WeeklyReminder) =>
      localNotifications.schedule(
        {
          id: NOTIFICATION_ID,
          title: t('reminder.notificationTitle'),
          body: t('reminder.notificationBody'),
          url: formatDeepLink({ target: 'repost', packageId }),
        },
        { fireAt: getNextReminderTime(value, Date.now()), isWeekly: true },
      ),
    [localNotifications, packageId, t],
  );

  // Scheduling it again follows a newer package and a change of language.
  useEffect(() => {
    storage
      .read(reminderEntry)
      .then(async storedReminder => {
        setReminder(storedReminder);
        if (storedReminder) {
          await scheduleNotification(storedReminder);
        }
      })
      .catch(crashReporter.reportError);
  }, [storage, scheduleNotification, crashReporter]);

  async function scheduleReminder(nextReminder: WeeklyReminder) {
    await scheduleNotification(nextReminder);
    await storage.write(reminderEntry, nextReminder);
    setReminder(nextReminder);
  }

  async function cancelReminder() {
    await localNotifications.cancel(NOTIFICATION_ID);
    await storage.remove(reminderEntry);
    setReminder(null);
  }

  return { reminder, scheduleReminder, cancelReminder };
}
