// The gestures of the shared controls, exercised on the Draw screen, which has all of them.
import type { Page } from '@playwright/test';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import { createDrawingProject } from '../browser/project-flows';
import {
  createLinePath,
  dispatchTouch,
  liftFingers,
  dragFinger,
  getElementPoint,
  tapPoints,
} from '../browser/touch';
import type { Point } from '../../src/geometry/point';

async function dragAndHold(page: Page, from: Point, to: Point) {
  await dispatchTouch(page, 'touchStart', [from]);
  for (const point of createLinePath(from, to)) {
    await dispatchTouch(page, 'touchMove', [point]);
  }
}

async function openColorSheet(page: Page) {
  await page.getByRole('button', { name: 'Colour' }).tap();
  const title = page.getByRole('heading', { name: 'Colour' });
  // A trial tap waits until the sheet has stopped moving.
  await title.tap({ trial: true });
  return title;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createDrawingProject(page);
});

test('a cancelled slider drag restores the value', async ({ page }) => {
  await page.getByRole('button', { name: 'Layers' }).tap();
  const thumb = page.getByRole('slider', { name: 'Opacity' });
  await thumb.tap({ trial: true });
  const start = await getElementPoint(thumb);
  await dragAndHold(page, start, { x: 20, y: start.y });
  await expect(thumb).toHaveAttribute('aria-valuetext', '0%');
  await dispatchTouch(page, 'touchCancel');
  await expect(thumb).toHaveAttribute('aria-valuetext', '100%');
});

test('an item held at the edge scrolls to the end of a reorderable list', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Layers' }).tap();
  for (let index = 0; index < 9; index++) {
    await page.getByRole('button', { name: 'Add layer' }).tap();
  }
  const handles = page.getByRole('button', { name: 'Reorder' });
  await expect(handles).toHaveCount(10);
  const start = await getElementPoint(handles.first());
  await dragAndHold(page, start, { x: start.x, y: 840 });
  await expect(handles.last()).toBeInViewport({ ratio: 1 });
  await liftFingers(page);
  await expect(handles.last()).toHaveAccessibleName('Reorder Layer 10');
});

test('dragging a sheet down closes it', async ({ page }) => {
  const start = await getElementPoint(await openColorSheet(page));
  await dragFinger(page, start, { x: start.x, y: start.y + 200 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await openColorSheet(page);
  await tapPoints(page, { x: 195, y: 80 });
  await expect(page.getByRole('dialog')).toBeHidden();
});
