import {
  type Auth,
  browserLocalPersistence,
  onAuthStateChanged,
  signOut,
} from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import type { Device } from '../../../src/device/device.types';
import { clearAccountStorage } from '../../../src/services/storage.service';
import { createEmulatorBackend } from '../../shared/createEmulatorBackend';
import { DEMO_SETTINGS } from '../../shared/demoProject';
import { signInAs } from '../../shared/signInAs';
import { createPreviewDevice } from '../device/createPreviewDevice';
import { fetchEnvironment } from '../fetchEnvironment';
import type { PhoneController } from '../phoneController';
import { simulateNetwork } from './simulateNetwork';
import { simulateTextScale } from './simulateTextScale';

async function switchAccount(auth: Auth, device: Device, login: string) {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== login) {
    await clearAccountStorage(device.storage);
    await (login === 'none' ? signOut(auth) : signInAs(auth, login));
  }
}

export async function launchApp(phone: PhoneController): Promise<void> {
  const { projectId, emulatorHost, ports } = await fetchEnvironment();
  const device = createPreviewDevice(phone);
  const backend = createEmulatorBackend({
    projectId,
    host: emulatorHost,
    ports,
    persistence: browserLocalPersistence,
  });

  const { login } = phone.getState().settings;
  if (login) {
    await switchAccount(backend.auth, device, login);
  }
  onAuthStateChanged(backend.auth, user =>
    phone.setState({ userId: user?.uid ?? null }),
  );
  simulateNetwork(phone, backend.firestore, ports.functions);
  simulateTextScale(phone);

  const root = createRoot(document.getElementById('root') as HTMLElement);
  phone.subscribeToUnmountRequests(() => root.unmount());
  root.render(
    <App device={device} backend={backend} settings={DEMO_SETTINGS} />,
  );
}
