import { sampleMouthKeyframes } from '../../src/animation/sample-mouth-shape';
import { getFrameAfterClip } from '../../src/project/audio-clip-operations';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import {
  getOpenSettingsCount,
  grantPermissionInSettings,
  setPermissionStatus,
} from '../browser/device-state';
import {
  getStage,
  openScene,
  readSavedScene,
  scrubToFrame,
} from '../browser/editor-flows';
import { decodeFrame, decodeSamples } from '../browser/ffmpeg';
import { expect, test } from '../browser/fixtures';
import { readPreviewFile, setAppState } from '../browser/preview';
import {
  addVoiceLine,
  buildMouthScene,
  createMicrophoneOptions,
  failNextDecoding,
  isMouthOpen,
  openVoiceRecord,
  recordVoice,
  saveVoice,
  selectNextAudioClip,
  waitForPlayedFile,
} from '../browser/voice-flows';
import { SPEECH_PATH } from '../builders/audio-signals';
import { buildCharacter, buildScene } from '../builders/scenes';

test.use(createMicrophoneOptions(SPEECH_PATH));

/** Measures with ffmpeg, independently of the app. */
function listFrameRmsValues(wav) {
  const samplesPerFrame = 1000;
  const samples = decodeSamples(wav, 24 * samplesPerFrame);
  return Array.from(
    { length: samples.length / samplesPerFrame },
    (_, frame) =>
      Math.hypot(
        ...samples.subarray(
          frame * samplesPerFrame,
          (frame + 1) * samplesPerFrame,
        ),
      ) / Math.sqrt(samplesPerFrame),
  );
}

async function isMouthOpenAtFrame(page, frame) {
  await scrubToFrame(page, frame);
  return isMouthOpen(decodeFrame(await (await getStage(page)).screenshot(), 0));
}

test('check 7: the mouth moves on loud frames and stays closed in silence', async ({
  page,
}) => {
  await openScene(page, buildMouthScene());
  await addVoiceLine(page, 3);
  const played = await waitForPlayedFile(page, () =>
    getButton(page, 'Play').tap(),
  );
  await getButton(page, 'Pause').tap();

  const rmsValues = listFrameRmsValues(
    await readPreviewFile(page, played.path),
  );
  const [{ mouthKeyframes }] = (await readSavedScene(page)).audioClips;
  const getShapes = matchesRms =>
    new Set(
      rmsValues.flatMap((rms, frame) =>
        matchesRms(rms) ? [sampleMouthKeyframes(mouthKeyframes, frame)] : [],
      ),
    );
  expect(getShapes(rms => rms > 0.06)).toEqual(new Set(['mid', 'open']));
  expect(getShapes(rms => rms < 0.005)).toEqual(new Set(['closed']));

  const loudestFrame = rmsValues.indexOf(Math.max(...rmsValues));
  const pauseFrame = rmsValues.findIndex(
    (rms, frame) => frame > 30 && rms < 0.001,
  );
  expect(await isMouthOpenAtFrame(page, loudestFrame)).toBe(true);
  expect(await isMouthOpenAtFrame(page, pauseFrame)).toBe(false);
});

test('the close-up speaks while recording and while listening back', async ({
  page,
}) => {
  const waitForOpenMouth = () =>
    page.waitForFunction(() =>
      document.querySelector(
        '[aria-label="Mouth open"], [aria-label="Mouth half open"]',
      ),
    );
  await openScene(page, buildMouthScene());
  await openVoiceRecord(page);
  await Promise.all([recordVoice(page, 1.5), waitForOpenMouth()]);
  await getButton(page, 'Stop recording').tap();
  await expect(page.getByRole('img', { name: 'Mouth closed' })).toBeVisible();
  await Promise.all([getButton(page, 'Listen').tap(), waitForOpenMouth()]);
});

test('the next line starts where the previous one ends', async ({ page }) => {
  await openScene(page, buildMouthScene());
  await openVoiceRecord(page);
  await recordVoice(page, 1);
  await saveVoice(page);
  await getButton(page, 'Next line').tap();
  await page.getByRole('radio', { name: 'Narrator' }).tap();
  await recordVoice(page, 1);
  await saveVoice(page);

  const [firstLine, secondLine] = (await readSavedScene(page)).audioClips;
  expect(secondLine).toMatchObject({
    startFrame: getFrameAfterClip(firstLine, 24),
    speakerCharacterId: null,
  });
});

test('backgrounding saves the partial take', async ({ page, t }) => {
  await openScene(page, buildMouthScene());
  await openVoiceRecord(page);
  await recordVoice(page, 0.5);
  await setAppState(page, 'background');
  await expect(page.getByText(t('voice.interrupted'))).toBeVisible();
  expect((await readSavedScene(page)).audioClips).toHaveLength(1);
});

test('a take that fails to decode is saved after Retry', async ({ page }) => {
  await openScene(page, buildMouthScene());
  await openVoiceRecord(page);
  await recordVoice(page, 0.5);
  await failNextDecoding(page);
  await getButton(page, 'Save').tap();
  await getButton(page, 'Retry').tap();
  await saveVoice(page);
  expect((await readSavedScene(page)).audioClips).toHaveLength(1);
});

test('a silent take says so and is not saved', async ({ page, t }) => {
  await openScene(page, buildMouthScene());
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const silence = new ConstantSourceNode(context, { offset: 0 });
      const destination = context.createMediaStreamDestination();
      silence.connect(destination);
      silence.start();
      return destination.stream;
    };
  });
  await openVoiceRecord(page);
  await recordVoice(page, 0.5);
  await getButton(page, 'Save').tap();
  await expect(page.getByText(t('voice.silent'))).toBeVisible();
  expect((await readSavedScene(page)).audioClips).toEqual([]);
});

test('a blocked microphone leads to Settings, and works on return', async ({
  page,
}) => {
  await openScene(page, buildMouthScene());
  await setPermissionStatus(page, 'microphone', 'blocked');
  await openVoiceRecord(page);
  await getButton(page, 'Open Settings').tap();
  expect(await getOpenSettingsCount(page)).toBe(1);

  await grantPermissionInSettings(page, 'microphone');
  await expect(getButton(page, 'Start recording')).toBeEnabled();
});

test('a speaker without a mouth is offered one', async ({ page, t }) => {
  await openScene(page, buildScene({ nodes: [buildCharacter([])] }));
  await openVoiceRecord(page);

  await getButton(page, t('voice.addMouth')).tap();
  await page
    .getByRole('radiogroup', { name: 'Mouth', exact: true })
    .getByRole('radio')
    .nth(2)
    .tap();
  await getButton(page, 'Done').tap();
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await expect(page.getByText(t('voice.noMouth'))).toBeHidden();
});

test('a voice effect and a new speaker keep the original recording', async ({
  page,
}) => {
  await openScene(page, buildMouthScene());
  await addVoiceLine(page, 1);
  const [clip] = (await readSavedScene(page)).audioClips;
  await selectNextAudioClip(page);
  await page.getByRole('radio', { name: 'Robot' }).tap();
  await page.getByRole('radio', { name: 'Narrator' }).tap();
  expect((await readSavedScene(page)).audioClips).toEqual([
    { ...clip, voiceEffect: 'robot', speakerCharacterId: null },
  ]);
});

test('every control of the offer of a mouth has a role, a label and a 44 px target', async ({
  page,
}) => {
  await openScene(page, buildScene({ nodes: [buildCharacter([])] }));
  await openVoiceRecord(page);
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
