import { getButton } from '../browser/controls';
import { chooseAddOption } from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { openApp, setAppState } from '../browser/preview';
import {
  addLibraryPuppet,
  createPuppetProject,
} from '../browser/project-flows';
import {
  addVoiceLine,
  createMicrophoneOptions,
  failNextDecoding,
  openVoiceRecord,
  recordVoice,
  saveVoice,
  selectNextAudioClip,
} from '../browser/voice-flows';
import { createRiggedBiped, finishRig } from '../browser/rig-flows';
import { SPEECH_PATH } from '../builders/audio-signals';
import { captureScreen } from './capture-screen';

test.use(createMicrophoneOptions(SPEECH_PATH));

test.beforeEach(({ page }) => openApp(page));

test('voice record', async ({ page, t }) => {
  await createPuppetProject(page);
  await chooseAddOption(page, t('add.puppet'));
  await addLibraryPuppet(page, 'Mina');
  await openVoiceRecord(page);
  await captureScreen(page, 'voice-idle');
  await page.getByRole('radio', { name: 'Juniper' }).tap();
  await recordVoice(page, 3.5);
  await captureScreen(page, 'voice-recording');
  await failNextDecoding(page);
  await getButton(page, t('voice.stop')).tap();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'voice-decoding-failed');
  await getButton(page, t('common.retry')).tap();
  await getButton(page, t('sounds.listen')).tap();
  await captureScreen(page, 'voice-listening');
  await getButton(page, t('common.close')).tap();
  await captureScreen(page, 'voice-discard');
  await getButton(page, t('common.cancel')).tap();
  await saveVoice(page);
  await captureScreen(page, 'voice-saved');

  await page.getByRole('radio', { name: t('voice.narrator') }).tap();
  await recordVoice(page, 1);
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await expect(page.getByText(t('voice.interrupted'))).toBeVisible();
  await captureScreen(page, 'voice-interrupted');
});

test('microphone refused', async ({ page, t }) => {
  await createPuppetProject(page);
  await page.evaluate(() => {
    window.bobbinPreview.permissions.statuses.microphone = 'denied';
    window.bobbinPreview.permissions.requestResult = 'denied';
  });
  await openVoiceRecord(page);
  await getButton(page, t('voice.start')).tap();
  await captureScreen(page, 'voice-denied');
  await page.evaluate(
    () => (window.bobbinPreview.permissions.requestResult = 'blocked'),
  );
  await getButton(page, t('voice.permission.allow')).tap();
  await captureScreen(page, 'voice-blocked');
});

test('sounds and music', async ({ page, t }) => {
  await createPuppetProject(page);
  await chooseAddOption(page, t('add.sound'));
  await page.getByRole('radio', { name: 'Boing' }).tap();
  await captureScreen(page, 'sound-picker');
  await page.getByRole('button', { name: /Boing/ }).tap();

  await chooseAddOption(page, t('add.music'));
  await captureScreen(page, 'music-none');
  await page.getByRole('radio', { name: /Ukulele/ }).tap();
  await captureScreen(page, 'music-selected');
});

test('clip inspector', async ({ page }) => {
  await createPuppetProject(page);
  await addVoiceLine(page, 3);
  await selectNextAudioClip(page);
  await captureScreen(page, 'sound-inspector');
});

test('speaker without a mouth', async ({ page }) => {
  await createRiggedBiped(page);
  await finishRig(page);
  await openVoiceRecord(page);
  await captureScreen(page, 'voice-no-mouth');
});
