import { getDirectionAngle, getPolarPoint } from '../../src/geometry/angle';
import { getButton } from '../browser/controls';
import {
  addKeyAtFrame,
  getJointPosition,
  getStagePoint,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { exportScene, openFilms } from '../browser/export-flows';
import { decodeFrame, getPixel, probeMedia } from '../browser/ffmpeg';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import { createPuppetProject } from '../browser/project-flows';
import { dragFinger } from '../browser/touch';

const OUTPUT_SCALE = 1280 / 1920;

async function keyRaisedArm(page) {
  const scene = await readSavedScene(page);
  const shoulder = await getStagePoint(
    page,
    getJointPosition(scene, 'rightUpperArm'),
  );
  const elbow = await getStagePoint(
    page,
    getJointPosition(scene, 'rightLowerArm'),
  );
  await addKeyAtFrame(page, 0);
  await scrubToFrame(page, 24);
  await dragFinger(
    page,
    elbow,
    getPolarPoint(shoulder, getDirectionAngle(shoulder, elbow) + 60, 100),
  );
  await getButton(page, 'Key').tap();
}

/** Juniper's arm is orange and brown; the meadow around it is green and blue. */
function isArmPixel(frame, { x, y }) {
  const [red, green] = getPixel(
    frame,
    Math.round(x * OUTPUT_SCALE),
    Math.round(y * OUTPUT_SCALE),
  );
  return red > green;
}

test('a puppet with two keyed poses survives a reload, exports and plays', async ({
  page,
}) => {
  await openApp(page);
  await createPuppetProject(page, { title: 'Picnic' });
  await keyRaisedArm(page);
  const scene = await readSavedScene(page);
  await page.reload();
  await page.getByText('Picnic', { exact: true }).tap();
  const film = await exportScene(page);

  await test.step('the file is H.264 at 1280x720 with every frame', () => {
    expect(probeMedia(film)).toMatchObject({
      videoCodec: 'h264',
      width: 1280,
      height: 720,
      frameCount: 120,
      durationSeconds: 5,
    });
  });

  await test.step('the wrist moves to its second pose', () => {
    const raisedWrist = getJointPosition(scene, 'rightHand', 24);
    expect(isArmPixel(decodeFrame(film, 0), raisedWrist)).toBe(false);
    expect(isArmPixel(decodeFrame(film, 24), raisedWrist)).toBe(true);
  });

  await test.step('the film plays from Films', async () => {
    await openFilms(page);
    await getButton(page, 'Play Picnic').tap();
    await expect
      .poll(() => page.locator('video').evaluate(video => video.currentTime))
      .toBeGreaterThan(0.2);
  });
});
