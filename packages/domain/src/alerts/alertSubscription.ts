import { z } from 'zod';
import { documentIdSchema, timestampSchema } from '../common';
import { coordinatesSchema } from '../geo';
import { pickupHoursSchema } from '../packages';

export const ALERT_RADII_METERS = [500, 1000, 2000, 5000] as const;
export const ALERT_MIN_VALUES = [0, 5, 10, 20] as const;
export const ALERT_DAILY_CAPS = [1, 3, 5, 10] as const;

export const alertSettingsSchema = z.object({
  center: coordinatesSchema,
  radiusMeters: z.literal(ALERT_RADII_METERS),
  minValue: z.literal(ALERT_MIN_VALUES),
  /** In Polish time. The range wraps past midnight when from > to. */
  quietHours: pickupHoursSchema.nullable(),
  dailyCap: z.literal(ALERT_DAILY_CAPS),
  isEmailEnabled: z.boolean(),
});

export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const DEFAULT_QUIET_HOURS = { fromMinute: 22 * 60, toMinute: 7 * 60 };

export const DEFAULT_ALERT_SETTINGS: Omit<AlertSettings, 'center'> = {
  radiusMeters: 1000,
  minValue: 0,
  quietHours: DEFAULT_QUIET_HOURS,
  dailyCap: 5,
  isEmailEnabled: false,
};

/** `alertSubscriptions/{userId}`, readable by its owner. `center` is fuzzed. */
export const alertSubscriptionSchema = alertSettingsSchema.extend({
  userId: documentIdSchema,
  updatedAt: timestampSchema,
});

export type AlertSubscription = z.infer<typeof alertSubscriptionSchema>;
