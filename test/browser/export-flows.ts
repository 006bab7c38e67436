import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import {
  formatResolution,
  type Resolution,
} from '../../src/project/resolution';
import type { FilmFormat } from '../../src/project/schema/film';
import { getButton, getTranslator } from './controls';
import type { DecodedFrame } from './ffmpeg';

const EXPORT_TIMEOUT_MS = 150_000;

export interface ExportChoices {
  format?: FilmFormat;
  resolution?: Resolution;
}

/** The app sees the subscription when the next screen gains focus. */
export async function grantPro(page: Page): Promise<void> {
  await page.evaluate(() => window.bobbinPreview.billing.purchase('yearly'));
}

/** Opens the export options from the editor. */
export async function openExport(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('editor.export')).tap();
}

/** Starts an export from the export options. */
export async function startExport(
  page: Page,
  { format = 'mp4', resolution = 720 }: ExportChoices = {},
): Promise<void> {
  const t = await getTranslator(page);
  const formatName = format.toUpperCase();
  await page.getByRole('radio', { name: formatName }).tap();
  await page.getByRole('radio', { name: formatResolution(resolution) }).tap();
  await getButton(page, t('export.start', { format: formatName })).tap();
}

export async function waitForExport(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await expect(
    page.getByRole('heading', { name: t('export.success.heading') }),
  ).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
}

/** Taps a Share or Save to Gallery button, and returns the file that it hands over. */
export async function downloadFile(
  button: Locator,
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([
    button.page().waitForEvent('download'),
    button.tap(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

/** Waits for the running export and returns its file. */
export async function readExportedFile(page: Page): Promise<Buffer> {
  const t = await getTranslator(page);
  await waitForExport(page);
  return (await downloadFile(getButton(page, t('common.share')))).bytes;
}

/** Exports the active scene and returns the file. Starts and ends in the editor. */
export async function exportScene(
  page: Page,
  choices?: ExportChoices,
): Promise<Buffer> {
  const t = await getTranslator(page);
  await openExport(page);
  await startExport(page, choices);
  const file = await readExportedFile(page);
  await getButton(page, t('common.close')).tap();
  return file;
}

/** Goes from the editor to the Films tab. */
export async function openFilms(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('common.back')).tap();
  await page.getByRole('radio', { name: t('home.tab.films') }).tap();
}

/** Returns the mean absolute difference per channel, from 0 to 255. */
export function getFrameDifference(
  first: DecodedFrame,
  second: DecodedFrame,
): number {
  const sum = first.rgba.reduce(
    (total, value, index) => total + Math.abs(value - second.rgba[index]),
    0,
  );
  return sum / first.rgba.length;
}
