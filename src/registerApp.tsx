import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { runBackgroundTask } from './backgroundTask';
import type { Device } from './device/device.types';
import type { AppSettings } from './libs/settings';
import type { Backend } from './services/backend.service';

/** Registers the root component and the background task of a phone build. */
export function registerApp(
  device: Device,
  backend: Backend,
  settings: AppSettings,
): void {
  const { backgroundTasks, crashReporter } = device;

  function Root() {
    return <App device={device} backend={backend} settings={settings} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  backgroundTasks
    .register(() =>
      runBackgroundTask({ device, backend }).catch(crashReporter.reportError),
    )
    .catch(crashReporter.reportError);
}
