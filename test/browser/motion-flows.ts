import { expect, type Page } from '@playwright/test';
import { addPoints, type Point } from '../../src/geometry/point';
import type { Aspect } from '../../src/project/schema/project';
import { getButton, getTranslator } from './controls';
import { chooseAddOption, getStagePoint } from './editor-flows';
import { createLinePath, dispatchTouch, liftFingers } from './touch';

/** A take runs on the clock, so its drags must take time. */
const DRAG_STEP_MS = 60;

/** Opens the Motions panel and selects the preset with `title`. */
export async function previewMotion(page: Page, title: string): Promise<void> {
  const t = await getTranslator(page);
  await chooseAddOption(page, t('add.motion'));
  await page.getByRole('radio', { name: title, exact: true }).tap();
}

/** Adds the preset with `title` while the playhead is at frame 0. */
export async function addMotion(page: Page, title: string): Promise<void> {
  const t = await getTranslator(page);
  await previewMotion(page, title);
  await getButton(page, t('motions.add', { title, time: '0:00.0' })).tap();
}

export async function openPuppetry(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('editor.perform')).tap();
}

export async function startTake(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('puppetry.start')).tap();
  await expect(getButton(page, t('puppetry.stop'))).toBeVisible();
}

export async function stopTake(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('puppetry.stop')).tap();
  await expect(getButton(page, t('puppetry.start'))).toBeEnabled();
}

/** Drags by `offset` from `from`, both in scene units, and leaves the finger down. */
export async function holdAndDrag(
  page: Page,
  from: Point,
  offset: Point,
  aspect?: Aspect,
): Promise<void> {
  const path = createLinePath(
    await getStagePoint(page, from, aspect),
    await getStagePoint(page, addPoints(from, offset), aspect),
  );
  for (const [index, point] of path.entries()) {
    await dispatchTouch(page, index === 0 ? 'touchStart' : 'touchMove', [
      point,
    ]);
    await page.waitForTimeout(DRAG_STEP_MS);
  }
}

/** Records a take of one drag. Starts and ends in the open Perform panel. */
export async function performDrag(
  page: Page,
  from: Point,
  offset: Point,
): Promise<void> {
  await startTake(page);
  await holdAndDrag(page, from, offset);
  await liftFingers(page);
  await stopTake(page);
}
