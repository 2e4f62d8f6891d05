import { DEMO_POSITION } from '../../dev/shared/demoPosition';
import type { Device } from '../../src/device/device.types';
import type { Position } from '../../src/device/location/location.types';
import { createFakeCamera } from './fakeCamera';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocalNotifications } from './fakeLocalNotifications';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { createFakeNetwork } from './fakeNetwork';
import {
  createFakePermissions,
  type PermissionStatuses,
} from './fakePermissions';
import { createFakeStorage } from './fakeStorage';
import { FakeDateTimePicker, FakeIconView, FakeImageView } from './fakeViews';

export interface FakeDeviceOptions {
  language?: string;
  isOnline?: boolean;
  permissions?: Partial<PermissionStatuses>;
  /** Null means that the phone gets no location fix. */
  position?: Position | null;
  initialUrl?: string | null;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** An online English phone with every permission granted, unless told otherwise. */
export function createFakeDevice(options: FakeDeviceOptions = {}) {
  const {
    language = 'en',
    isOnline = true,
    position = DEMO_POSITION,
    initialUrl = null,
  } = options;
  const permissions = createFakePermissions(options.permissions);
  const device = {
    ...createFakeCamera(),
    ...createFakeMap(),
    DateTimePicker: FakeDateTimePicker,
    IconView: FakeIconView,
    ImageView: FakeImageView,
    appearance: { setColorScheme: jest.fn() },
    backgroundTasks: { register: jest.fn().mockResolvedValue(undefined) },
    clipboard: { copyText: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    haptics: { trigger: jest.fn() },
    links: createFakeLinks(initialUrl),
    locale: { getPreferredLanguageCodes: () => [language] },
    localNotifications: createFakeLocalNotifications(),
    location: createFakeLocation(position, permissions),
    network: createFakeNetwork(isOnline),
    permissions,
    photoPicker: { pickPhoto: jest.fn().mockResolvedValue(null) },
    secureStorage: createFakeStorage(),
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
    },
    splashScreen: { hide: jest.fn().mockResolvedValue(undefined) },
    storage: createFakeStorage(),
    tileStore: { install: jest.fn().mockResolvedValue(undefined) },
  };
  return device satisfies Device;
}
