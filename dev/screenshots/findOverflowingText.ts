import type { Page } from 'playwright-core';

/** Every outermost `Text` and every `TextInput` has this attribute. */
const TEXT_SELECTOR = '[dir="auto"]';
/** Maps and pictures position their own labels. */
const IGNORED_AREAS = '.leaflet-container, [role="img"], [aria-hidden="true"]';
const TOLERANCE_PIXELS = 1;

/** Finds text that exceeds its parent, or the window where no scroll view reaches it. */
export function findOverflowingText(page: Page): Promise<string[]> {
  return page
    .locator(TEXT_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, { ignoredAreas, tolerance }) =>
        elements.flatMap(element => {
          if (element.closest(ignoredAreas)) {
            return [];
          }
          const ancestorStyles = [];
          for (
            let node = element.parentElement;
            node;
            node = node.parentElement
          ) {
            ancestorStyles.push(getComputedStyle(node));
          }
          const box = element.getBoundingClientRect();
          const parentBox =
            element.parentElement?.getBoundingClientRect() ?? box;
          const overflows = {
            'horizontal-overflow':
              Math.max(-box.left, box.right - innerWidth) > tolerance &&
              ancestorStyles.every(style => style.overflowX !== 'auto'),
            'vertical-overflow':
              Math.max(-box.top, box.bottom - innerHeight) > tolerance &&
              ancestorStyles.every(style => style.overflowY !== 'auto'),
            'parent-overflow':
              Math.max(
                box.right - parentBox.right,
                box.bottom - parentBox.bottom,
              ) > tolerance,
          };
          return Object.entries(overflows)
            .filter(([, isOverflowing]) => isOverflowing)
            .map(([rule]) => `${rule}: "${element.textContent}"`);
        }),
      { ignoredAreas: IGNORED_AREAS, tolerance: TOLERANCE_PIXELS },
    );
}
