// The entry of a debug build: the real device, with Firebase on the emulators.
import './polyfills';
import { createPhoneDevice } from '../../src/device/createPhoneDevice';
import { registerApp } from '../../src/registerApp';
import { createSecurePersistence } from '../../src/services/authPersistence.service';
import { createEmulatorBackend } from '../shared/createEmulatorBackend';
import { DEMO_SETTINGS, DEV_PROJECT_ID } from '../shared/demoProject';
import { DEV_PORTS } from '../shared/devPorts';
import { getEmulatorHost } from './getEmulatorHost';

const device = createPhoneDevice(null);
const backend = createEmulatorBackend({
  projectId: DEV_PROJECT_ID,
  host: getEmulatorHost(),
  ports: DEV_PORTS,
  persistence: createSecurePersistence(device.secureStorage),
});

registerApp(device, backend, DEMO_SETTINGS);
