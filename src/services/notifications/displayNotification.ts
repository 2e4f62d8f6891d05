import { DAY_MS, HOUR_MS, type Language } from '@kapsel/domain/common';
import type { InboxNotification } from '@kapsel/domain/notifications';
import { MAX_CLOCK_SKEW_MS } from '@kapsel/domain/packages';
import { z } from 'zod';
import type { LocalNotifications } from '../../device/localNotifications/localNotifications.types';
import { toLocalNotification } from '../../libs/utils/notification.utils';
import { createTaskQueue } from '../../libs/utils/taskQueue.utils';
import type { ScopedStorage } from '../storage.service';

const MAX_AGE_MS = DAY_MS;
const MAX_NEARBY_ALERT_AGE_MS = HOUR_MS;

const displayLogEntry = {
  key: 'notificationDisplayLog',
  schema: z.object({
    /** Earlier notifications predate this phone's sign-in. */
    startedAt: z.number(),
    handled: z.array(z.object({ id: z.string(), createdAt: z.number() })),
  }),
};

// The inbox listener and the background task update the same log.
const enqueueTask = createTaskQueue();

interface DisplayOptions {
  localNotifications: LocalNotifications;
  storage: ScopedStorage;
  language: Language;
  /** Records the notification as handled without displaying it. */
  isSilent: boolean;
  now: number;
}

async function loadDisplayLog(storage: ScopedStorage, now: number) {
  const log = await storage.read(displayLogEntry);
  return log ?? { startedAt: now - MAX_CLOCK_SKEW_MS, handled: [] };
}

/** Stores when this phone began to receive the account's notifications. */
export function startDisplayLog(storage: ScopedStorage, now: number) {
  return enqueueTask(async () =>
    storage.write(displayLogEntry, await loadDisplayLog(storage, now)),
  );
}

/** Displays a recent notification unless this phone has handled it before. */
export function displayNotificationOnce(
  notification: InboxNotification,
  { localNotifications, storage, language, isSilent, now }: DisplayOptions,
): Promise<void> {
  const { id, kind, createdAt } = notification;
  const maxAgeMs =
    kind === 'nearby_package' ? MAX_NEARBY_ALERT_AGE_MS : MAX_AGE_MS;

  return enqueueTask(async () => {
    const { startedAt, handled } = await loadDisplayLog(storage, now);
    const isStale = createdAt < Math.max(startedAt, now - maxAgeMs);
    if (isStale || handled.some(entry => entry.id === id)) {
      return;
    }
    // Written first, so that an interruption cannot cause a second display.
    await storage.write(displayLogEntry, {
      startedAt,
      handled: [
        ...handled.filter(entry => entry.createdAt >= now - MAX_AGE_MS),
        { id, createdAt },
      ],
    });
    if (!isSilent) {
      await localNotifications.display(
        toLocalNotification(notification, language),
      );
    }
  });
}
