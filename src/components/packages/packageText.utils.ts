import type { PickupHours } from '@kapsel/domain/packages';

/** Joins the parts that are present with middle dots. */
export function joinTextParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${Math.floor(minuteOfDay / 60)}:${minutes}`;
}

export function formatPickupHours(hours: PickupHours): string {
  return `${formatMinuteOfDay(hours.fromMinute)}–${formatMinuteOfDay(hours.toMinute)}`;
}
