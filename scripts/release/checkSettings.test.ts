import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from './projectRoot';

const COMPLETE_SETTINGS = `
APP_ENVIRONMENT=production
FIREBASE_API_KEY=api-key
FIREBASE_APP_ID=app-id
FIREBASE_PROJECT_ID=kapsel
SENTRY_DSN=https://key@sentry.example.com/1
GOOGLE_MAPS_API_KEY=maps-key
OPERATOR_NAME=Kapsel sp. z o.o.
OPERATOR_ADDRESS=ul. Długa 1, Warszawa
OPERATOR_EMAIL=kontakt@example.com
`;

function runCheck(environment, files) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kapsel-settings-'));
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), content);
  }
  const result = spawnSync(
    process.execPath,
    [
      path.join(PROJECT_ROOT, 'node_modules/tsx/dist/cli.mjs'),
      path.join(__dirname, 'checkSettings.ts'),
      environment,
    ],
    { cwd: directory, encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return result;
}

test('accepts complete settings', () => {
  const result = runCheck('production', {
    '.env.production': COMPLETE_SETTINGS,
  });

  expect(result).toMatchObject({ status: 0, stderr: '' });
});

test('names every setting that .env.example leaves empty', () => {
  const example = readFileSync(path.join(PROJECT_ROOT, '.env.example'), 'utf8');

  const { status, stderr } = runCheck('staging', { '.env.staging': example });

  expect(status).toBe(1);
  expect(stderr.match(/\b[A-Z]+_[A-Z_]+/g)).toEqual(
    example.match(/^\w+(?==)/gm),
  );
});

test('names a malformed setting', () => {
  const { stderr } = runCheck('production', {
    '.env.production': COMPLETE_SETTINGS.replace('https://key@', ''),
  });

  expect(stderr).toContain('SENTRY_DSN must be');
});

test('rejects production settings in a staging build', () => {
  const { stderr } = runCheck('staging', { '.env.staging': COMPLETE_SETTINGS });

  expect(stderr).toContain('APP_ENVIRONMENT is production, expected staging');
});

test('names a missing settings file', () => {
  expect(runCheck('staging', {}).stderr).toContain(
    '.env.staging: The file is missing',
  );
});
