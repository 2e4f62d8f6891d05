import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { EmulatorPorts } from '../shared/devPorts';
import type { AddCleanup } from '../../scripts/shared/runCommand';
import { CommandError } from '../../scripts/shared/CommandError';
import { stopProcess } from './childProcess';
import { findFreePorts, LOOPBACK_HOST } from './ports';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

export interface EmulatorOptions {
  /** A directory written by `writeEmulatorProject`. */
  directory: string;
  projectId: string;
  host: string;
  ports: EmulatorPorts;
  onOutputLine?(line: string): void;
}

async function writeConfig({ directory, host, ports }: EmulatorOptions) {
  const internalPorts = await findFreePorts([
    'hub',
    'logging',
    'eventarc',
    'tasks',
    'websocket',
  ]);
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', ignore: ['gazetteer', 'node_modules'] },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: internalPorts.websocket,
      },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: internalPorts.hub },
      logging: { host: LOOPBACK_HOST, port: internalPorts.logging },
      eventarc: { host: LOOPBACK_HOST, port: internalPorts.eventarc },
      tasks: { host: LOOPBACK_HOST, port: internalPorts.tasks },
      ui: { enabled: false },
      // Test files isolate their data by project id.
      singleProjectMode: false,
    },
  };
  fs.writeFileSync(
    path.join(directory, 'firebase.json'),
    JSON.stringify(config, null, 2),
  );
}

/**
 * Gives the CLI a settings directory of its own, with no signed-in account and
 * no news to fetch, so that the emulators never contact Google.
 */
function createOfflineEnvironment(directory: string): NodeJS.ProcessEnv {
  const configDirectory = path.join(directory, 'config');
  fs.mkdirSync(path.join(configDirectory, 'configstore'), { recursive: true });
  fs.writeFileSync(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: configDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
}

/** Resolves when the Auth, Firestore and Functions emulators accept requests. */
export async function startEmulators(
  options: EmulatorOptions,
  addCleanup: AddCleanup,
): Promise<void> {
  const { directory, projectId, onOutputLine } = options;
  await writeConfig(options);
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${projectId}`,
      '--non-interactive',
    ],
    {
      cwd: directory,
      env: createOfflineEnvironment(directory),
      stdio: ['ignore', 'pipe', 'inherit'],
      // In its own process group the CLI receives exactly one SIGINT. A second
      // one, from the terminal, would make it exit without stopping Java.
      detached: true,
    },
  );
  addCleanup(() => stopProcess(child));

  const logFile = path.join(directory, 'emulators.log');
  await new Promise<void>((resolve, reject) => {
    let lastLine = '';
    const rejectStart = () =>
      reject(
        new CommandError(
          `The emulators did not start: ${lastLine} (${logFile})`,
        ),
      );
    createInterface(child.stdout).on('line', line => {
      fs.appendFileSync(logFile, `${line}\n`);
      onOutputLine?.(line);
      lastLine = line.trim() || lastLine;
      if (line.includes(READY_MESSAGE)) {
        resolve();
      } else if (line.includes(LOAD_FAILURE_MESSAGE)) {
        rejectStart();
      }
    });
    child.on('close', rejectStart);
  });
}
