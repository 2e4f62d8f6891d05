import type { InboxNotification } from '@kapsel/domain/notifications';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useIsForeground } from '../libs/hooks/useIsForeground';
import { useProfile } from '../libs/hooks/useProfile';
import type { DeepLink } from '../libs/utils/deepLink.utils';
import { getNotificationLink } from '../libs/utils/notification.utils';
import { useBackend } from '../services/BackendContext';
import { markNotificationsRead } from '../services/notifications.service';
import { useAppSelector } from './hooks';
import { selectMyPackagesState } from './myPackages.selectors';
import { findEntry } from './myPackages.slice';
import { selectUnread } from './notifications.slice';

export function useUnreadCount(): number {
  return useAppSelector(state => selectUnread(state).length);
}

/** The unread notifications that open `link`, newest first. */
export function useUnreadForLink({ target, packageId }: DeepLink) {
  const unread = useAppSelector(selectUnread);
  return useMemo(
    () =>
      unread.filter(notification => {
        const link = getNotificationLink(notification);
        return link.target === target && link.packageId === packageId;
      }),
    [unread, target, packageId],
  );
}

/** Omits the messages of reservations that preceded the current one. */
export function useUnreadMessageCount(packageId: string): number {
  const reservedAt = useAppSelector(state => {
    const { giver, collector } = selectMyPackagesState(state).lists;
    const entry =
      findEntry(giver, packageId) ?? findEntry(collector, packageId);
    return entry?.listing.reservedAt ?? 0;
  });
  return useUnreadForLink({ target: 'messages', packageId }).filter(
    ({ createdAt }) => createdAt >= reservedAt,
  ).length;
}

export function useMarkRead() {
  const backend = useBackend();
  const { crashReporter } = useDevice();
  const { id: userId } = useProfile();

  return useCallback(
    (notifications: readonly InboxNotification[]) => {
      const unreadIds = notifications
        .filter(({ readAt }) => readAt === null)
        .map(({ id }) => id);
      if (unreadIds.length > 0) {
        markNotificationsRead(backend, userId, unreadIds).catch(
          crashReporter.reportError,
        );
      }
    },
    [backend, userId, crashReporter],
  );
}

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}

/** For the screen that `link` opens: marks its notifications read while it is visible. */
export function useMarkReadWhileVisible(link: DeepLink, isLoaded = true): void {
  const unread = useUnreadForLink(link);
  const markRead = useMarkRead();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible && isLoaded) {
      markRead(unread);
    }
  }, [isVisible, isLoaded, unread, markRead]);
}
