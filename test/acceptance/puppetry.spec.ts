import '../browser/register-assets';
import { getPuppet } from '../../src/catalog/puppets';
import { createPuppetCharacter } from '../../src/project/create-node';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import { setPermissionStatus } from '../browser/device-state';
import {
  getJointPosition,
  openScene,
  readSavedScene,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import {
  holdAndDrag,
  openPuppetry,
  performDrag,
  startTake,
  stopTake,
} from '../browser/motion-flows';
import { setAppState, waitForFrame } from '../browser/preview';
import { getCommitCount, installCommitCounter } from '../browser/react-commits';
import { liftFingers } from '../browser/touch';
import { createMicrophoneOptions } from '../browser/voice-flows';
import { SPEECH_PATH } from '../builders/audio-signals';
import { buildScene } from '../builders/scenes';

const SCENE = buildScene({
  durationFrames: 12,
  nodes: [createPuppetCharacter(getPuppet('juniper'), { x: 1200, y: 972 })],
});
const PELVIS = getJointPosition(SCENE, 'torso');
const LEFTWARD = { x: -500, y: 0 };

test.use(createMicrophoneOptions(SPEECH_PATH));

test.beforeEach(async ({ page }) => {
  await installCommitCounter(page);
  await openScene(page, SCENE);
  await openPuppetry(page);
});

async function startSpokenDrag(page) {
  await page.getByRole('switch').tap();
  await expect(page.getByRole('switch')).toBeChecked();
  await startTake(page);
  await holdAndDrag(page, PELVIS, LEFTWARD);
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
}

async function expectSpokenTake(page) {
  expect(await readSavedScene(page)).toMatchObject({
    nodes: [{ poseTrack: { blocks: [{ name: 'Performance' }] } }],
    audioClips: [{ speakerCharacterId: SCENE.nodes[0].id }],
  });
}

test('a dragged puppet turns and walks to the finger, past the end of the scene', async ({
  page,
}) => {
  await performDrag(page, PELVIS, LEFTWARD);
  const { nodes, durationFrames } = await readSavedScene(page);
  expect(nodes[0].transformTrack.keyframes.at(-1)).toMatchObject({
    frame: durationFrames - 1,
    value: { x: expect.closeTo(700, -1), isTurned: true },
  });
});

test('a dragged hand moves its arm and not the body', async ({ page }) => {
  const wrist = getJointPosition(SCENE, 'leftHand');
  await performDrag(page, wrist, { x: 30, y: -180 });
  const scene = await readSavedScene(page);
  const [{ poseTrack, transformTrack }] = scene.nodes;
  const wristYs = poseTrack.keyframes.map(
    ({ frame }) => getJointPosition(scene, 'leftHand', frame).y,
  );
  expect(wrist.y - Math.min(...wristYs)).toBeGreaterThan(120);
  expect(transformTrack.keyframes).toEqual([]);
});

test('one undo removes both the movement and the speech of a take', async ({
  page,
}) => {
  await startSpokenDrag(page);
  await liftFingers(page);
  await stopTake(page);
  await expectSpokenTake(page);
  await getButton(page, 'Close').tap();
  await getButton(page, 'Undo').tap();
  expect(await readSavedScene(page)).toEqual(SCENE);
});

test('going to the background keeps the partial take', async ({ page }) => {
  await startSpokenDrag(page);
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await expect(page.getByText('We saved what you recorded')).toBeVisible();
  await expectSpokenTake(page);
});

test('leaving the editor keeps the partial take', async ({ page }) => {
  await startSpokenDrag(page);
  await liftFingers(page);
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'New Project')).toBeVisible();
  await expectSpokenTake(page);
});

test('a take continues when the phone is rotated', async ({ page }) => {
  await startSpokenDrag(page);
  await liftFingers(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await stopTake(page);
  await expectSpokenTake(page);
});

test('a blocked microphone leaves the voice off and leads to Settings', async ({
  page,
}) => {
  await setPermissionStatus(page, 'microphone', 'blocked');
  await page.getByRole('switch').tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('recording causes no React render per frame', async ({ page }) => {
  await startTake(page);
  await holdAndDrag(page, PELVIS, LEFTWARD);
  const readCounts = async () => ({
    commitCount: await getCommitCount(page),
    timerSeconds: Number(
      (await page.getByRole('timer').innerText()).split(':')[1],
    ),
  });
  const before = await readCounts();
  for (let index = 0; index < 20; index++) {
    await waitForFrame(page);
  }
  const after = await readCounts();
  // The timer renders once per second, and the project's thumbnail may be captured.
  expect(after.commitCount - before.commitCount).toBeLessThanOrEqual(
    after.timerSeconds - before.timerSeconds + 2,
  );
});

test('every control of the Perform panel has a role, a label and a 44 px target', async ({
  page,
}) => {
  await setPermissionStatus(page, 'microphone', 'blocked');
  await page.getByRole('switch').tap();
  await getButton(page, 'Open Settings').waitFor();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
