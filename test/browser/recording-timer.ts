import type { Page } from '@playwright/test';

/** Waits until the timer on screen shows at least `seconds`, which is below 60. */
export async function waitForRecordedSeconds(
  page: Page,
  seconds: number,
): Promise<void> {
  await page.waitForFunction(
    minSeconds =>
      Number(
        document
          .querySelector('[role=timer]')
          ?.textContent?.match(/:([\d.]+)/)?.[1],
      ) >= minSeconds,
    seconds,
  );
}
