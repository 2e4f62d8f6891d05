import { deleteApp } from 'firebase/app';
import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST } from '../../../dev/environment/ports';
import { createEmulatorBackend } from '../../../dev/shared/createEmulatorBackend';
import { createSecurePersistence } from '../../../src/services/authPersistence.service';
import type { FakeDevice } from '../../fakes/createFakeDevice';
import { getTestPorts, TEST_PROJECT_ID } from '../testServices';
import { startProxy } from './startProxy';

// Auth stores its session under the app's name, which a restart must keep.
const appNamesByDevice = new WeakMap<FakeDevice, string>();

/** Creates the Firebase clients of one run of the app on `device`. */
export async function connectPhone(device: FakeDevice, isOnline: boolean) {
  const ports = getTestPorts();
  const authProxy = await startProxy(ports.auth);
  const functionsProxy = await startProxy(ports.functions);
  const appName = appNamesByDevice.get(device) ?? randomUUID();
  appNamesByDevice.set(device, appName);

  const backend = createEmulatorBackend({
    projectId: TEST_PROJECT_ID,
    host: LOOPBACK_HOST,
    ports: {
      auth: authProxy.port,
      firestore: ports.streamProxy,
      functions: functionsProxy.port,
    },
    persistence: createSecurePersistence(device.secureStorage),
    appName,
  });

  /** Cuts or restores Firestore, Auth and the callables, and tells the app. */
  async function setOnline(value: boolean): Promise<void> {
    authProxy.setMode(value ? 'online' : 'offline');
    functionsProxy.setMode(value ? 'online' : 'offline');
    await (value ? enableNetwork : disableNetwork)(backend.firestore);
    device.network.setOnline(value);
  }
  await setOnline(isOnline);

  return {
    backend,
    setOnline,
    /** Breaks only the callables, while the phone still reports a connection. */
    setCallableMode: functionsProxy.setMode,
    getCalledFunctionNames: () =>
      functionsProxy.requestPaths.map(path => path.split('/').at(-1)),
    async disconnect(): Promise<void> {
      await terminate(backend.firestore);
      await deleteApp(backend.auth.app);
      await Promise.all([authProxy.close(), functionsProxy.close()]);
    },
  };
}
