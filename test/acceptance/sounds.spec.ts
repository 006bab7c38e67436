import { createEffectClip } from '../../src/project/audio-clip-operations';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import { setSlider } from '../browser/draw-flows';
import {
  chooseAddOption,
  expectPlayheadFrame,
  getTimelinePoint,
  openScene,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { decodeSamples } from '../browser/ffmpeg';
import { expect, test } from '../browser/fixtures';
import { readPreviewFile } from '../browser/preview';
import { dragFinger } from '../browser/touch';
import {
  failNextDecoding,
  selectNextAudioClip,
  waitForPlayedFile,
} from '../browser/voice-flows';
import { buildScene } from '../builders/scenes';

function buildSoundScene() {
  return buildScene({
    audioClips: [createEffectClip({ id: 'boom', durationMs: 2000 }, 0)],
  });
}

async function dragClip(page, fromFrame, toFrame) {
  await dragFinger(
    page,
    await getTimelinePoint(page, fromFrame, 22),
    await getTimelinePoint(page, toFrame, 22),
  );
}

test('a previewed sound is added at the playhead', async ({ page }) => {
  await openScene(page, buildScene());
  await scrubToFrame(page, 24);
  await chooseAddOption(page, 'Sound effect');
  await waitForPlayedFile(page, () =>
    page.getByRole('radio', { name: 'Boing' }).tap(),
  );
  await getButton(page, 'Add Boing at 0:01.0').tap();
  expect((await readSavedScene(page)).audioClips).toMatchObject([
    { soundId: 'boing', startFrame: 24 },
  ]);
});

test.describe('a selected clip', () => {
  test.beforeEach(async ({ page }) => {
    await openScene(page, buildSoundScene());
    await selectNextAudioClip(page);
  });

  test('is moved by its body and then trimmed by its end', async ({ page }) => {
    await dragClip(page, 24, 48);
    await dragClip(page, 71, 47);
    expect((await readSavedScene(page)).audioClips).toMatchObject([
      { startFrame: 24, trimEndFrames: 24 },
    ]);
  });

  test('takes the volume of the slider', async ({ page }) => {
    await setSlider(page, 'Volume', 0.99);
    expect((await readSavedScene(page)).audioClips).toMatchObject([
      { volume: 2 },
    ]);
  });

  test('can be deleted', async ({ page }) => {
    await getButton(page, 'Delete clip').tap();
    expect((await readSavedScene(page)).audioClips).toEqual([]);
  });
});

test('playback starts at the playhead and follows the audio position', async ({
  page,
}) => {
  await openScene(page, buildSoundScene());
  await scrubToFrame(page, 24);
  await page.evaluate(() => {
    window.bobbinPreview.audioPlayer.playFile = async (_path, { startMs }) => ({
      getPositionMs: () => startMs + 500,
      stopPlayback: async () => {},
    });
  });
  await waitForPlayedFile(page, () => getButton(page, 'Play').tap());
  await getButton(page, 'Pause').tap();
  await expectPlayheadFrame(page, 36);
});

test('a mix that fails is reported and the picture still plays', async ({
  page,
  t,
}) => {
  await openScene(page, buildSoundScene());
  await failNextDecoding(page);
  await getButton(page, 'Play').tap();
  await expect(page.getByText(t('sounds.playbackFailed'))).toBeVisible();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a chosen track plays under the scene', async ({ page }) => {
  await openScene(page, buildScene({ durationFrames: 36 }));
  await chooseAddOption(page, 'Music');
  await waitForPlayedFile(page, () =>
    page.getByRole('radio', { name: 'Sunny Ukulele' }).tap(),
  );

  await getButton(page, 'Done').tap();

  const { path } = await waitForPlayedFile(page, () =>
    getButton(page, 'Play').tap(),
  );
  const samples = decodeSamples(await readPreviewFile(page, path), 8000);
  expect(samples).toHaveLength(12_000);
  expect(Math.max(...samples)).toBeGreaterThan(0.1);
});

test('a locked track opens the Paywall and is chosen after the purchase', async ({
  page,
  t,
}) => {
  await openScene(page, buildScene());
  await chooseAddOption(page, 'Music');
  await page.getByRole('radio', { name: 'Disco Socks, needs Pro' }).tap();
  await getButton(page, t('paywall.startTrial')).tap();
  await expect(
    page.getByRole('radio', { name: 'Disco Socks', exact: true }),
  ).toBeChecked();
});

test('every control of Music with a chosen track has a role, a label and a 44 px target', async ({
  page,
}) => {
  await openScene(page, buildScene());
  await chooseAddOption(page, 'Music');
  await page.getByRole('radio', { name: 'Sunny Ukulele' }).tap();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
