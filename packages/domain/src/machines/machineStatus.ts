import { HOUR_MS, MINUTE_MS } from '../common';
import type { Machine } from './machine';

export const REPORT_COOLDOWN_MS = 10 * MINUTE_MS;
export const MAJORITY_WINDOW_MS = 30 * MINUTE_MS;
export const STATUS_FRESH_MS = 6 * HOUR_MS;
export const STATUS_EXPIRY_MS = 24 * HOUR_MS;

export type MachineStatus = Machine['status'] | 'unknown';

export interface CurrentMachineStatus {
  status: MachineStatus;
  /** True from 6 h to 24 h after the last report, when the status is only the last known. */
  isStale: boolean;
}

type StatusFields = Pick<Machine, 'status' | 'statusUpdatedAt'>;

export function getMachineStatus(
  { status, statusUpdatedAt }: StatusFields,
  now: number,
): CurrentMachineStatus {
  if (statusUpdatedAt === null) {
    return { status: 'unverified', isStale: false };
  }
  const ageMs = now - statusUpdatedAt;
  if (ageMs >= STATUS_EXPIRY_MS) {
    return { status: 'unknown', isStale: false };
  }
  return { status, isStale: ageMs >= STATUS_FRESH_MS };
}

export function isWorkingNow(machine: StatusFields, now: number): boolean {
  const { status, isStale } = getMachineStatus(machine, now);
  return status === 'working' && !isStale;
}
