import { createPropLayer } from '../../src/project/create-node';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import {
  getTimelinePoint,
  openScene,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { listPreviewFiles } from '../browser/preview';
import { getCommitCount, installCommitCounter } from '../browser/react-commits';
import {
  dispatchTouch,
  liftFingers,
  dragFinger,
  pinchFingers,
  tapPoints,
} from '../browser/touch';
import {
  buildBubble,
  buildScene,
  buildTrack,
  buildTransform,
} from '../builders/scenes';

const FIRST_ROW_Y = 22;
const RULER_Y = -22;

function buildCameraScene(frames, properties = {}) {
  const values = Object.fromEntries(
    frames.map(frame => [frame, buildTransform({ x: frame % 100 })]),
  );
  return buildScene({
    cameraTrack: { ...buildTrack(values), ...properties },
    durationFrames: Math.max(120, frames.length),
  });
}

async function tapRow(page, frame) {
  await tapPoints(page, await getTimelinePoint(page, frame, FIRST_ROW_Y));
}

async function dragRow(page, fromFrame, toFrame, rowY = FIRST_ROW_Y) {
  await dragFinger(
    page,
    await getTimelinePoint(page, fromFrame, rowY),
    await getTimelinePoint(page, toFrame, rowY),
  );
}

async function readKeyedFrames(page) {
  return (await readSavedScene(page)).cameraTrack.keyframes.map(
    ({ frame }) => frame,
  );
}

test('a dragged key snaps to a whole second', async ({ page }) => {
  await openScene(page, buildCameraScene([0, 30]));
  await tapRow(page, 30);
  await dragRow(page, 30, 73);
  expect(await readKeyedFrames(page)).toEqual([0, 72]);
});

test('a selected key takes the chosen easing', async ({ page }) => {
  await openScene(page, buildCameraScene([30, 60]));
  await tapRow(page, 30);
  await page.getByRole('radio', { name: 'Ease in-out' }).tap();
  expect(
    (await readSavedScene(page)).cameraTrack.keyframes.map(
      ({ easing }) => easing,
    ),
  ).toEqual(['easeInOut', 'linear']);
});

test('a range selected by holding and dragging is pasted at the playhead', async ({
  page,
}) => {
  await openScene(page, buildCameraScene([0, 24, 36, 60]));
  await dispatchTouch(page, 'touchStart', [
    await getTimelinePoint(page, 14, FIRST_ROW_Y),
  ]);
  await page.waitForFunction(() =>
    window.bobbinPreview.haptics.triggeredTypes.includes('selection'),
  );
  await dispatchTouch(page, 'touchMove', [
    await getTimelinePoint(page, 48, FIRST_ROW_Y),
  ]);
  await liftFingers(page);
  await getButton(page, 'Copy').tap();
  await scrubToFrame(page, 84);
  await getButton(page, 'Paste').tap();
  expect(await readKeyedFrames(page)).toEqual([0, 24, 36, 60, 84, 96]);
});

test('a block is moved and trimmed with its keys', async ({ page }) => {
  await openScene(
    page,
    buildCameraScene([24, 48, 72], {
      blocks: [{ id: 'pan', name: 'Pan', startFrame: 24, endFrame: 72 }],
    }),
  );
  await tapRow(page, 40);
  await dragRow(page, 48, 72);
  await dragRow(page, 48, 60);
  expect(await readKeyedFrames(page)).toEqual([60, 72, 96]);
});

test("dragging a bubble's end on its track changes its timing", async ({
  page,
}) => {
  await openScene(
    page,
    buildScene({ bubbles: [buildBubble({ startFrame: 10, endFrame: 47 })] }),
  );
  await tapRow(page, 24);
  await dragRow(page, 48, 96);
  expect((await readSavedScene(page)).bubbles).toMatchObject([
    { startFrame: 10, endFrame: 95 },
  ]);
});

test('the scene menu duplicates and renames a scene', async ({ page }) => {
  await openScene(page, buildScene());
  await page.getByText('Scene 1 of 1').tap();
  await getButton(page, 'Duplicate').tap();
  await page.getByText('Scene 2 of 2').tap();
  await getButton(page, 'Rename').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Finale');
  await getButton(page, 'Save').tap();
  await expect(page.getByText('Scene 2 of 2 · Finale')).toBeVisible();
});

test('a 10 minute scene with a key on every frame mounts as many views as a 5 second one', async ({
  page,
  secondPage,
}) => {
  await openScene(secondPage, buildCameraScene([0, 30]));
  await openScene(page, buildCameraScene([...Array(14400).keys()]));
  await pinchFingers(page, await getTimelinePoint(page, 60, 100), 200, 40);
  await dragRow(page, 110, 10, 100);
  await dragRow(page, 10, 90, RULER_Y);

  await expect(page.getByRole('slider', { name: 'Playhead' })).toHaveAttribute(
    'aria-valuetext',
    /Frame ([5-9]\d\d|\d{4})$/,
  );
  const expectedCount = await secondPage
    .getByTestId('timeline')
    .locator('*')
    .count();
  await expect(page.getByTestId('timeline').locator('*')).toHaveCount(
    expectedCount,
  );
});

test('playback causes no React render', async ({ page }) => {
  await installCommitCounter(page);
  await openScene(page, { ...buildCameraScene([0, 99]), durationFrames: 2400 });
  await expect
    .poll(async () => String(await listPreviewFiles(page, '/documents/media')))
    .toContain('.jpg');
  await readSavedScene(page);
  await getButton(page, 'Play').tap();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await page.waitForTimeout(500);

  const commitCount = await getCommitCount(page);
  await page.waitForTimeout(1500);
  expect(commitCount).toBeGreaterThan(0);
  expect(await getCommitCount(page)).toBe(commitCount);
  await getButton(page, 'Pause').tap();
  await expect(page.getByRole('slider', { name: 'Playhead' })).toHaveAttribute(
    'aria-valuetext',
    /Frame \d\d/,
  );
});

test('every control of the editor has a role, a label and a 44 px target', async ({
  page,
}) => {
  await openScene(
    page,
    buildScene({ nodes: [createPropLayer('Sun', 'sun', { x: 960, y: 540 })] }),
  );
  expect(await listAccessibilityFaults(page)).toEqual([]);
  await getButton(page, 'Track: Sun').tap();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
