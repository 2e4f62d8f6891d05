import type { PickupHours } from '@kapsel/domain/packages';
import { formatMinuteOfDay } from '../../libs/utils/minuteOfDay.utils';

export function formatPickupHours(hours: PickupHours): string {
  return `${formatMinuteOfDay(hours.fromMinute)}–${formatMinuteOfDay(hours.toMinute)}`;
}
