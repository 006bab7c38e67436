import { writeOnPad } from '../browser/bubble-flows';
import { getButton } from '../browser/controls';
import {
  getTimelinePoint,
  openScene,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { measureArtwork } from '../browser/stage-pixels';
import { dragFinger, getElementPoint, tapPoints } from '../browser/touch';
import { buildScene } from '../builders/scenes';

const background = { kind: 'color', color: '#000000' };

test('a bubble is drawn only between its start and end', async ({ page }) => {
  await openScene(page, buildScene({ background }));
  await scrubToFrame(page, 24);
  await getButton(page, 'Add Bubble').tap();
  await page.getByRole('radio', { name: 'Shout' }).tap();
  await page.getByRole('textbox').fill('Boo!');
  const start = await getElementPoint(
    page.getByRole('slider', { name: 'Timing, minimum' }),
  );
  const end = await getElementPoint(
    page.getByRole('slider', { name: 'Timing, maximum' }),
  );
  await dragFinger(page, end, { ...end, x: (start.x + end.x) / 2 });
  await getButton(page, 'Save Bubble').tap();

  const visibilities = [];
  for (const frame of [12, 40, 66]) {
    await scrubToFrame(page, frame);
    visibilities.push((await measureArtwork(page)).area > 0);
  }
  expect(visibilities).toEqual([false, true, false]);
});

test('handwriting survives reopening and saving its bubble', async ({
  page,
}) => {
  await openScene(page, buildScene());
  await getButton(page, 'Add Text').tap();
  await writeOnPad(page);
  await getButton(page, 'Save Text').tap();
  const [{ ink }] = (await readSavedScene(page)).bubbles;
  await tapPoints(page, await getTimelinePoint(page, 24, 22));
  await getButton(page, 'Edit').tap();
  await page.getByRole('radio', { name: 'Thought' }).tap();
  await getButton(page, 'Save Bubble').tap();

  expect(ink.bounds.width).toBeGreaterThan(300);
  expect((await readSavedScene(page)).bubbles).toMatchObject([
    { style: 'thought', ink },
  ]);
});

test('closing with typed text asks first', async ({ page }) => {
  await openScene(page, buildScene());
  await getButton(page, 'Add Bubble').tap();
  await page.getByRole('textbox').fill('Hello');
  await getButton(page, 'Close').tap();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
