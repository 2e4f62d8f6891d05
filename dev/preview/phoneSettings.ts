import { z } from 'zod';
import { DEMO_POSITION } from '../shared/demoPosition';

export const FRAMES = {
  small: { width: 320, height: 568, topInset: 20, bottomInset: 0 },
  regular: { width: 390, height: 844, topInset: 47, bottomInset: 34 },
  large: { width: 430, height: 932, topInset: 59, bottomInset: 34 },
};

const permissionSchema = z
  .enum(['granted', 'requestable', 'blocked', 'unavailable'])
  .default('granted');

/** The URL parameters of the phone page. */
const phoneSettingsSchema = z.strictObject({
  /** A uid to sign in as, or `none`. Without it the stored session stays. */
  login: z.string().optional(),
  link: z.string().optional(),
  theme: z.enum(['light', 'dark']).default('light'),
  language: z.enum(['en', 'pl']).default('en'),
  frame: z.enum(['small', 'regular', 'large']).default('regular'),
  textScale: z.enum(['1', '2']).default('1'),
  network: z.enum(['online', 'slow', 'offline']).default('online'),
  /** `lat,lng` or `lat,lng,accuracyMeters`, or `none` for a phone that gets no fix. */
  position: z
    .string()
    .regex(/^(none|-?[\d.]+,-?[\d.]+(,\d+)?)$/)
    .default(`${DEMO_POSITION.lat},${DEMO_POSITION.lng}`),
  location: permissionSchema,
  camera: permissionSchema,
  notifications: permissionSchema,
  /** The outcome of unpacking the map's tiles at launch. */
  tiles: z.enum(['installed', 'installing', 'failing']).default('installed'),
  mailApp: z.enum(['installed', 'missing']).default('installed'),
});

export type PhoneSettings = z.output<typeof phoneSettingsSchema>;

export function parsePhoneSettings(query: string): PhoneSettings {
  return phoneSettingsSchema.parse(
    Object.fromEntries(new URLSearchParams(query)),
  );
}

export function getPhonePath(settings: Partial<PhoneSettings>): string {
  const entries = Object.entries(settings).filter(([, value]) => value);
  return `/phone?${new URLSearchParams(entries)}`;
}
