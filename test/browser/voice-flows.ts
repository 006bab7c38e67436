import { resolve } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { buildCharacter, buildScene } from '../builders/scenes';
import { createLaunchOptions } from './chromium';
import { getButton, getTranslator } from './controls';
import type { DecodedFrame } from './ffmpeg';
import { waitForRecordedSeconds } from './recording-timer';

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
  await waitForRecordedSeconds(page, seconds);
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

/** A white scene whose only artwork is one large mouth. */
export function buildMouthScene() {
  const mouth = {
    setId: 'smile',
    x: 960,
    y: 400,
    scale: 8,
    rotation: 0,
    boneId: null,
    drawnShapes: null,
    coverColor: null,
  };
  return buildScene({
    durationFrames: 24,
    nodes: [buildCharacter([], { name: 'Mouth', mouth })],
  });
}

/** Classifies a frame of `buildMouthScene`: a closed mouth is a thin line. */
export function isMouthOpen({ rgba, width, height }: DecodedFrame): boolean {
  const coveredCount = rgba.filter(
    (value, index) => index % 4 === 1 && value < 180,
  ).length;
  return coveredCount / (width * height) > 0.03;
}

/** Returns the first file that the app plays after `action` starts. */
export async function waitForPlayedFile(
  page: Page,
  action: () => Promise<unknown>,
) {
  const pending = await page.evaluateHandle(() => ({
    request: new Promise<{ path: string; startMs?: number }>(resolveRequest => {
      const { audioPlayer } = window.bobbinPreview;
      const { playFile } = audioPlayer;
      audioPlayer.playFile = (path, options) => {
        resolveRequest({ path, startMs: options?.startMs });
        return playFile(path, options);
      };
    }),
  }));
  await action();
  return pending.evaluate(({ request }) => request);
}
