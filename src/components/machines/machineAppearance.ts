import type { MachineStatus } from '@kapsel/domain/machines';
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
