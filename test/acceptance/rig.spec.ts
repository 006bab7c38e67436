import type { Page } from '@playwright/test';
import { getPolarPoint } from '../../src/geometry/angle';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import { ARM_JOINTS } from '../browser/draw-flows';
import {
  getJointPosition,
  getStagePoint,
  readSavedScene,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import {
  addMouth,
  createRiggedArm,
  createRiggedBiped,
  finishRig,
  getRigCanvas,
  readSavedCharacter,
} from '../browser/rig-flows';
import {
  dragAlongPaths,
  dragFinger,
  getElementPoint,
  pinchFingers,
  tapPoints,
} from '../browser/touch';

const { shoulder, elbow, hand } = ARM_JOINTS;
/** The radius of the limit arc, in logical pixels. */
const ARC_RADIUS = 68;

function getReadout(page: Page, jointName: string) {
  return page.getByRole('group', { name: jointName });
}

test.beforeEach(({ page }) => openApp(page));

test('check 2: the elbow never passes its limit of 90°', async ({ page }) => {
  const convertPoint = await createRiggedArm(page);
  await tapPoints(page, convertPoint(elbow));
  await expect(page.getByRole('switch', { name: 'IK' })).toBeChecked();
  for (const angles of [
    [180, 160, 120, 90],
    [180, 200, 270, 360],
  ]) {
    await dragAlongPaths(
      page,
      angles.map(angle =>
        getPolarPoint(convertPoint(elbow), angle, ARC_RADIUS),
      ),
    );
  }
  await expect(page.getByText('0° to 90°')).toBeVisible();

  await getButton(page, 'Test').tap();
  await dragFinger(
    page,
    convertPoint(hand),
    convertPoint({ x: shoulder.x + 60, y: shoulder.y + 120 }),
  );
  await expect(
    getReadout(page, 'Joint 2').getByText('90°', { exact: true }),
  ).toBeVisible();

  await getButton(page, 'Reset pose').tap();
  await dragFinger(
    page,
    convertPoint(hand),
    convertPoint({ x: hand.x + 120, y: hand.y + 500 }),
  );
  await expect(
    getReadout(page, 'Joint 2').getByText('0°', { exact: true }),
  ).toBeVisible();
});

test('check 3: a pinned shoulder stays in position while the hand is dragged', async ({
  page,
}) => {
  const convertPoint = await createRiggedArm(page);
  // A third bone makes the second joint a shoulder that the chain would otherwise move.
  const fingertip = { x: hand.x, y: hand.y + 350 };
  const target = { x: elbow.x - 200, y: elbow.y + 600 };
  await tapPoints(page, convertPoint(fingertip));
  await getButton(page, 'Test').tap();
  const positionText = getReadout(page, 'Joint 2').getByText(/^x \d+/);
  const restPosition = await positionText.innerText();
  await dragFinger(page, convertPoint(fingertip), convertPoint(target));
  await expect(positionText).not.toHaveText(restPosition);

  await getButton(page, 'Edit rig').tap();
  await tapPoints(page, convertPoint(elbow));
  await page.getByRole('switch', { name: 'Pin' }).tap();
  await getButton(page, 'Test').tap();
  await dragFinger(page, convertPoint(fingertip), convertPoint(target));
  await expect(getReadout(page, 'Joint 2').getByText(/°$/)).not.toHaveText(
    '0°',
  );
  await expect(positionText).toHaveText(restPosition);
});

test('Test mode stores no pose, and Back keeps the bones', async ({ page }) => {
  const convertPoint = await createRiggedArm(page);
  await getButton(page, 'Test').tap();
  await dragFinger(page, convertPoint(hand), convertPoint({ x: 800, y: 1500 }));
  await getButton(page, 'Back').tap();
  await getButton(page, 'Back').tap();
  await expect(await getRigCanvas(page)).toBeHidden();
  expect((await readSavedCharacter(page)).poseTrack.constantValue).toEqual({
    x: 0,
    y: 0,
    angles: [0, 0],
  });
});

test('undo restores a deleted joint and stops at the drawing', async ({
  page,
}) => {
  await createRiggedArm(page);
  await getButton(page, 'Delete joint').tap();
  for (const expectedCount of ['2 bones', '1 bone', '1 bone', '0 bones']) {
    await getButton(page, 'Undo').tap();
    await expect(
      page.getByText(`Character 1 · ${expectedCount}`),
    ).toBeVisible();
  }
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a joint follows the finger on a zoomed canvas', async ({ page }) => {
  const convertPoint = await createRiggedArm(page);
  await page.getByRole('radio', { name: 'Move' }).tap();
  await pinchFingers(page, convertPoint(elbow), 100, 200);
  await dragFinger(
    page,
    convertPoint(elbow),
    convertPoint({ x: elbow.x, y: elbow.y - 200 }),
  );
  const { bones } = await readSavedCharacter(page);
  expect(bones[1].y).toBeCloseTo(elbow.y - 100, -1);
});

test('one tap rigs a drawing, and a mouth follows its head', async ({
  page,
}) => {
  await createRiggedBiped(page);
  await addMouth(page);
  await finishRig(page);
  const { bones, layers, mouth } = await readSavedCharacter(page);
  expect(bones.filter(bone => bone.role !== null)).toHaveLength(14);
  expect(layers[0].binding).toBe('skinned');
  expect(bones.find(bone => bone.id === mouth?.boneId)?.role).toBe('head');
});

test('three drawn mouths replace the catalog set', async ({ page }) => {
  await createRiggedBiped(page);
  await getButton(page, 'Mouth and eyes').tap();
  await page.getByRole('radio', { name: 'My own' }).tap();
  const pad = page.getByRole('img', { name: 'Mouth drawing pad' });
  for (const buttonName of ['Next', 'Next', 'Save']) {
    await dragFinger(
      page,
      await getElementPoint(pad, 0.3),
      await getElementPoint(pad, 0.7),
    );
    await getButton(page, buttonName).tap();
  }
  await expect(pad).toBeHidden();
  const { mouth } = await readSavedCharacter(page);
  expect(Object.keys(mouth?.drawnShapes ?? {})).toEqual([
    'closed',
    'mid',
    'open',
  ]);
});

test('every control of a selected joint has a role, a label and a 44 px target', async ({
  page,
}) => {
  const convertPoint = await createRiggedArm(page);
  await tapPoints(page, convertPoint(elbow));
  await expect(page.getByRole('switch', { name: 'IK' })).toBeChecked();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});

test('a template that lacks a keyed bone asks before replacing the skeleton', async ({
  page,
}) => {
  await createRiggedBiped(page);
  await finishRig(page);
  await getButton(page, 'Key').tap();
  const wrist = await getStagePoint(
    page,
    getJointPosition(await readSavedScene(page), 'leftHand'),
  );
  await dragFinger(page, wrist, { x: wrist.x, y: wrist.y - 30 });
  await page.getByRole('button', { name: 'Track: Character' }).tap();
  await getButton(page, 'Rig').tap();
  await getButton(page, 'Chain').tap();
  await getButton(page, 'Replace').tap();

  expect((await readSavedCharacter(page)).bones.length).toBeLessThan(14);
});
