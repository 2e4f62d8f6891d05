import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type Page,
} from 'playwright-core';
import {
  FRAMES,
  getPhonePath,
  type PhoneSettings,
} from '../preview/phoneSettings';
import { findChromium } from './prerequisites';

const LAUNCH_TIMEOUT_MS = 180_000;
// The Firestore emulator delays some replies to a browser by up to 15 s.
const ACTION_TIMEOUT_MS = 60_000;

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Opens the preview's phone page with storage of its own, as a separate phone. */
export async function openPhone(
  browser: Browser,
  previewOrigin: string,
  settings: Partial<PhoneSettings> = {},
  pageOptions: BrowserContextOptions = {},
): Promise<Page> {
  const { width, height } = FRAMES[settings.frame ?? 'regular'];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Warsaw',
    ...pageOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(previewOrigin + getPhonePath(settings), {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  await page
    .locator('#splash:not([role="alert"])')
    .waitFor({ state: 'detached' });
  const [launchError] = await page.locator('#splash').allTextContents();
  if (launchError !== undefined) {
    throw new Error(`The app did not launch: ${launchError}`);
  }
  return page;
}
