import type { NotificationKind } from '@kapsel/domain/notifications';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../libs/theme';

export const NOTIFICATION_APPEARANCE: Record<
  NotificationKind,
  { icon: IconName; tone: Tone }
> = {
  package_reserved: { icon: 'bookmark-outline', tone: 'accent' },
  reservation_cancelled: { icon: 'arrow-undo-outline', tone: 'warning' },
  package_cancelled: { icon: 'close-circle-outline', tone: 'error' },
  reservation_timed_out: { icon: 'timer-outline', tone: 'warning' },
  package_picked_up: { icon: 'checkmark-circle-outline', tone: 'success' },
  package_expired: { icon: 'hourglass-outline', tone: 'neutral' },
  package_hidden: { icon: 'eye-off-outline', tone: 'error' },
  package_missing: { icon: 'help-circle-outline', tone: 'warning' },
  message_received: { icon: 'chatbubble-outline', tone: 'info' },
  nearby_package: { icon: 'location-outline', tone: 'accent' },
};
