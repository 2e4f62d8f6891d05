import { useState, useSyncExternalStore } from 'react';
import type { PhoneController } from '../phoneController';
import {
  getPhonePath,
  parsePhoneSettings,
  type PhoneSettings,
} from '../phoneSettings';

const subscribeToNothing = () => () => {};

/** Launches the phone page in a frame and follows its state. */
export function usePhone() {
  const [launch, setLaunch] = useState({
    count: 0,
    settings: parsePhoneSettings(window.location.search),
  });
  const [controller, setController] = useState<PhoneController>();
  const state = useSyncExternalStore(
    controller?.subscribe ?? subscribeToNothing,
    () => controller?.getState(),
  );
  const settings = state?.settings ?? launch.settings;

  function relaunchApp(update: Partial<PhoneSettings> = {}) {
    setController(undefined);
    setLaunch({
      count: launch.count + 1,
      settings: { ...settings, login: undefined, link: undefined, ...update },
    });
  }

  return {
    launchCount: launch.count,
    path: getPhonePath(launch.settings),
    onFrameLoad: (frame: HTMLIFrameElement) =>
      setController(frame.contentWindow?.phone),
    controller,
    state,
    settings,
    relaunchApp,
  };
}

export type Phone = ReturnType<typeof usePhone>;
