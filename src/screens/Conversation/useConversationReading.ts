import { useEffect, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { getConversationNotificationId } from '../../libs/utils/notification.utils';
import { useAppDispatch } from '../../store/hooks';
import {
  useIsScreenVisible,
  useMarkReadWhileVisible,
  useUnreadForLink,
} from '../../store/notifications.hooks';
import { visibleConversationChanged } from '../../store/notifications.slice';

/**
 * Marks the conversation read and silences its notifications while it is on
 * screen. Returns the time of the oldest message that was unread when it loaded.
 */
export function useConversationReading(
  packageId: string,
  isLoaded: boolean,
): number | null {
  const dispatch = useAppDispatch();
  const { localNotifications, crashReporter } = useDevice();
  const isVisible = useIsScreenVisible();
  const link = { target: 'messages', packageId } as const;
  const unread = useUnreadForLink(link);
  const [unreadSince, setUnreadSince] = useState<number | null>();
  useMarkReadWhileVisible(link, isLoaded);

  if (isLoaded && unreadSince === undefined) {
    setUnreadSince(unread[unread.length - 1]?.createdAt ?? null);
  }

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    dispatch(visibleConversationChanged(packageId));
    localNotifications
      .cancel(getConversationNotificationId(packageId))
      .catch(crashReporter.reportError);
    return () => {
      dispatch(visibleConversationChanged(null));
    };
  }, [isVisible, packageId, dispatch, localNotifications, crashReporter]);

  return unreadSince ?? null;
}
