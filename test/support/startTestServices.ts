import { build } from 'esbuild';
import { createAdminEnvironment } from '../../dev/environment/adminEnvironment';
import {
  getFunctionsBuildOptions,
  writeEmulatorProject,
} from '../../dev/environment/emulatorProject';
import { startEmulators } from '../../dev/environment/emulators';
import { startMailCatcher } from '../../dev/environment/mailCatcher';
import { findFreePorts, LOOPBACK_HOST } from '../../dev/environment/ports';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { startStreamProxy } from './streamProxy/startStreamProxy';
import { TEST_PROJECT_ID } from './testServices';

/**
 * Starts the emulators and the mail catcher on unused ports, and returns the
 * variables by which tests find them. No sweep runs unless a test runs it.
 */
export async function startTestServices(
  directory: string,
  addCleanup: AddCleanup,
): Promise<Record<string, string>> {
  const ports = await findFreePorts([
    'auth',
    'firestore',
    'functions',
    'smtp',
    'mailApi',
  ]);
  writeEmulatorProject(directory, ports.smtp);
  await build(getFunctionsBuildOptions(directory));
  await startMailCatcher(ports, addCleanup);
  await startEmulators(
    { directory, projectId: TEST_PROJECT_ID, host: LOOPBACK_HOST, ports },
    addCleanup,
  );
  const streamProxy = await startStreamProxy(ports.firestore, addCleanup);
  return {
    ...createAdminEnvironment(TEST_PROJECT_ID, LOOPBACK_HOST, ports),
    TEST_SERVICE_PORTS: JSON.stringify({ ...ports, streamProxy }),
  };
}
