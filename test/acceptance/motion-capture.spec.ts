import type { Page } from '@playwright/test';
import { listCharacters } from '../../src/project/node-operations';
import { listAccessibilityFaults } from '../browser/accessibility';
import {
  addMotionTake,
  keepMotion,
  openMotionCapture,
  recordMotion,
  replayLandmarks,
  stopMotion,
} from '../browser/capture-flows';
import { getButton } from '../browser/controls';
import {
  getOpenSettingsCount,
  grantPermissionInSettings,
  setPermissionStatus,
} from '../browser/device-state';
import {
  openScene,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { setAppState } from '../browser/preview';
import { dragFinger, getElementPoint } from '../browser/touch';
import { buildBiped, locateRole } from '../builders/biped';
import { buildCharacter, buildScene } from '../builders/scenes';

async function openRiggedScene(page: Page) {
  const nodes = ['Ada', 'Ben'].map(name =>
    buildCharacter(buildBiped(), { name }),
  );
  await openScene(page, buildScene({ nodes }));
  return replayLandmarks(page);
}

async function readBlocks(page: Page, characterIndex = 0) {
  return listCharacters(await readSavedScene(page))[characterIndex].poseTrack
    .blocks;
}

test('check 5: a denied camera shows the reason and a link to settings, and recovers on return', async ({
  page,
  t,
}) => {
  await openRiggedScene(page);
  await setPermissionStatus(page, 'camera', 'denied');
  await openMotionCapture(page);

  await expect(page.getByText(t('capture.permission.blocked'))).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await getButton(page, t('common.openSettings')).tap();
  expect(await getOpenSettingsCount(page)).toBe(1);

  await grantPermissionInSettings(page, 'camera');
  await expect(getButton(page, t('capture.start'))).toBeEnabled();
});

test('Keep adds a take at the playhead as one undo step', async ({
  page,
  t,
}) => {
  await openRiggedScene(page);
  await scrubToFrame(page, 24);
  await addMotionTake(page, 1);
  expect(await readBlocks(page)).toMatchObject([{ startFrame: 24 }]);
  await getButton(page, t('common.undo')).tap();
  expect(await readBlocks(page)).toEqual([]);
});

test('the chosen character receives the take', async ({ page, t }) => {
  await openRiggedScene(page);
  await openMotionCapture(page);
  await expect(getButton(page, t('capture.start'))).toBeEnabled();

  await getButton(page, t('capture.character.choose', { name: 'Ada' })).tap();
  await page.getByRole('radio', { name: 'Ben' }).tap();
  await recordMotion(page, 1);
  await stopMotion(page);

  await keepMotion(page);
  expect(await readBlocks(page, 1)).toHaveLength(1);
});

test.describe('a take that backgrounding interrupts', () => {
  test.beforeEach(async ({ page, t }) => {
    await openRiggedScene(page);
    await openMotionCapture(page);
    await recordMotion(page, 1);
    await setAppState(page, 'background');
    expect(await readBlocks(page)).toHaveLength(1);
    await setAppState(page, 'active');
    await expect(page.getByText(t('capture.interrupted'))).toBeVisible();
  });

  test('can still be trimmed', async ({ page }) => {
    const [savedBlock] = await readBlocks(page);
    const thumb = await getElementPoint(page.getByRole('slider').last());
    await dragFinger(page, thumb, { ...thumb, x: thumb.x - 150 });
    await keepMotion(page);
    const blocks = await readBlocks(page);
    expect(
      blocks.map(({ endFrame }) => endFrame < savedBlock.endFrame),
    ).toEqual([true]);
  });

  test('can still be discarded', async ({ page, t }) => {
    await getButton(page, t('common.discard')).tap();
    expect(await readBlocks(page)).toEqual([]);
  });
});

test('Retry loads a model that failed to load', async ({ page, t }) => {
  const detector = await openRiggedScene(page);
  await detector.evaluate(fake => (fake.shouldFailLoading = true));
  await openMotionCapture(page);
  await expect(page.getByText(t('capture.modelFailed.title'))).toBeVisible();
  await detector.evaluate(fake => (fake.shouldFailLoading = false));
  await getButton(page, t('common.retry')).tap();
  await expect(getButton(page, t('capture.start'))).toBeEnabled();
});

test('a take from the back camera is not mirrored', async ({ page, t }) => {
  await openRiggedScene(page);
  await openMotionCapture(page);
  await getButton(page, t('capture.flipCamera')).tap();
  await recordMotion(page, 1);
  await stopMotion(page);
  await keepMotion(page);
  const [{ bones, poseTrack }] = listCharacters(await readSavedScene(page));
  const pose = poseTrack.keyframes[12].value;
  expect(locateRole(bones, pose, 'rightLowerArm').direction).toBeCloseTo(
    160,
    0,
  );
});

test('every control of recording and review has a role, a label and a 44 px target', async ({
  page,
  t,
}) => {
  await openRiggedScene(page);
  await openMotionCapture(page);
  await expect(getButton(page, t('capture.start'))).toBeEnabled();
  expect(await listAccessibilityFaults(page)).toEqual([]);
  await recordMotion(page, 1);
  await stopMotion(page);
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
