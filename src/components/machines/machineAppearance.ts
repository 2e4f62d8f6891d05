import {
  getMachineStatus,
  type Machine,
  type MachineStatus,
} from '@kapsel/domain/machines';
import type { IconName } from '../../device/icons/icons.types';
import type { Tone } from '../../libs/theme';

interface StatusAppearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCE: Record<MachineStatus, StatusAppearance> = {
  working: { tone: 'success', icon: 'checkmark' },
  full: { tone: 'warning', icon: 'file-tray-full' },
  out_of_order: { tone: 'error', icon: 'close' },
  unknown: { tone: 'neutral', icon: 'help' },
  unverified: { tone: 'neutral', icon: 'ellipsis-horizontal' },
};

/** A last known status keeps its icon and loses its colour. */
export function getMachineAppearance(
  machine: Machine,
  now: number,
): StatusAppearance {
  const { status, isStale } = getMachineStatus(machine, now);
  const { tone, icon } = STATUS_APPEARANCE[status];
  return { tone: isStale ? 'neutral' : tone, icon };
}
