import type { Profile } from '@kapsel/domain/users';
import { render } from '@testing-library/react-native';
import { DEMO_SETTINGS } from '../../dev/shared/demoProject';
import { signInAs } from '../../dev/shared/signInAs';
import { App } from '../../src/App';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from '../fakes/createFakeDevice';
import { createUser } from './admin';
import { connectPhone } from './app/connectPhone';

export interface RenderAppOptions extends FakeDeviceOptions {
  /** The signed-in account: a new one by default, or null for none. */
  user?: Profile | null;
  /** A device prepared by the test, instead of the device options. */
  device?: FakeDevice;
}

type Connection = Awaited<ReturnType<typeof connectPhone>>;

export type Phone = ReturnType<typeof render> &
  Omit<Connection, 'disconnect'> & {
    /** The account that was signed in at the first launch. */
    user: Profile;
    device: FakeDevice;
    /** Ends the app and launches it again with the same storage. */
    restartApp(options?: { isOnline?: boolean }): Promise<Phone>;
  };

const runningApps = new Set<() => Promise<void>>();

afterEach(() => Promise.all([...runningApps].map(stopApp => stopApp())));

function launchApp(
  device: FakeDevice,
  user: Profile,
  { disconnect, ...connection }: Connection,
): Phone {
  const view = render(
    <App
      device={device}
      backend={connection.backend}
      settings={DEMO_SETTINGS}
    />,
  );

  async function stopApp() {
    runningApps.delete(stopApp);
    view.unmount();
    await disconnect();
  }
  runningApps.add(stopApp);

  async function restartApp({ isOnline = true } = {}) {
    await stopApp();
    return launchApp(device, user, await connectPhone(device, isOnline));
  }
  return Object.assign(view, connection, { user, device, restartApp });
}

/**
 * Launches the real app on a fake device, against the emulators. Each call is
 * a separate phone; with more than one, query the result instead of `screen`.
 */
export async function renderApp(
  options: RenderAppOptions = {},
): Promise<Phone> {
  const { device = createFakeDevice(options), isOnline = true } = options;
  const language = options.language === 'pl' ? 'pl' : 'en';
  const user =
    options.user === undefined ? await createUser({ language }) : options.user;

  const connection = await connectPhone(device, true);
  if (user) {
    await signInAs(connection.backend.auth, user.id);
  }
  await connection.setOnline(isOnline);
  return launchApp(device, user, connection);
}
