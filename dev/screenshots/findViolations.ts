import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** Keyboard scrolling is the browser's concern. A phone's screen reader scrolls by itself. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const MIN_TARGET_SIZE = 44;

async function findWcagViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames, so the slower mode that joins their results is not needed.
    .setLegacyMode()
    // react-native-web takes the role from a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .options({ runOnly: WCAG_TAGS, resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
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

/** Finds text beyond the window's sides, except on a map or in a row that scrolls. */
function findOverflowingText(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"]')
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > window.innerWidth + 1;
        })
        .filter(element => {
          for (
            let parent = element.parentElement;
            parent;
            parent = parent.parentElement
          ) {
            if (
              parent.matches('.leaflet-container, [aria-hidden="true"]') ||
              getComputedStyle(parent).overflowX === 'auto'
            ) {
              return false;
            }
          }
          return true;
        })
        .map(element => `horizontal-overflow: "${element.textContent}"`),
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
