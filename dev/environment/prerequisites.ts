import { spawnSync } from 'node:child_process';
import which from 'which';
import { CommandError } from '../../scripts/shared/CommandError';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` stub on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError(
      'Java is missing. Install JDK 21 or later; the Firestore emulator runs on it.',
    );
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new CommandError(
      'The Firebase CLI is missing. Install it with: npm install --global firebase-tools',
    );
  }
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = (configuredPath ? [configuredPath] : CHROMIUM_COMMANDS)
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new CommandError(
      'Chromium is missing. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return executablePath;
}
