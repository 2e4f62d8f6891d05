import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  type Backend,
  createBackend,
} from '../../src/services/backend.service';
import type { EmulatorPorts } from './devPorts';

interface EmulatorBackendOptions {
  projectId: string;
  host: string;
  ports: EmulatorPorts;
  persistence: Persistence;
  appName?: string;
}

/** The app's own Firebase clients, pointed at the emulators. */
export function createEmulatorBackend({
  projectId,
  host,
  ports,
  ...backendOptions
}: EmulatorBackendOptions): Backend {
  const backend = createBackend({
    options: { projectId, apiKey: 'emulator' },
    ...backendOptions,
  });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
