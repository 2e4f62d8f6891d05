import fs from 'node:fs';
import path from 'node:path';
import { createBundleOptions } from '../../functions/bundle';
import { FUNCTIONS_DIRECTORY, RULES_FILE } from './paths';
import { LOOPBACK_HOST } from './ports';

/** The values of the parameters in functions/src/runtime/settings.ts. */
export function createServerSettings(smtpPort: number) {
  return {
    parameters: { MAIL_FROM: 'Kapsel <kapsel@example.com>' },
    secrets: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
      SIGN_IN_CODE_KEY: 'emulator-only-key',
    },
  };
}

function writeDotenvFile(file: string, values: Record<string, string>): void {
  const lines = Object.entries(values).map(
    ([name, value]) => `${name}="${value}"\n`,
  );
  fs.writeFileSync(file, lines.join(''));
}

export function copyRules(directory: string): void {
  fs.copyFileSync(RULES_FILE, path.join(directory, 'firestore.rules'));
}

export function getFunctionsBuildOptions(directory: string) {
  return {
    ...createBundleOptions(path.join(directory, 'functions')),
    entryPoints: [path.join(__dirname, 'functionsEntry.ts')],
  };
}

/**
 * Writes a Firebase project for one set of emulators, except for the functions
 * bundle. Each set has its own, so tests can run beside `npm run dev`, and no
 * emulator setting ever lands in the directory that is deployed.
 */
export function writeEmulatorProject(
  directory: string,
  smtpPort: number,
): void {
  const packageDirectory = path.join(directory, 'functions');
  fs.rmSync(directory, { recursive: true, force: true });
  fs.mkdirSync(packageDirectory, { recursive: true });

  copyRules(directory);
  fs.copyFileSync(
    path.join(FUNCTIONS_DIRECTORY, 'package.json'),
    path.join(packageDirectory, 'package.json'),
  );
  // npm puts a dependency in functions/node_modules when the root has another version.
  for (const name of ['gazetteer', 'node_modules']) {
    fs.symlinkSync(
      path.join(FUNCTIONS_DIRECTORY, name),
      path.join(packageDirectory, name),
      'junction',
    );
  }
  const { parameters, secrets } = createServerSettings(smtpPort);
  writeDotenvFile(path.join(packageDirectory, '.env.local'), parameters);
  writeDotenvFile(path.join(packageDirectory, '.secret.local'), secrets);
}
