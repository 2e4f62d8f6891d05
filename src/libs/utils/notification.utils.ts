import type { Language } from '@kapsel/domain/common';
import {
  getNotificationText,
  type NotificationText,
  type PushPayload,
} from '@kapsel/domain/notifications';
import type { LocalNotification } from '../../device/localNotifications/localNotifications.types';
import { type DeepLink, formatDeepLink } from './deepLink.utils';
import { formatMoney } from './formatNumber.utils';

export function getNotificationLink({
  kind,
  packageId,
}: PushPayload): DeepLink {
  return {
    target: kind === 'message_received' ? 'messages' : 'package',
    packageId,
  };
}

export function formatNotification(
  payload: PushPayload,
  language: Language,
): NotificationText {
  const value = formatMoney(payload.estValue, language);
  return getNotificationText(payload, language, value);
}

/** The messages about one package share a system notification. */
export function getConversationNotificationId(packageId: string): string {
  return `messages-${packageId}`;
}

export function toLocalNotification(
  payload: PushPayload,
  language: Language,
): LocalNotification {
  const link = getNotificationLink(payload);
  return {
    ...formatNotification(payload, language),
    id:
      link.target === 'messages'
        ? getConversationNotificationId(link.packageId)
        : payload.id,
    url: formatDeepLink(link),
  };
}
