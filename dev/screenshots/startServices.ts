import path from 'node:path';
import { CommandError } from '../../scripts/shared/CommandError';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { startTestServices } from '../../test/support/startTestServices';
import { getTestPorts, TEST_PROJECT_ID } from '../../test/support/testServices';
import { createAdminEnvironment } from '../environment/adminEnvironment';
import { buildGazetteerOnce } from '../environment/gazetteer';
import { BUILD_DIRECTORY } from '../environment/paths';
import { findFreePorts, LOOPBACK_HOST } from '../environment/ports';
import { assertEmulatorPrerequisites } from '../environment/prerequisites';
import { startPreview } from '../environment/preview';
import type { PreviewEnvironment } from '../shared/previewEnvironment';

/** Starts emulators and a preview on unused ports, and returns the preview's origin. */
export async function startServices(addCleanup: AddCleanup): Promise<string> {
  assertEmulatorPrerequisites();
  await buildGazetteerOnce(addCleanup);
  console.log('Starting the emulators…');
  const directory = path.join(BUILD_DIRECTORY, 'emulators/screenshots');
  Object.assign(process.env, await startTestServices(directory, addCleanup));
  const ports = { ...getTestPorts(), ...(await findFreePorts(['preview'])) };
  return startPreview(
    {
      projectId: TEST_PROJECT_ID,
      emulatorHost: LOOPBACK_HOST,
      ports,
      isReleaseMode: true,
    },
    addCleanup,
  );
}

/** Makes server code in this process use the emulators of the preview at `origin`. */
export async function connectToPreview(origin: string): Promise<void> {
  const response = await fetch(`${origin}/environment.json`).catch(() => null);
  if (!response?.ok) {
    throw new CommandError(
      `No preview answers at ${origin}. Start it with: npm run dev`,
    );
  }
  const { projectId, emulatorHost, ports }: PreviewEnvironment =
    await response.json();
  Object.assign(
    process.env,
    createAdminEnvironment(projectId, emulatorHost, ports),
  );
}
