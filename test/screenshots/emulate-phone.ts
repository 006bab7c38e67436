import type { Page } from '@playwright/test';

/**
 * Scales the rendered text as the system text size does. react-native-web drops
 * `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, so they are read from each element's React fibers.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page
    .locator(':is([dir=auto], input, textarea):not([data-scaled])')
    .evaluateAll((elements: HTMLElement[], systemScale) => {
      for (const element of elements) {
        const fiberKey = Object.keys(element).find(key =>
          key.startsWith('__reactFiber'),
        )!;
        let fiber = element[fiberKey];
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
          fiber = fiber.return;
        }
        const maxScale = fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
        let scale = Math.min(systemScale, maxScale);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        while (
          fiber?.memoizedProps.adjustsFontSizeToFit &&
          element.scrollWidth > element.clientWidth &&
          scale > 1
        ) {
          scale -= 0.05;
          element.style.fontSize = `calc(${fontSize} * ${scale})`;
        }
        element.dataset.scaled = '';
      }
    }, fontScale);
}

/**
 * Takes the height of a keyboard from the app and its modals, as `KeyboardAvoidingView` does,
 * and keeps the window size. Returns a function that restores the height.
 */
export async function showKeyboard(page: Page): Promise<() => Promise<void>> {
  const { width, height } = page.viewportSize()!;
  const keyboardHeight = width > height ? 209 : Math.min(336, height * 0.45);
  const style = await page.addStyleTag({
    // The transform makes the body the containing block of fixed-position modals.
    content: `html { background: gray }
      html body { height: calc(100% - ${keyboardHeight}px); transform: scale(1) }`,
  });
  return () => style.evaluate((element: Element) => element.remove());
}
