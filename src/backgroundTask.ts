import { SECOND_MS } from '@kapsel/domain/common';
import type { InboxNotification } from '@kapsel/domain/notifications';
import type { Reservation } from '@kapsel/domain/packages';
import type { Profile } from '@kapsel/domain/users';
import { createI18n } from './libs/i18n';
import { getUserId } from './services/auth.service';
import type { Backend } from './services/backend.service';
import { getFirstEmission } from './services/getFirstEmission';
import { subscribeToUnreadNotifications } from './services/notifications.service';
import { displayNotificationOnce } from './services/notifications/displayNotification';
import {
  REMINDER_KIND,
  syncReservationReminders,
} from './services/notifications/reservationReminders';
import { subscribeToReservations } from './services/packages.service';
import { subscribeToProfile } from './services/profile.service';
import { createAccountStorage } from './services/storage.service';
import type { StoreDependencies } from './store/store.types';

// iOS ends a background fetch after 30 s.
const READ_TIMEOUT_MS = 20 * SECOND_MS;
// The daily reservation limits keep every active reservation among the newest.
const RECENT_RESERVATION_COUNT = 30;

function readAccount(backend: Backend, userId: string) {
  return Promise.all([
    getFirstEmission<Profile | null>(
      observer => subscribeToProfile(backend, userId, observer),
      READ_TIMEOUT_MS,
    ),
    getFirstEmission<InboxNotification[]>(
      observer => subscribeToUnreadNotifications(backend, userId, observer),
      READ_TIMEOUT_MS,
    ),
    getFirstEmission<Reservation[]>(
      observer =>
        subscribeToReservations(
          backend,
          userId,
          RECENT_RESERVATION_COUNT,
          observer,
        ),
      READ_TIMEOUT_MS,
    ),
  ]);
}

/**
 * Displays new inbox notifications and updates the reservation reminders while
 * the app is closed. Without a server reply it leaves both for the next run.
 */
export async function runBackgroundTask({
  device,
  backend,
}: StoreDependencies): Promise<void> {
  const userId = await getUserId(backend);
  if (userId === null) {
    return;
  }
  const [profile, unread, reservations] = await readAccount(backend, userId);
  if (!profile || !unread || !reservations) {
    return;
  }

  const { localNotifications } = device;
  const { language, mutedNotificationKinds } = profile;
  const t = createI18n(language).getFixedT(language, 'notifications');
  await localNotifications.setChannelName(t('channelName'));
  await syncReservationReminders(reservations, {
    localNotifications,
    language,
    t,
    isMuted: mutedNotificationKinds.includes(REMINDER_KIND),
  });
  for (const notification of unread.reverse()) {
    await displayNotificationOnce(notification, {
      localNotifications,
      storage: createAccountStorage(device.storage, userId),
      language,
      isSilent: mutedNotificationKinds.includes(notification.kind),
      now: Date.now(),
    });
  }
}
