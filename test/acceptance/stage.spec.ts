import { createPropLayer } from '../../src/project/create-node';
import { getButton } from '../browser/controls';
import {
  addKeyAtFrame,
  chooseAddOption,
  getStagePoint,
  openScene,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { addLibraryPuppet } from '../browser/project-flows';
import { measureArtwork } from '../browser/stage-pixels';
import { dragFinger, pinchFingers } from '../browser/touch';
import { buildScene } from '../builders/scenes';

const CENTER = { x: 960, y: 540 };
const background = { kind: 'color', color: '#000000' };

function openSunScene(page) {
  return openScene(
    page,
    buildScene({ background, nodes: [createPropLayer('Sun', 'sun', CENTER)] }),
  );
}

/** Keys the active track on frame 0 and goes to frame 48, where the next gesture adds a key. */
async function beginMove(page) {
  await addKeyAtFrame(page, 0);
  const start = await measureArtwork(page);
  await scrubToFrame(page, 48);
  return start;
}

async function dragFromCenter(page, offsetX) {
  await dragFinger(
    page,
    await getStagePoint(page, CENTER),
    await getStagePoint(page, { ...CENTER, x: CENTER.x + offsetX }),
  );
}

test('a character is drawn halfway between two position keys', async ({
  page,
}) => {
  await openScene(page, buildScene({ background }));
  await chooseAddOption(page, 'Puppet');
  await addLibraryPuppet(page, 'Juniper');
  await page.getByRole('radio', { name: 'Move' }).tap();
  const start = await beginMove(page);
  await dragFromCenter(page, 600);
  await scrubToFrame(page, 24);

  expect(
    Math.abs((await measureArtwork(page)).centerX - start.centerX - 300),
  ).toBeLessThan(15);
});

test('a keyed camera pan moves the whole scene', async ({ page }) => {
  await openSunScene(page);
  await page.getByRole('radio', { name: 'Camera' }).tap();
  const start = await beginMove(page);
  await dragFromCenter(page, -400);
  await scrubToFrame(page, 12);

  expect(
    Math.abs((await measureArtwork(page)).centerX - start.centerX + 100),
  ).toBeLessThan(10);
});

for (const trackName of ['Camera', 'Sun']) {
  test(`a pinch keys the scale of the ${trackName} track`, async ({ page }) => {
    await openSunScene(page);
    await getButton(page, `Track: ${trackName}`).tap();
    const start = await beginMove(page);
    await pinchFingers(page, await getStagePoint(page, CENTER), 60, 180);
    await scrubToFrame(page, 24);

    expect(
      Math.sqrt((await measureArtwork(page)).area / start.area),
    ).toBeCloseTo(2, 1);
  });
}

test('a layer is invisible at a key with no opacity', async ({ page }) => {
  await openSunScene(page);
  await getButton(page, 'Track: Sun').tap();
  const start = await beginMove(page);
  const thumb = await page
    .getByRole('slider', { name: 'Opacity' })
    .boundingBox();
  await dragFinger(
    page,
    { x: thumb.x + 22, y: thumb.y + 22 },
    { x: 10, y: thumb.y + 22 },
  );

  expect(start.area).toBeGreaterThan(0);
  expect((await measureArtwork(page)).area).toBe(0);
});

test('a duplicate can be flipped and sent behind its original', async ({
  page,
}) => {
  await openSunScene(page);
  for (const name of ['Track: Sun', 'Duplicate', 'Flip', 'Backward']) {
    await getButton(page, name).tap();
  }
  expect(
    (await readSavedScene(page)).nodes.map(node => node.isMirrored),
  ).toEqual([true, false]);
});
