import type { LocalNotifications } from '../../../src/device/localNotifications/localNotifications.types';
import type { PhoneController, ShownNotification } from '../phoneController';

export function createPreviewNotifications(
  phone: PhoneController,
): LocalNotifications {
  const getOtherNotifications = (id: string) =>
    phone.getState().notifications.filter(other => other.id !== id);
  const addNotification = async (notification: ShownNotification) =>
    phone.setState({
      notifications: [notification, ...getOtherNotifications(notification.id)],
    });

  return {
    setChannelName: async () => {},
    display: notification => addNotification({ ...notification, fireAt: null }),
    schedule: (notification, { fireAt }) =>
      addNotification({ ...notification, fireAt }),
    getScheduledIds: async () =>
      phone
        .getState()
        .notifications.filter(({ fireAt }) => fireAt !== null)
        .map(({ id }) => id),
    cancel: async id =>
      phone.setState({ notifications: getOtherNotifications(id) }),
    cancelAll: async () => phone.setState({ notifications: [] }),
    getInitialUrl: async () => null,
    subscribeToTaps: phone.subscribeToNotificationTaps,
  };
}
