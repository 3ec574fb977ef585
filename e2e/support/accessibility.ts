import type { Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;
const MIN_TARGET_SIZE = 44;

/** Lists the controls of the current screen that have no accessible name. */
export async function findUnnamedControls(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.map(role =>
    page.getByRole(role, { name: /^\s*$/ }),
  ).reduce((all, locator) => all.or(locator));
  return controls.evaluateAll(elements =>
    elements.map(element => `no name: ${element.outerHTML.slice(0, 200)}`),
  );
}

/** Lists the controls of the current screen that are narrower or lower than `MIN_TARGET_SIZE`. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  // The system draws a switch, and `hitSlop`, which a browser ignores, enlarges its target.
  const controls = CONTROL_ROLES.filter(role => role !== 'switch')
    .map(role => page.getByRole(role))
    .reduce((all, locator) => all.or(locator));
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(
          element =>
            Math.min(element.offsetWidth, element.offsetHeight) < minSize,
        )
        .map(
          ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
            `${offsetWidth}×${offsetHeight}: ${ariaLabel ?? textContent}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Lists the texts and controls that cross a side of the screen outside a horizontal scroll view. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page
    .locator('[dir="auto"], [role="button"], input, textarea')
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .evaluateAll(elements => {
      const isScrollable = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isScrollable(element.parentElement));
      return elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return (
            (left < -1 || right > window.innerWidth + 1) &&
            !isScrollable(element.parentElement)
          );
        })
        .map(element => `overflow: ${element.textContent}`);
    });
}
