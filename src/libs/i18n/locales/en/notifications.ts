export const notifications = {
  title: 'Notifications',
  channelName: 'Packages and messages',
  unreadButton_one: 'Notifications, {{count}} unread',
  unreadButton_other: 'Notifications, {{count}} unread',
  inbox: {
    unread: 'Unread',
    unreadCount_one: '{{count}} unread',
    unreadCount_other: '{{count}} unread',
    markAllRead: 'Mark all read',
    messageCount_one: '{{count}} message',
    messageCount_other: '{{count}} messages',
    emptyTitle: 'No notifications yet',
    emptyMessage:
      'Reservations, messages and new packages near you will show up here.',
    setUpAlerts: 'Set up nearby alerts',
    retention: 'Notifications are kept for 30 days.',
  },
  reminder: {
    title: '30 minutes left',
    body: 'Pick up the {{value}} package by {{time}}, or cancel your reservation.',
  },
  permission: {
    title: 'Notifications are off on this phone',
    requestable: 'Turn them on so you hear about reservations and messages.',
    blocked: 'Allow them for Kapsel in Settings.',
    turnOn: 'Turn on',
  },
  settings: {
    title: 'Notification settings',
    email: 'E-mail me what I miss',
    emailHint:
      'Reservations, cancellations and messages unread after 2 minutes go to {{email}}.',
    deliveryHint:
      'While Kapsel is closed, phone notifications can be late or not arrive. E-mail does not depend on the app.',
    mutedHint: 'Whatever you turn off still appears in your inbox.',
    nearbyAlerts: 'Nearby alerts',
    nearbyAlertsHint: 'Area, minimum value and quiet hours',
    offline: 'Connect to change these settings.',
    sections: {
      giving: 'When you give',
      collecting: 'When you collect',
      handover: 'Handover',
    },
    kinds: {
      package_reserved: 'Package reserved',
      reservation_cancelled: 'Reservation cancelled',
      package_missing: 'Package not found',
      package_expired: 'Listing expired',
      package_hidden: 'Listing hidden',
      package_cancelled: 'Package withdrawn',
      nearby_package: 'New packages nearby',
      message_received: 'Messages',
      package_picked_up: 'Package picked up',
      reservation_timed_out: 'Reservation running out',
    },
  },
};
