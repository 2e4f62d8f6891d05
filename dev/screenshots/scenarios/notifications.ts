import type { Scenario } from '../scenario.types';
import {
  captureScreen,
  closeSheet,
  goBack,
  goOffline,
  pressControl,
  selectTab,
  waitForText,
} from '../steps';

const openProfile = selectTab('navigation.tabs.Profile.title');

export const NOTIFICATIONS_SCENARIOS: Record<string, Scenario> = {
  blockedNotifications: {
    account: 'collector',
    settings: { notifications: 'blocked' },
    steps: [
      openProfile,
      pressControl('profile.links.notifications'),
      captureScreen('inbox', 'permissionDenied'),
      goBack,
      pressControl('profile.links.nearbyAlerts'),
      captureScreen('nearbyAlerts', 'permissionDenied'),
      pressControl('alerts.changeArea'),
      captureScreen('alertArea'),
      closeSheet,
      pressControl('alerts.turnOff'),
      captureScreen('nearbyAlerts', 'confirmation'),
      closeSheet,
      goOffline,
      captureScreen('nearbyAlerts', 'cached'),
      goBack,
      pressControl('profile.links.notifications'),
      pressControl('notifications.settings.title'),
      captureScreen('notificationSettings', 'offline'),
    ],
  },
  mutedAlerts: {
    account: 'remoteCollector',
    steps: [
      openProfile,
      pressControl('profile.links.nearbyAlerts'),
      waitForText('alerts.muted'),
      captureScreen('nearbyAlerts', 'muted'),
    ],
  },
};
