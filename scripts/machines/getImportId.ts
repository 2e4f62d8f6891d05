import { createHash } from 'node:crypto';
import type { Machine } from '@kapsel/domain/machines';
import { toKey } from '../shared/sourceRow';

const ID_PREFIX = 'import-';
/** About 1 m, so that an export with fewer decimals gives the same id. */
const COORDINATE_DECIMALS = 5;

export type MachinePoint = Pick<Machine, 'name' | 'lat' | 'lng'>;

/** The same point gets the same id from every file, whatever its format. */
export function getImportId({ name, lat, lng }: MachinePoint): string {
  const position = [lat, lng].map(value => value.toFixed(COORDINATE_DECIMALS));
  const hash = createHash('sha256').update(`${position} ${toKey(name)}`);
  return ID_PREFIX + hash.digest('hex').slice(0, 20);
}

export function isImportId(machineId: string): boolean {
  return machineId.startsWith(ID_PREFIX);
}
