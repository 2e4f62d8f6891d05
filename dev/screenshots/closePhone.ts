import type { Page } from 'playwright-core';

const UNSUBSCRIBE_DELAY_MS = 300;

/**
 * The Firestore emulator keeps the listeners of a closed page, and runs their
 * queries on every later write. Unmounting the app first removes them.
 */
export async function closePhone(page: Page): Promise<void> {
  await page.evaluate(() => window.phone?.unmountApp());
  await page.waitForTimeout(UNSUBSCRIBE_DELAY_MS);
  await page.close();
}
