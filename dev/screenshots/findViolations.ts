import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { findOverflowingText } from './findOverflowingText';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

// react-native-web takes the role from a modal that another one covers.
const AXE_CONTEXT = { exclude: '[aria-modal]:not([role])' };
const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  // Keyboard scrolling is the browser's concern. A phone's screen reader scrolls by itself.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};
const MIN_TARGET_SIZE = 44;

async function findWcagViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async ({ context, options }) =>
      (await window.axe.run(context, options)).violations,
    { context: AXE_CONTEXT, options: AXE_OPTIONS },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(
      'button, input, textarea, [role="button"], [role="link"], [role="tab"], [role="radio"], [role="checkbox"]',
    )
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => !element.closest('[aria-hidden="true"]'))
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            element =>
              `target-size: "${element.ariaLabel ?? element.textContent}" is ${element.offsetWidth}x${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Describes each accessibility violation of the screen that `page` shows. */
export async function findViolations(page: Page): Promise<string[]> {
  return [
    ...(await findWcagViolations(page)),
    ...(await findSmallTargets(page)),
    ...(await findOverflowingText(page)),
  ];
}
