import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import which from 'which';
import { PROJECT_DIRECTORY } from './environment/paths';

function startWithCommands(commands: string[]) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'kapsel-path-'));
  for (const command of commands) {
    fs.symlinkSync(which.sync(command), path.join(directory, command));
  }
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/start.ts'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, PATH: directory },
      encoding: 'utf8',
      timeout: 30_000,
    },
  );
  fs.rmSync(directory, { recursive: true });
  return result;
}

test('without Java, npm run dev fails with one line', () => {
  expect(startWithCommands(['firebase'])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Java is missing\..*\n$/),
  });
});

test('without the Firebase CLI, npm run dev fails with one line', () => {
  expect(startWithCommands(['java'])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The Firebase CLI is missing\..*\n$/),
  });
});
