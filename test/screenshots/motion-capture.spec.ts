import '../browser/register-assets';
import type { Page } from '@playwright/test';
import {
  openMotionCapture,
  createCameraOptions,
  recordMotion,
  replayLandmarks,
  stopMotion,
  writeCameraVideo,
} from '../browser/capture-flows';
import { getButton } from '../browser/controls';
import { openScene } from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { openApp, setAppState } from '../browser/preview';
import { createPuppetProject } from '../browser/project-flows';
import { dragFinger, getElementPoint } from '../browser/touch';
import { buildDancer, buildDanceScene } from '../builders/cartoons';
import { buildEmptyFrame, buildPerformer } from '../builders/performer';
import { buildCharacter, buildScene } from '../builders/scenes';
import { captureScreen } from './capture-screen';

test.use(createCameraOptions());
test.beforeAll(writeCameraVideo);

async function waitForTracking(page: Page) {
  await page.getByRole('timer').waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
}

test('a take', async ({ page, t }) => {
  await openScene(page, buildDanceScene(120, 'juniper', 'theatre'));
  await openMotionCapture(page);
  await waitForTracking(page);
  await captureScreen(page, 'motion-capture-ready');
  await getButton(page, t('capture.start')).tap();
  await captureScreen(page, 'motion-capture-countdown');
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[2-9]|[1-5])/);
  await captureScreen(page, 'motion-capture-recording');
  await stopMotion(page);
  const thumb = await getElementPoint(page.getByRole('slider').last());
  await dragFinger(page, thumb, { ...thumb, x: thumb.x - 70 });
  await captureScreen(page, 'motion-capture-review');
  await getButton(page, t('common.close')).tap();
  await captureScreen(page, 'motion-capture-discard');
});

test('hints and failures', async ({ page, t }) => {
  const nodes = [
    buildDancer('juniper', 120, { x: 620, y: 980 }),
    buildDancer('mina', 120, { x: 1300, y: 980 }),
    buildCharacter([], { name: 'Blob' }),
  ];
  await openScene(page, { ...buildDanceScene(120), nodes });
  const detector = await replayLandmarks(page, []);
  await detector.evaluate(fake => (fake.shouldFailLoading = true));
  await openMotionCapture(page);
  await captureScreen(page, 'motion-capture-model-failed');
  await detector.evaluate(fake => (fake.shouldFailLoading = false));
  await getButton(page, t('common.retry')).tap();
  await captureScreen(page, 'motion-capture-starting');
  await detector.evaluate(
    (fake, frame) => (fake.frames = [frame]),
    buildPerformer({ y: 480, scale: 1.8 }),
  );
  await waitForTracking(page);
  await captureScreen(page, 'motion-capture-step-back');
  await getButton(
    page,
    t('capture.character.choose', { name: 'Juniper' }),
  ).tap();
  await captureScreen(page, 'motion-capture-characters');
  await page.getByRole('radio', { name: 'Mina' }).tap();
  await recordMotion(page, 1);
  await detector.evaluate(
    (fake, frame) => (fake.frames = [frame]),
    buildEmptyFrame(),
  );
  await captureScreen(page, 'motion-capture-nobody');
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await captureScreen(page, 'motion-capture-interrupted');
});

test('a vertical project', async ({ page }) => {
  await openApp(page);
  await createPuppetProject(page, { aspect: '9:16', puppetName: 'Bolt' });
  await openMotionCapture(page);
  await waitForTracking(page);
  await captureScreen(page, 'motion-capture-vertical');
});

test('a scene without a character', async ({ page }) => {
  await openScene(page, buildScene());
  await captureScreen(page, 'editor-no-character');
  await openMotionCapture(page);
  await captureScreen(page, 'motion-capture-no-character');
});

test('missing prerequisites', async ({ page, t }) => {
  await openScene(
    page,
    buildScene({ nodes: [buildCharacter([], { name: 'Blob' })] }),
  );
  const statusesByState = {
    denied: 'denied',
    blocked: 'blocked',
    'no-camera': 'unavailable',
    'no-roles': 'granted',
  } as const;
  for (const [state, status] of Object.entries(statusesByState)) {
    await page.evaluate(value => {
      const { permissions } = window.bobbinPreview;
      permissions.statuses.camera = value;
      permissions.requestResult = value;
    }, status);
    await openMotionCapture(page);
    await captureScreen(page, `motion-capture-${state}`);
    await getButton(page, t('common.close')).tap();
  }
});
