import '../browser/register-assets';
import { getPuppet } from '../../src/catalog/puppets';
import { createPuppetCharacter } from '../../src/project/create-node';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import {
  chooseAddOption,
  getTimelinePoint,
  openScene,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { addMotion, previewMotion } from '../browser/motion-flows';
import { addLibraryPuppet } from '../browser/project-flows';
import { measureArtwork } from '../browser/stage-pixels';
import { tapPoints } from '../browser/touch';
import { buildScene } from '../builders/scenes';

const SCENE = buildScene({
  background: { kind: 'color', color: '#000000' },
  nodes: [createPuppetCharacter(getPuppet('juniper'), { x: 600, y: 972 })],
});

test('a preview walks across the stage and leaves the scene unchanged', async ({
  page,
}) => {
  await openScene(page, SCENE);
  await previewMotion(page, 'Walk');
  await expect
    .poll(async () => (await measureArtwork(page)).centerX)
    .toBeGreaterThan(700);

  await getButton(page, 'Close').tap();
  expect(await readSavedScene(page)).toEqual(SCENE);
});

test('a slow, repeated dance starts at the playhead and extends the scene', async ({
  page,
}) => {
  await openScene(page, SCENE);
  await scrubToFrame(page, 60);
  await previewMotion(page, 'Dance');
  await page.getByRole('radio', { name: 'Slow' }).tap();
  await getButton(page, 'Repeat: 1×').tap();
  await getButton(page, 'Add Dance at 0:02.5').tap();
  expect(await readSavedScene(page)).toMatchObject({
    durationFrames: 232,
    nodes: [
      {
        poseTrack: {
          blocks: [{ name: 'Dance', startFrame: 60, endFrame: 231 }],
        },
      },
    ],
  });
});

test('deleting the steps of a walk deletes its path', async ({ page }) => {
  await openScene(page, SCENE);
  await addMotion(page, 'Walk');
  await tapPoints(page, await getTimelinePoint(page, 24, 30));
  await getButton(page, 'Delete').tap();
  expect(await readSavedScene(page)).toMatchObject({
    nodes: [
      { poseTrack: { keyframes: [] }, transformTrack: { keyframes: [] } },
    ],
  });
});

test('without a character, the panel leads to the Puppet Library and back', async ({
  page,
}) => {
  await openScene(page, buildScene());
  await chooseAddOption(page, 'Motion');
  await expect(page.getByText('Add a character first')).toBeVisible();
  await getButton(page, 'Choose a Puppet').tap();
  await addLibraryPuppet(page, 'Mina');
  await expect(getButton(page, 'Add Wave at 0:00.0')).toBeVisible();
});

test('every control of the Motions panel has a role, a label and a 44 px target', async ({
  page,
}) => {
  await openScene(page, SCENE);
  await previewMotion(page, 'Walk');
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
