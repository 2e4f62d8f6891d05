import type { Page } from 'playwright-core';

const IDLE_PERIOD_MS = 150;
const PENDING_TILES = '.leaflet-tile:not(.leaflet-tile-loaded)';
const LOADING_INDICATORS = '[data-testid="skeleton"], [aria-busy="true"]';

/** Resolves when the page has not changed for `IDLE_PERIOD_MS`. */
export function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    idlePeriodMs =>
      new Promise<void>(resolve => {
        let changedAt = performance.now();
        const observer = new MutationObserver(() => {
          changedAt = performance.now();
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        const timer = setInterval(() => {
          if (performance.now() - changedAt >= idlePeriodMs) {
            clearInterval(timer);
            observer.disconnect();
            resolve();
          }
        }, idlePeriodMs / 3);
      }),
    IDLE_PERIOD_MS,
  );
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await page
    .locator(LOADING_INDICATORS)
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'detached' });
}

export async function waitForTiles(page: Page): Promise<void> {
  await page.locator(PENDING_TILES).first().waitFor({ state: 'detached' });
}
