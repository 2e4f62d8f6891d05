import type { PickupHours } from '@kapsel/domain/packages';
import { formatMinuteOfDay } from '../../libs/utils/minuteOfDay.utils';

/** Joins the parts that are present with middle dots. */
export function joinTextParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatPickupHours(hours: PickupHours): string {
  return `${formatMinuteOfDay(hours.fromMinute)}–${formatMinuteOfDay(hours.toMinute)}`;
}
