import type { InboxNotification } from '@kapsel/domain/notifications';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useAccountStorage } from '../libs/hooks/useAccountStorage';
import { useProfile } from '../libs/hooks/useProfile';
import { useSubscription } from '../libs/hooks/useSubscription';
import { useLanguage } from '../libs/i18n';
import { useBackend } from '../services/BackendContext';
import { subscribeToUnreadNotifications } from '../services/notifications.service';
import {
  displayNotificationOnce,
  startDisplayLog,
} from '../services/notifications/displayNotification';
import { createPushReceiver } from '../services/notifications/pushReceiver';
import {
  REMINDER_KIND,
  syncReservationReminders,
} from '../services/notifications/reservationReminders';
import { useAppDispatch, useAppSelector } from './hooks';
import { selectPackageList } from './myPackages.selectors';
import {
  selectVisibleConversationId,
  unreadReceived,
} from './notifications.slice';

/** The Firestore SDK serves this query and the receiver's with one listener. */
function useUnreadSync() {
  const dispatch = useAppDispatch();
  const { id: userId } = useProfile();
  const { data } = useSubscription(subscribeToUnreadNotifications, [userId]);

  useEffect(() => {
    if (data) {
      dispatch(unreadReceived(data));
    }
  }, [data, dispatch]);
}

/** Returns true once the phone is ready to display notifications. */
function useNotificationDisplay(): boolean {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const backend = useBackend();
  const device = useDevice();
  const storage = useAccountStorage();
  const { id: userId, mutedNotificationKinds } = useProfile();
  const visibleConversationId = useAppSelector(selectVisibleConversationId);
  const [isRegistered, setIsRegistered] = useState(false);
  const { localNotifications, crashReporter } = device;

  const channelName = t('channelName');
  const receiver = useMemo(
    () => createPushReceiver({ backend, device, userId, channelName }),
    [backend, device, userId, channelName],
  );

  const displayMessage = useEffectEvent((notification: InboxNotification) => {
    const { kind, packageId } = notification;
    const isOnScreen =
      kind === 'message_received' && packageId === visibleConversationId;
    displayNotificationOnce(notification, {
      localNotifications,
      storage,
      language,
      isSilent: isOnScreen || mutedNotificationKinds.includes(kind),
      now: Date.now(),
    }).catch(crashReporter.reportError);
  });

  useEffect(() => {
    Promise.all([receiver.register(), startDisplayLog(storage, Date.now())])
      .then(() => setIsRegistered(true))
      .catch(crashReporter.reportError);
  }, [receiver, storage, crashReporter]);

  useEffect(() => {
    if (isRegistered) {
      return receiver.onMessage(notification => displayMessage(notification));
    }
  }, [isRegistered, receiver]);

  return isRegistered;
}

function useReservationReminders(isRegistered: boolean) {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const { localNotifications, crashReporter } = useDevice();
  const isMuted = useProfile().mutedNotificationKinds.includes(REMINDER_KIND);
  const { isLoaded, entries } = useAppSelector(state =>
    selectPackageList(state, 'collector'),
  );
  const isReady = isRegistered && isLoaded;

  useEffect(() => {
    if (isReady) {
      const options = { localNotifications, language, t, isMuted };
      syncReservationReminders(entries, options).catch(
        crashReporter.reportError,
      );
    }
  }, [
    isReady,
    entries,
    localNotifications,
    language,
    t,
    isMuted,
    crashReporter,
  ]);
}

/** Keeps unread counts, system notifications and reminders in step with the server. */
export function useNotificationsSync(): void {
  useUnreadSync();
  const isRegistered = useNotificationDisplay();
  useReservationReminders(isRegistered);
}
