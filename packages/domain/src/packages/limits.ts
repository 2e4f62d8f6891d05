import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common';

export const RESERVATION_DURATION_MS = 3 * HOUR_MS;
export const COMPLETION_DELAY_MS = 72 * HOUR_MS;
export const DEFAULT_AVAILABILITY_MS = 48 * HOUR_MS;
export const MAX_AVAILABILITY_MS = 7 * DAY_MS;
/** How far a phone's clock may run ahead of the server's. */
export const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

export const MAX_ACTIVE_RESERVATIONS = 3;
export const RESERVATION_LIMIT_WINDOW_MS = DAY_MS;
export const MAX_RESERVATIONS_WITHOUT_PICKUP = 6;
export const MAX_UNCONFIRMED_RESERVATIONS = 25;
export const NO_SHOW_WINDOW_MS = 30 * DAY_MS;

export const MAX_BAG_COUNT = 20;
export const NOTE_MIN_LENGTH = 5;
export const NOTE_MAX_LENGTH = 200;
export const ADDRESS_LABEL_MAX_LENGTH = 120;

export const PHOTO_MAX_DIMENSION = 1600;
export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;
export const PHOTO_RETENTION_MS = 30 * DAY_MS;

/** The exact point is never further than this from the public point. */
export const FUZZ_RADIUS_METERS = 150;
