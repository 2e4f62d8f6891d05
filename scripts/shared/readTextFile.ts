import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { CommandError } from './CommandError';

export async function readTextFile(
  filePath: string,
  encoding: string,
): Promise<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  // npm runs a script in the project's root, and INIT_CWD is where it was typed.
  const bytes = await readFile(
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  try {
    return decoder.decode(bytes);
  } catch {
    throw new CommandError(
      `${filePath} is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding: ` +
        `--encoding windows-1250 for Polish Excel's plain CSV, --encoding utf-16le for its Unicode Text.`,
    );
  }
}
