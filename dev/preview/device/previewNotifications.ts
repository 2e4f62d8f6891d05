import type { LocalNotifications } from '../../../src/device/localNotifications/localNotifications.types';
import type { PhoneController, ShownNotification } from '../phoneController';

export function createPreviewNotifications(
  phone: PhoneController,
): LocalNotifications {
  const getOthers = (id: string) =>
    phone.getState().notifications.filter(other => other.id !== id);
  const add = async (notification: ShownNotification) =>
    phone.setState({
      notifications: [notification, ...getOthers(notification.id)],
    });

  return {
    setChannelName: async () => {},
    display: notification => add({ ...notification, fireAt: null }),
    schedule: (notification, { fireAt }) => add({ ...notification, fireAt }),
    getScheduledIds: async () =>
      phone
        .getState()
        .notifications.filter(({ fireAt }) => fireAt !== null)
        .map(({ id }) => id),
    cancel: async id => phone.setState({ notifications: getOthers(id) }),
    cancelAll: async () => phone.setState({ notifications: [] }),
    getInitialUrl: async () => null,
    subscribeToTaps: phone.subscribeToNotificationTaps,
  };
}
