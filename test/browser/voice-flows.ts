import { resolve } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { createLaunchOptions } from './chromium';
import { getButton } from './editor-flows';
import { getTranslator } from './project-flows';

/** Each recording hears the WAV file at `wavPath` from its start, repeated. */
export function createMicrophoneOptions(wavPath: string) {
  return {
    launchOptions: createLaunchOptions([
      `--use-file-for-fake-audio-capture=${resolve(wavPath)}`,
    ]),
  };
}

/** Starts in the editor. */
export async function openVoiceRecord(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('editor.action.voice')).tap();
  await expect(
    page.getByRole('heading', { name: t('voice.title') }),
  ).toBeVisible();
}

/** Resolves while still recording, once `seconds` (below 60) have been recorded. */
export async function recordVoice(page: Page, seconds: number): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('voice.start')).tap();
  await expect(getButton(page, t('voice.stop'))).toBeVisible();
  await page.waitForFunction(
    minSeconds =>
      Number(
        document.querySelector('[role=timer]')?.textContent?.split(':')[1],
      ) >= minSeconds,
    seconds,
  );
}

export async function saveVoice(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('common.save')).tap();
  await expect(getButton(page, t('voice.nextLine'))).toBeVisible();
}

/** Starts and ends in the editor. */
export async function addVoiceLine(page: Page, seconds: number): Promise<void> {
  const t = await getTranslator(page);
  await openVoiceRecord(page);
  await recordVoice(page, seconds);
  await saveVoice(page);
  await getButton(page, t('common.done')).tap();
}

export function failNextDecoding(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { audioDecoder } = window.bobbinPreview;
    const { decodeAudio } = audioDecoder;
    audioDecoder.decodeAudio = async () => {
      audioDecoder.decodeAudio = decodeAudio;
      throw new Error('simulated decoder failure');
    };
  });
}

export async function selectNextAudioClip(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('timeline.track', { name: t('timeline.row.audio') }))
    .first()
    .tap();
}
