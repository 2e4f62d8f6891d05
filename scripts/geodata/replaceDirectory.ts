import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';

/** `directory` changes only after `writeFiles` has succeeded, and by renaming. */
export function replaceDirectory<Result>(
  directory: string,
  writeFiles: (stagingDirectory: string) => Result,
): Result {
  // A sibling is on the same file system, which a rename needs.
  const workDirectory = mkdtempSync(`${directory}.tmp-`);
  const stagingDirectory = path.join(workDirectory, 'next');
  try {
    mkdirSync(stagingDirectory);
    const result = writeFiles(stagingDirectory);
    if (existsSync(directory)) {
      renameSync(directory, path.join(workDirectory, 'previous'));
    }
    renameSync(stagingDirectory, directory);
    return result;
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}
