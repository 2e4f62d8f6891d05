import './src/device/polyfills';
import Config from 'react-native-config';
import { createPhoneDevice } from './src/device/createPhoneDevice';
import { parseBuildSettings } from './src/device/settings/parseBuildSettings';
import { registerApp } from './src/registerApp';
import { createSecurePersistence } from './src/services/authPersistence.service';
import { createBackend } from './src/services/backend.service';

const { environment, sentryDsn, firebaseOptions, appSettings } =
  parseBuildSettings(Config);
const device = createPhoneDevice({ dsn: sentryDsn, environment });
const backend = createBackend({
  options: firebaseOptions,
  persistence: createSecurePersistence(device.secureStorage),
});

registerApp(device, backend, appSettings);
