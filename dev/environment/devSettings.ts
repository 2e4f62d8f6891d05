import fs from 'node:fs';
import path from 'node:path';
import { DEV_PROJECT_ID } from '../shared/demoProject';
import { DEV_PORTS } from '../shared/devPorts';
import { createAdminEnvironment } from './adminEnvironment';
import { createServerSettings } from './emulatorProject';
import { PROJECT_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';

const DEFAULT_GEODATA_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  '../shared/geodata',
);

/** The address on which the emulators and Metro listen. A real phone needs a LAN one. */
export const LISTEN_HOST = process.env.EMULATOR_HOST || LOOPBACK_HOST;

/** The address by which this computer reaches the emulators. */
export const CONNECT_HOST =
  LISTEN_HOST === '0.0.0.0' ? LOOPBACK_HOST : LISTEN_HOST;

export function getGeodataDirectory(): string | undefined {
  if (process.env.GEODATA_DIRECTORY) {
    return path.resolve(process.env.GEODATA_DIRECTORY);
  }
  return fs.existsSync(DEFAULT_GEODATA_DIRECTORY)
    ? DEFAULT_GEODATA_DIRECTORY
    : undefined;
}

/** Makes server code in this process use the services of `npm run dev`. */
export function connectToDevServices(): void {
  const { parameters, secrets } = createServerSettings(DEV_PORTS.smtp);
  Object.assign(
    process.env,
    createAdminEnvironment(DEV_PROJECT_ID, CONNECT_HOST, DEV_PORTS),
    parameters,
    secrets,
  );
}
