import '../browser/register-assets';
import { evaluateNode } from '../../src/animation/evaluate-scene';
import { sampleMouthShape } from '../../src/animation/sample-mouth-shape';
import { getPuppet } from '../../src/catalog/puppets';
import { transformPoint } from '../../src/geometry/matrix';
import { getButton } from '../browser/controls';
import { getJointPosition, readSavedScene } from '../browser/editor-flows';
import { readExportedFile, waitForExport } from '../browser/export-flows';
import {
  decodeFrame,
  decodeSamples,
  getPixel,
  probeMedia,
} from '../browser/ffmpeg';
import { expect, test } from '../browser/fixtures';
import { addMotion } from '../browser/motion-flows';
import { openApp } from '../browser/preview';
import { createPuppetProject } from '../browser/project-flows';
import { addVoiceLine, createMicrophoneOptions } from '../browser/voice-flows';
import { getPeak, SPEECH_PATH } from '../builders/audio-signals';

const OUTPUT_SCALE = 1280 / 1920;
const FPS = 24;
const SAMPLES_PER_FRAME = 1000;

test.use(createMicrophoneOptions(SPEECH_PATH));

function getFilmPixel(film, frameIndex, { x, y }) {
  return getPixel(
    decodeFrame(film, frameIndex),
    Math.round(x * OUTPUT_SCALE),
    Math.round(y * OUTPUT_SCALE),
  );
}

/** Returns a scene point that is inside Juniper's open mouth, and on her cream chin when it is closed. */
function getMouthPosition(scene, frame) {
  const { matrix, state } = evaluateNode(scene.nodes[0], scene, frame, FPS);
  const { bones, parts } = getPuppet('juniper');
  const { x, y, width, height } = parts.find(part => part.kind === 'mouth')
    .sprites.open.bounds;
  const headMatrix =
    state.boneMatrices[bones.findIndex(bone => bone.role === 'head')];
  return transformPoint(
    matrix,
    transformPoint(headMatrix, { x: x + width / 2, y: y + height * 0.6 }),
  );
}

test('first cartoon: a dancing, talking puppet on a backdrop takes at most 15 taps', async ({
  page,
}) => {
  await page.addInitScript(`
    window.tapCount = 0;
    addEventListener('pointerdown', () => window.tapCount++, true);
  `);
  await openApp(page);
  await createPuppetProject(page);
  await addMotion(page, 'Dance');
  await addVoiceLine(page, 2);
  await getButton(page, 'Export').tap();
  await getButton(page, 'Export MP4').tap();
  await waitForExport(page);
  const tapCount = await page.evaluate('window.tapCount');
  const film = await readExportedFile(page);
  const scene = await readSavedScene(page);

  await test.step(`it takes ${tapCount} taps`, () => {
    expect(tapCount).toBeGreaterThan(0);
    expect(tapCount).toBeLessThanOrEqual(15);
  });

  await test.step('the file is an MP4 with picture and sound', () => {
    expect(probeMedia(film)).toMatchObject({
      videoCodec: 'h264',
      audioCodec: 'aac',
      width: 1280,
      height: 720,
      frameCount: scene.durationFrames,
    });
  });

  await test.step('the backdrop has blue sky over green grass', () => {
    const [skyRed, , skyBlue] = getFilmPixel(film, 0, { x: 640, y: 40 });
    const [, grassGreen, grassBlue] = getFilmPixel(film, 0, { x: 600, y: 900 });
    expect(skyBlue - skyRed).toBeGreaterThan(40);
    expect(grassGreen - grassBlue).toBeGreaterThan(40);
  });

  await test.step('the puppet kicks a dark foot out over the grass', () => {
    const kickedFoot = getJointPosition(scene, 'leftFoot', 12);
    const isDark = frameIndex =>
      getFilmPixel(film, frameIndex, kickedFoot)[1] < 100;
    expect([0, 12, 24].map(isDark)).toEqual([false, true, false]);
  });

  await test.step('the mouth is open during speech and closed in a pause', () => {
    const [openFrame, closedFrame] = ['open', 'closed'].map(shape =>
      [...Array(scene.durationFrames).keys()].find(
        frame =>
          sampleMouthShape(scene.audioClips, scene.nodes[0].id, frame, FPS) ===
          shape,
      ),
    );
    const samples = decodeSamples(film, FPS * SAMPLES_PER_FRAME);
    const [open, closed] = [openFrame, closedFrame].map(frame => ({
      green: getFilmPixel(film, frame, getMouthPosition(scene, frame))[1],
      peak: getPeak(
        samples.subarray(
          frame * SAMPLES_PER_FRAME,
          (frame + 1) * SAMPLES_PER_FRAME,
        ),
      ),
    }));
    expect(closed.green - open.green).toBeGreaterThan(60);
    expect(open.peak).toBeGreaterThan(2 * closed.peak);
  });
});
