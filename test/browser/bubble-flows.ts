import type { Page } from '@playwright/test';
import { getTranslator } from './controls';
import { dragAlongPaths, getElementPoint } from './touch';

/** Switches the open bubble to handwriting and writes a row of loops. */
export async function writeOnPad(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await page.getByRole('radio', { name: t('bubble.handwrite') }).tap();
  const start = await getElementPoint(
    page.getByLabel(t('bubble.inkPad')),
    0.25,
  );
  const path = Array.from({ length: 30 }, (_, index) => ({
    x: start.x + index * 6 + 18 * Math.sin(index * 0.8),
    y: start.y + 34 * Math.cos(index * 0.8),
  }));
  await dragAlongPaths(page, path);
}
