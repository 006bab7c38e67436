import { getDirectionAngle, getPolarPoint } from '../../src/geometry/angle';
import { addPoints, getDistance } from '../../src/geometry/point';
import { getButton } from '../browser/controls';
import { setFreeBytes } from '../browser/device-state';
import {
  addKeyAtFrame,
  expectPlayheadFrame,
  getJointPosition,
  getStage,
  getStagePoint,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import { createPuppetProject } from '../browser/project-flows';
import {
  dispatchTouch,
  dragFinger,
  getElementPoint,
  pinchFingers,
  tapPoints,
} from '../browser/touch';

let restScene;

function getRestJoint(page, role) {
  return getStagePoint(page, getJointPosition(restScene, role));
}

/** Keys the right upper arm at 0° on frame 0 and at 90° on frame 24. */
async function keyArmSwing(page) {
  const shoulder = await getRestJoint(page, 'rightUpperArm');
  const elbow = await getRestJoint(page, 'rightLowerArm');
  await addKeyAtFrame(page, 0);
  await scrubToFrame(page, 24);
  await dragFinger(
    page,
    elbow,
    getPolarPoint(shoulder, getDirectionAngle(shoulder, elbow) + 90, 100),
  );
  await expect(page.getByTestId('joint-angle')).toHaveText(
    'Right upper arm · 90°',
  );
  await getButton(page, 'Key').tap();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createPuppetProject(page, { title: 'Picnic' });
  await expect(async () => {
    restScene = await readSavedScene(page);
    expect(restScene.nodes).toHaveLength(1);
  }).toPass();
});

test('check 4: a bone keyed at 0° and 90° shows 45° halfway', async ({
  page,
}) => {
  await keyArmSwing(page);
  await scrubToFrame(page, 11);
  await getButton(page, 'Next frame').tap();
  await expectPlayheadFrame(page, 12);
  await expect(page.getByTestId('joint-angle')).toHaveText(
    'Right upper arm · 45°',
  );
});

test('keys are kept after a reload', async ({ page }) => {
  await keyArmSwing(page);
  const elbow = getJointPosition(
    await readSavedScene(page),
    'rightLowerArm',
    24,
  );
  await page.reload();
  await page.getByText('Picnic').tap();
  await getButton(page, 'Next key').tap();
  await tapPoints(page, await getStagePoint(page, elbow));
  await expect(page.getByTestId('joint-angle')).toHaveText(
    'Right upper arm · 90°',
  );
});

test('a pinned ankle stays in position while the hips are lowered', async ({
  page,
}) => {
  await tapPoints(page, await getRestJoint(page, 'leftFoot'));
  await page.getByRole('switch', { name: 'Pin in place' }).tap();
  const pelvis = await getRestJoint(page, 'torso');
  await dragFinger(page, pelvis, addPoints(pelvis, { x: 0, y: 10 }));

  const scene = await readSavedScene(page);
  const getDisplacement = role =>
    getDistance(
      getJointPosition(scene, role),
      getJointPosition(restScene, role),
    );
  expect(getDisplacement('torso')).toBeGreaterThan(40);
  expect(getDisplacement('leftFoot')).toBeLessThan(0.5);
});

test('a cancelled drag is not an edit', async ({ page }) => {
  const wrist = await getRestJoint(page, 'leftHand');
  await dispatchTouch(page, 'touchStart', [wrist]);
  await dispatchTouch(page, 'touchMove', [addPoints(wrist, { x: 20, y: -30 })]);
  await dispatchTouch(page, 'touchCancel');
  expect(await readSavedScene(page)).toEqual(restScene);
});

test('a zoom is not an edit', async ({ page }) => {
  await pinchFingers(
    page,
    await getElementPoint(await getStage(page)),
    60,
    160,
  );

  await expect(getButton(page, 'Zoom out')).toBeVisible();
  expect(await readSavedScene(page)).toEqual(restScene);
});

test('S2: Retry saves the edits that a full disk refused', async ({ page }) => {
  await setFreeBytes(page, 0);
  await getButton(page, 'Key').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep editing').tap();
  await setFreeBytes(page, 1e9);
  await getButton(page, 'Retry').tap();

  expect(
    (await readSavedScene(page)).nodes[0].poseTrack.keyframes,
  ).toHaveLength(1);
});

test('the project card shows a thumbnail after the editor closes', async ({
  page,
}) => {
  await getStage(page);
  await getButton(page, 'Back').tap();
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty(
    'naturalWidth',
    560,
  );
});
