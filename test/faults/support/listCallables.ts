import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Callable } from '../../../functions/src/runtime/defineCallable';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../functions/src');

function isCallable(value: unknown): value is Callable {
  return value instanceof Object && 'contract' in value && 'execute' in value;
}

/** Every callable that a server module exports, the moderators' operations included. */
export function listCallables(): Callable[] {
  const exportedValues = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .map(String)
    .filter(file => /(?<!index|\.test)\.ts$/.test(file))
    .flatMap(file => Object.values(require(path.join(SOURCE_DIRECTORY, file))));
  return [...new Set(exportedValues.filter(isCallable))];
}
