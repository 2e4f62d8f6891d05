/** Calls of one callable by one user in a day. A busy café needs about 20. */
export const PACKAGE_DAILY_QUOTA = 200;
