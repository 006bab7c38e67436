import { expect, type Page, test } from '@playwright/test';
import { listAccessibilityFaults } from '../browser/accessibility';
import { waitForFrame } from '../browser/preview';

/** Longer than the app's longest entrance animation. */
const SETTLE_DELAY_MS = 400;

function listTruncatedText(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        '[dir=auto]:not(input, textarea)',
      ),
    ]
      .filter(
        text =>
          text.scrollWidth > text.clientWidth ||
          text.scrollHeight > text.clientHeight * 1.25,
      )
      .map(text => text.innerText),
  );
}

/**
 * Writes build/screenshots/<viewport>/<theme>/<name>.png, where `name` is <screen>-<state>,
 * logs truncated text for review, and asserts that every control has a role, a label and a 44 px target.
 * `beforeCapture` runs once the screen has loaded.
 */
export async function captureScreen(
  page: Page,
  name: string,
  beforeCapture?: () => Promise<void>,
): Promise<Buffer> {
  const [viewport, theme] = test.info().project.name.split('-');
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      document.querySelector('[role=img][aria-busy=true]') === null &&
      [...document.images].every(image => image.complete),
  );
  await beforeCapture?.();
  await waitForFrame(page);
  const png = await page.screenshot({
    path: `build/screenshots/${viewport}/${theme}/${name}.png`,
  });
  expect
    .soft(
      await listAccessibilityFaults(page),
      `accessibility faults in ${name}`,
    )
    .toEqual([]);
  const truncatedText = await listTruncatedText(page);
  if (truncatedText.length > 0) {
    console.log(`truncated text in ${name}: ${truncatedText.join(' | ')}`);
  }
  return png;
}
