import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { openScene } from '../browser/editor-flows';
import { exportScene, grantPro } from '../browser/export-flows';
import { decodeFrame, decodeSamples } from '../browser/ffmpeg';
import { expect, test } from '../browser/fixtures';
import {
  addVoiceLine,
  buildMouthScene,
  createMicrophoneOptions,
  isMouthOpen,
} from '../browser/voice-flows';
import { buildWav, createSine } from '../builders/audio-signals';

const CLICK_PATH = 'build/audio/click.wav';
const SAMPLES_PER_FRAME = 1000;
const FRAME_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

test.use(createMicrophoneOptions(CLICK_PATH));

test.beforeAll(() => {
  const tone = createSine(1000, 0.8);
  mkdirSync(dirname(CLICK_PATH), { recursive: true });
  writeFileSync(
    CLICK_PATH,
    buildWav(0.7, seconds =>
      seconds >= 0.5 && seconds < 0.52 ? tone(seconds) : 0,
    ),
  );
});

/** Returns the frames in which a click starts, except those within 4 frames of either end. */
function listClickFrames(mp4) {
  const samples = decodeSamples(mp4, 24 * SAMPLES_PER_FRAME);
  const isLoud = Array.from(
    { length: samples.length / SAMPLES_PER_FRAME },
    (_, frame) =>
      samples
        .subarray(frame * SAMPLES_PER_FRAME, (frame + 1) * SAMPLES_PER_FRAME)
        .some(sample => sample > 0.3),
  );
  return [...isLoud.keys()]
    .slice(4, -4)
    .filter(frame => isLoud[frame] && !isLoud[frame - 1]);
}

test('the first and last click of an exported MP4 are within one frame of their mouth keyframes', async ({
  page,
}) => {
  await openScene(page, buildMouthScene());
  // Without a watermark, the mouth is all that the picture contains.
  await grantPro(page);
  await addVoiceLine(page, 4);
  const mp4 = await exportScene(page, { resolution: 480 });

  const clickFrames = listClickFrames(mp4);
  expect(clickFrames.length).toBeGreaterThanOrEqual(4);
  for (const clickFrame of [clickFrames[0], clickFrames.at(-1)]) {
    const openingOffset = FRAME_OFFSETS.find(offset =>
      isMouthOpen(decodeFrame(mp4, clickFrame + offset)),
    );
    expect([-1, 0, 1]).toContain(openingOffset);
  }
});
