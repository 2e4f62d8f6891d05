import { type Language, MINUTE_MS } from '@kapsel/domain/common';
import type { NotificationKind } from '@kapsel/domain/notifications';
import { getPackageStatus, type PackageListing } from '@kapsel/domain/packages';
import type { TFunction } from 'i18next';
import type { LocalNotifications } from '../../device/localNotifications/localNotifications.types';
import { formatDeepLink } from '../../libs/utils/deepLink.utils';
import { formatMoney } from '../../libs/utils/formatNumber.utils';
import { formatTime } from '../../libs/utils/formatTime.utils';
import { createTaskQueue } from '../../libs/utils/taskQueue.utils';

const REMINDER_LEAD_MS = 30 * MINUTE_MS;
const REMINDER_ID_PREFIX = 'reservation-reminder-';

/** Muting this kind also turns the reminders off. */
export const REMINDER_KIND: NotificationKind = 'reservation_timed_out';

// An older sync that finished last would restore a withdrawn reminder.
const enqueueTask = createTaskQueue();

interface ReminderOptions {
  localNotifications: LocalNotifications;
  language: Language;
  t: TFunction<'notifications'>;
  isMuted: boolean;
}

function createReminder(
  { id, estValue, reservedUntil }: PackageListing,
  { language, t }: ReminderOptions,
) {
  return {
    fireAt: reservedUntil - REMINDER_LEAD_MS,
    notification: {
      id: REMINDER_ID_PREFIX + id,
      title: t('reminder.title'),
      body: t('reminder.body', {
        value: formatMoney(estValue, language),
        time: formatTime(reservedUntil),
      }),
      url: formatDeepLink({ target: 'package', packageId: id }),
    },
  };
}

/** Leaves one scheduled reminder for each of the collector's active reservations. */
export function syncReservationReminders(
  reservations: readonly { listing: PackageListing }[],
  options: ReminderOptions,
): Promise<void> {
  const { localNotifications, isMuted } = options;

  return enqueueTask(async () => {
    const reminders = (isMuted ? [] : reservations)
      .filter(
        ({ listing }) => getPackageStatus(listing, Date.now()) === 'reserved',
      )
      .map(({ listing }) => createReminder(listing, options));
    const activeIds = reminders.map(({ notification }) => notification.id);

    for (const id of await localNotifications.getScheduledIds()) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !activeIds.includes(id)) {
        await localNotifications.cancel(id);
      }
    }
    for (const { notification, fireAt } of reminders) {
      if (fireAt > Date.now()) {
        await localNotifications.schedule(notification, {
          fireAt,
          isWeekly: false,
        });
      }
    }
  });
}
