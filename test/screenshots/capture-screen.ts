import { type Page, test } from '@playwright/test';
import { waitForFrame } from '../browser/preview';

/** Longer than the app's longest entrance animation. */
const SETTLE_DELAY_MS = 400;

/** Writes build/screenshots/<viewport>/<theme>/<name>.png, where `name` is <screen>-<state>. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const [viewport, theme] = test.info().project.name.split('-');
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      document.querySelector('[role=img][aria-busy=true]') === null &&
      [...document.images].every(image => image.complete),
  );
  await waitForFrame(page);
  await page.screenshot({
    path: `build/screenshots/${viewport}/${theme}/${name}.png`,
  });
}
