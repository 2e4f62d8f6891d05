import type { Browser, BrowserContextOptions } from 'playwright-core';
import { launchBrowser, openPhone } from '../../../dev/environment/browser';
import { findFreePorts, LOOPBACK_HOST } from '../../../dev/environment/ports';
import { compilePreview, startPreview } from '../../../dev/environment/preview';
import { closePhone } from '../../../dev/screenshots/closePhone';
import type { Cleanup } from '../../../scripts/shared/runCommand';
import type { PhoneSettings } from '../../../dev/preview/phoneSettings';
import { getTestPorts, TEST_PROJECT_ID } from '../../support/testServices';

// With an empty cache, Metro compiles the app and all its libraries.
const START_TIMEOUT_MS = 600_000;
const TEST_TIMEOUT_MS = 300_000;

/** Serves the preview against the test emulators. Call it once at the top of a file. */
export function setUpPreview() {
  jest.setTimeout(TEST_TIMEOUT_MS);
  const cleanups: Cleanup[] = [];
  let browser: Browser;
  let origin: string;

  beforeAll(async () => {
    browser = await launchBrowser();
    cleanups.push(() => browser.close());
    const ports = { ...getTestPorts(), ...(await findFreePorts(['preview'])) };
    origin = await startPreview(
      {
        projectId: TEST_PROJECT_ID,
        emulatorHost: LOOPBACK_HOST,
        ports,
        isReleaseMode: true,
      },
      cleanup => cleanups.push(cleanup),
    );
    const buildError = await compilePreview(origin);
    if (buildError) {
      throw new Error(buildError);
    }
  }, START_TIMEOUT_MS);

  afterEach(() =>
    Promise.all(
      browser
        .contexts()
        .flatMap(context => context.pages())
        .map(closePhone),
    ),
  );
  afterAll(() => Promise.all(cleanups.map(cleanup => cleanup())));

  return {
    /** Each call opens a separate phone. `login` takes the id from `createUser`. */
    openPhone: (
      settings?: Partial<PhoneSettings>,
      pageOptions?: BrowserContextOptions,
    ) => openPhone(browser, origin, settings, pageOptions),
    async openPanel() {
      const page = await browser.newPage();
      await page.goto(origin, { timeout: START_TIMEOUT_MS });
      return page;
    },
  };
}
