import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { expect, type JSHandle, type Page } from '@playwright/test';
import { buildSequence, buildWavingPerformer } from '../builders/performer';
import { drawPerformer } from '../builders/performer-image';
import {
  createFakePoseDetector,
  type FakePoseDetector,
} from '../fakes/fake-pose-detector';
import { createLaunchOptions } from './chromium';
import { getButton, getTranslator } from './controls';
import { getStage } from './editor-flows';
import { waitForRecordedSeconds } from './recording-timer';

/** Each Playwright worker writes its own file. */
const CAMERA_VIDEO_PATH = resolve(
  `build/fixtures/waving-performer-${process.env.TEST_PARALLEL_INDEX}.mjpeg`,
);
const WAVING_FRAMES = buildSequence(1, buildWavingPerformer);

/** For `test.use`, with `test.beforeAll(writeCameraVideo)`: the camera shows a waving person whom the real model finds. */
export function createCameraOptions(extraArguments: string[] = []) {
  return {
    launchOptions: createLaunchOptions([
      `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
      ...extraArguments,
    ]),
  };
}

export async function writeCameraVideo(): Promise<void> {
  const images = await Promise.all(
    WAVING_FRAMES.map(frame => drawPerformer(frame).jpeg().toBuffer()),
  );
  mkdirSync(dirname(CAMERA_VIDEO_PATH), { recursive: true });
  writeFileSync(CAMERA_VIDEO_PATH, Buffer.concat(images));
}

/** Replaces the model with a replay of `frames` until the page reloads. Call it before the screen opens. */
export function replayLandmarks(
  page: Page,
  frames = WAVING_FRAMES,
): Promise<JSHandle<FakePoseDetector>> {
  return page.evaluateHandle<FakePoseDetector>(
    `window.bobbinPreview.poseDetector = (${createFakePoseDetector})(${JSON.stringify(frames)})`,
  );
}

/** Starts in the editor. */
export async function openMotionCapture(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('editor.action.motion')).tap();
  await expect(
    page.getByRole('heading', { name: t('capture.title') }),
  ).toBeVisible();
}

/** Resolves while still recording, once `seconds` (an integer below 60) have been recorded. */
export async function recordMotion(page: Page, seconds: number): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('capture.start')).tap();
  await expect(getButton(page, t('capture.stop'))).toBeVisible();
  await waitForRecordedSeconds(page, seconds);
}

export async function stopMotion(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('capture.stop')).tap();
}

/** Ends in the editor. */
export async function keepMotion(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('capture.keep')).tap();
  await getStage(page);
}

/** Starts and ends in the editor. It needs `replayLandmarks` or `createCameraOptions`. */
export async function addMotionTake(
  page: Page,
  seconds: number,
): Promise<void> {
  await openMotionCapture(page);
  await recordMotion(page, seconds);
  await stopMotion(page);
  await keepMotion(page);
}
