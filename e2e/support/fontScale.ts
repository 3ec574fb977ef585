import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
  } | null;
}

/** Makes `useWindowDimensions` report `fontScale`, which is a constant 1 in the preview's bundle. */
export async function stubWindowFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /fontScale: ?1,/g,
      `fontScale:${fontScale},`,
    );
    await route.fulfill({ response, body });
  });
}

/**
 * Scales the texts that are rendered now as a phone would; a browser has no font scale.
 * The scaling props of `Text` do not reach the DOM, so they are read from React's fibers.
 */
export async function applyFontScale(
  page: Page,
  fontScale: number,
): Promise<void> {
  await page
    .locator(
      ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled])',
    )
    .evaluateAll((elements: HTMLElement[], scale) => {
      const texts = elements.map(element => {
        let fiber: Fiber | null = Object.entries(element).find(([key]) =>
          key.startsWith('__reactFiber'),
        )?.[1];
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
          fiber = fiber.return;
        }
        const { fontSize, lineHeight } = getComputedStyle(element);
        const props = fiber?.memoizedProps ?? {};
        const setScale = (factor: number) => {
          element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
          element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
        };
        const maxScale =
          props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
        const factor = Math.min(scale, maxScale ?? scale);
        return { element, props, setScale, factor };
      });
      for (const { element, setScale, factor } of texts) {
        element.dataset.scaled = 'true';
        setScale(factor);
      }
      for (const { element, props, setScale, factor } of texts) {
        if (
          props.adjustsFontSizeToFit &&
          element.scrollWidth > element.clientWidth
        ) {
          setScale((factor * (element.clientWidth - 2)) / element.scrollWidth);
        }
      }
    }, fontScale);
}
