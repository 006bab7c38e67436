// These tests run the real pose model on a generated video.
import '../browser/register-assets';
import { listCharacters } from '../../src/project/node-operations';
import { poseTrackSchema } from '../../src/project/schema/track';
import {
  createCameraOptions,
  keepMotion,
  openMotionCapture,
  recordMotion,
  stopMotion,
  writeCameraVideo,
} from '../browser/capture-flows';
import { openScene, readSavedScene } from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { listPreviewFiles } from '../browser/preview';
import { locateRole } from '../builders/biped';
import { buildDanceScene } from '../builders/cartoons';

test.use(createCameraOptions());
test.beforeAll(writeCameraVideo);

test('check 6: capture works offline, and no image is sent or written', async ({
  context,
  page,
  t,
}) => {
  await openScene(page, buildDanceScene(12));
  // The editor saves a thumbnail of the stage once, which must not count as a write of the capture.
  await expect
    .poll(() => listPreviewFiles(page))
    .toContainEqual(expect.stringMatching(/\/2\.json$/));
  const previousScene = await readSavedScene(page);
  await page.evaluate(() => window.bobbinPreview.fileSystem.writeLog.splice(0));
  const requests: string[] = [];
  context.on('request', request =>
    requests.push(`${request.method()} ${request.url()}`),
  );
  page.on('websocket', socket => requests.push(socket.url()));

  await openMotionCapture(page);
  // The preview fetches from its own server the files that a phone has in its bundle.
  await expect(page.getByText(t('capture.framing.wholeBody'))).toBeVisible({
    timeout: 60_000,
  });
  await context.setOffline(true);
  await recordMotion(page, 2);
  await stopMotion(page);
  const writeLog = await page.evaluate(
    () => window.bobbinPreview.fileSystem.writeLog,
  );
  await keepMotion(page);
  const scene = await readSavedScene(page);

  await test.step('the puppet mirrors the lowered right arm with its left', () => {
    const [{ bones, poseTrack }] = listCharacters(scene);
    const { direction } = locateRole(
      bones,
      poseTrack.keyframes[40].value,
      'leftLowerArm',
    );
    expect(Math.abs(direction - 20)).toBeLessThan(10);
  });
  await test.step('every request reads a bundled file', () => {
    expect(
      requests.filter(
        request =>
          !/^GET (blob:|http:\/\/127\.0\.0\.1:8082\/(assets|vendor)\/)/.test(
            request,
          ),
      ),
    ).toEqual([]);
  });
  await test.step('nothing is written before Keep', () => {
    expect(writeLog).toEqual([]);
  });
  await test.step('Keep saves only poses', () => {
    expect(scene).toEqual({
      ...previousScene,
      durationFrames: expect.any(Number),
      nodes: [
        {
          ...previousScene.nodes[0],
          poseTrack: poseTrackSchema.parse(listCharacters(scene)[0].poseTrack),
        },
      ],
    });
  });
});
