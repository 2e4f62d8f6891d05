import type { EmulatorPorts } from '../shared/devPorts';

/** The variables that point the Admin SDK at the emulators. */
export function createAdminEnvironment(
  projectId: string,
  host: string,
  ports: EmulatorPorts,
) {
  return {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
