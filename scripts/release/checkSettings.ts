// Gradle and Xcode run this before every release build.
import { parse } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import { parseBuildSettings } from '../../src/device/settings/parseBuildSettings';

function checkSettingsFile(fileName: string, expectedEnvironment: string) {
  if (!existsSync(fileName)) {
    throw new Error('The file is missing. Copy .env.example and fill it in.');
  }
  const { environment } = parseBuildSettings(parse(readFileSync(fileName)));
  if (environment !== expectedEnvironment) {
    throw new Error(
      `APP_ENVIRONMENT is ${environment}, expected ${expectedEnvironment}.`,
    );
  }
}

const [buildEnvironment = 'production'] = process.argv.slice(2);
const settingsFileName = `.env.${buildEnvironment}`;

try {
  checkSettingsFile(settingsFileName, buildEnvironment);
} catch (error) {
  // Xcode lists a line with the prefix "error:" as a build error.
  console.error(`error: ${settingsFileName}: ${(error as Error).message}`);
  process.exitCode = 1;
}
