import type { BarcodeRead } from '../../src/device/camera/camera.types';
import type { LocalNotification } from '../../src/device/localNotifications/localNotifications.types';
import { createEmitter } from '../shared/createEmitter';
import type { PhoneSettings } from './phoneSettings';

/** Something that the app handed to the system, such as a file or a link. */
export interface Activity {
  kind: 'file' | 'text' | 'link' | 'clipboard' | 'settings' | 'error';
  title: string;
  content: string;
}

export interface ShownNotification extends LocalNotification {
  /** Null once displayed; otherwise the time for which it is scheduled. */
  fireAt: number | null;
}

export interface PhoneState {
  settings: PhoneSettings;
  userId: string | null;
  notifications: ShownNotification[];
  activities: Activity[];
}

export type PhoneController = ReturnType<typeof createPhoneController>;

declare global {
  interface Window {
    /** Set on the phone page, for the panel and for browser tests. */
    phone?: PhoneController;
  }
}

/** The state of the simulated phone, which every stand-in reads and writes. */
export function createPhoneController(settings: PhoneSettings) {
  const changes = createEmitter<PhoneState>();
  const barcodes = createEmitter<BarcodeRead>();
  const links = createEmitter<string>();
  const notificationTaps = createEmitter<string>();
  const unmountRequests = createEmitter<void>();
  let state: PhoneState = {
    settings,
    userId: null,
    notifications: [],
    activities: [],
  };

  function setState(update: Partial<PhoneState>): void {
    state = { ...state, ...update };
    changes.emit(state);
  }

  return {
    getState: () => state,
    setState,
    subscribe: changes.subscribe,
    updateSettings: (update: Partial<PhoneSettings>) =>
      setState({ settings: { ...state.settings, ...update } }),
    /** Calls `onValue` with the current value, then on every change. */
    watchSetting<Name extends keyof PhoneSettings>(
      name: Name,
      onValue: (value: PhoneSettings[Name]) => void,
    ): () => void {
      let lastValue = state.settings[name];
      onValue(lastValue);
      return changes.subscribe(() => {
        if (state.settings[name] !== lastValue) {
          lastValue = state.settings[name];
          onValue(lastValue);
        }
      });
    },
    recordActivity: (activity: Activity) =>
      setState({ activities: [activity, ...state.activities] }),
    scanBarcode(value: string): void {
      const formatsByLength = { 8: 'ean-8', 12: 'upc-a' } as const;
      const format = formatsByLength[value.length as 8 | 12] ?? 'ean-13';
      barcodes.emit({ value, format });
    },
    subscribeToBarcodes: barcodes.subscribe,
    openLink: links.emit,
    subscribeToLinks: links.subscribe,
    tapNotification: notificationTaps.emit,
    subscribeToNotificationTaps: notificationTaps.subscribe,
    unmountApp: unmountRequests.emit,
    subscribeToUnmountRequests: unmountRequests.subscribe,
  };
}
