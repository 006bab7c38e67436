import '../browser/register-assets';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { createPropLayer } from '../../src/project/create-node';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import { setFreeBytes } from '../browser/device-state';
import {
  getStage,
  openStoredProject,
  scrubToFrame,
} from '../browser/editor-flows';
import {
  exportScene,
  getFrameDifference,
  grantPro,
  openExport,
  readExportedFile,
  startExport,
} from '../browser/export-flows';
import { decodeFrame, getPixel, probeMedia } from '../browser/ffmpeg';
import { expect, test } from '../browser/fixtures';
import { listPreviewFiles, setAppState } from '../browser/preview';
import {
  buildCartoon,
  buildColorScene,
  buildDanceScene,
} from '../builders/cartoons';
import { buildTrack, buildTransform } from '../builders/scenes';

/** A point of the watermark's dark pill, beside its text, at 1280x720. */
const WATERMARK_POINT = [1246, 664];

function openWhiteScene(page, durationFrames = 3) {
  return openStoredProject(
    page,
    buildCartoon(buildColorScene('#FFFFFF', durationFrames)),
  );
}

function hasWatermark(media) {
  const [red, , , alpha] = getPixel(decodeFrame(media, 0), ...WATERMARK_POINT);
  return red < 128 && alpha > 128;
}

async function listVideoFiles(page) {
  return (await listPreviewFiles(page)).filter(path => path.endsWith('.mp4'));
}

function configureEncoder(page, switches) {
  return page.evaluate(values => {
    Object.assign(window.bobbinPreview.videoEncoder, values);
  }, switches);
}

test('check 9: 1080p opens the Paywall, and 720p has a watermark in every format', async ({
  page,
}) => {
  await openWhiteScene(page);
  await openExport(page);
  await page.getByRole('radio', { name: '1080p' }).tap();
  await expect(page.getByText('Go big with Bobbin Pro')).toBeVisible();
  await getButton(page, 'Close').tap();

  await getButton(page, 'Export MP4').tap();
  const mp4 = await readExportedFile(page);
  await getButton(page, 'Close').tap();
  const gif = await exportScene(page, { format: 'gif' });
  const [png] = Object.values(
    unzipSync(await exportScene(page, { format: 'png' })),
  );
  for (const media of [mp4, gif, png]) {
    expect(probeMedia(media)).toMatchObject({ width: 1280, height: 720 });
    expect(hasWatermark(media)).toBe(true);
  }
});

test('check 10: a Pro user exports transparent PNG files at 3840x2160', async ({
  page,
}) => {
  await openStoredProject(page, buildCartoon(buildDanceScene(2)));
  await grantPro(page);
  const files = Object.values(
    unzipSync(await exportScene(page, { format: 'png', resolution: 2160 })),
  );
  expect(files).toHaveLength(2);
  for (const png of files) {
    expect(probeMedia(png)).toMatchObject({
      width: 3840,
      height: 2160,
      pixelFormat: 'rgba',
    });
    const frame = decodeFrame(png, 0);
    expect({
      backgroundAlpha: getPixel(frame, 100, 100)[3],
      watermarkAlpha: getPixel(
        frame,
        ...WATERMARK_POINT.map(value => value * 3),
      )[3],
      puppetAlpha: getPixel(frame, 1900, 1450)[3],
    }).toEqual({ backgroundAlpha: 0, watermarkAlpha: 0, puppetAlpha: 255 });
  }
});

test('an exported frame matches the stage', async ({ page }) => {
  const danceScene = buildDanceScene(13);
  const scene = {
    ...danceScene,
    nodes: [
      ...danceScene.nodes,
      createPropLayer('Ball', 'ball', { x: 500, y: 800 }),
    ],
    cameraTrack: buildTrack({
      0: buildTransform(),
      12: buildTransform({ x: 120, scale: 1.3, rotation: 8 }),
    }),
  };
  await openStoredProject(page, buildCartoon(scene));
  await grantPro(page);
  await scrubToFrame(page, 8);
  const stage = await (await getStage(page)).screenshot();
  const mp4 = await exportScene(page, { resolution: 480 });

  // The small size averages out the stage's handles and the video's compression.
  async function shrinkImage(image) {
    return {
      rgba: await image
        .resize(96, 54, { fit: 'fill' })
        .removeAlpha()
        .raw()
        .toBuffer(),
    };
  }
  async function compareWithStage(frameIndex) {
    const { rgba, width, height } = decodeFrame(mp4, frameIndex);
    return getFrameDifference(
      await shrinkImage(sharp(rgba, { raw: { width, height, channels: 4 } })),
      await shrinkImage(sharp(stage)),
    );
  }
  const [previous, same, next] = await Promise.all(
    [7, 8, 9].map(compareWithStage),
  );
  expect(same).toBeLessThan(5);
  expect(same).toBeLessThan(Math.min(previous, next) / 2);
});

test('Cancel returns to the options and leaves no file', async ({ page }) => {
  await openWhiteScene(page, 14_400);
  await openExport(page);
  await startExport(page);
  await expect(page.getByText(/about \d+ \w+ left/)).toBeVisible();
  await getButton(page, 'Cancel').tap();
  await expect(getButton(page, 'Export MP4')).toBeVisible();
  expect(await listVideoFiles(page)).toEqual([]);
});

test('an export pauses in the background and finishes on return', async ({
  page,
}) => {
  await openWhiteScene(page);
  await openExport(page);
  await setAppState(page, 'background');
  await startExport(page);
  await page.waitForTimeout(500);
  await expect(page.getByText('0 of 3')).toBeVisible();
  await setAppState(page, 'active');
  expect(probeMedia(await readExportedFile(page)).frameCount).toBe(3);
});

test('a failed export leaves no file, and Retry completes it', async ({
  page,
  pageErrors,
}) => {
  await openWhiteScene(page);
  await configureEncoder(page, { failingFrameIndex: 1 });
  await openExport(page);
  await startExport(page);
  await expect(page.getByText('The export didn’t finish')).toBeVisible();
  expect(await listVideoFiles(page)).toEqual([]);
  expect(pageErrors.splice(0)).toEqual([
    expect.stringContaining('exportFilm failed'),
  ]);

  await configureEncoder(page, { failingFrameIndex: null });
  await getButton(page, 'Retry').tap();
  expect(probeMedia(await readExportedFile(page)).frameCount).toBe(3);
});

test('a size that the encoder refuses offers the next lower one', async ({
  page,
}) => {
  await openWhiteScene(page);
  await configureEncoder(page, { maxSideLength: 1000 });
  await openExport(page);
  await startExport(page);
  await getButton(page, 'Export at 480p').tap();
  expect(probeMedia(await readExportedFile(page))).toMatchObject({
    width: 854,
    height: 480,
  });
});

test('too little storage disables Export until space is freed', async ({
  page,
}) => {
  await openWhiteScene(page, 2400);
  await setFreeBytes(page, 1e6);
  await openExport(page);
  await expect(page.getByRole('alert')).toHaveText('Not enough storage');
  await expect(getButton(page, 'Export MP4')).toBeDisabled();
  await setFreeBytes(page, 1e9);
  await expect(getButton(page, 'Export MP4')).toBeEnabled();
});

test('choosing GIF lowers 4K to 1080p', async ({ page }) => {
  await openWhiteScene(page);
  await grantPro(page);
  await openExport(page);
  await page.getByRole('radio', { name: '4K, 3840 × 2160' }).tap();
  await page.getByRole('radio', { name: 'GIF' }).tap();
  await expect(page.getByRole('radio', { name: '1080p' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '4K' })).toBeDisabled();
});

test('every control of the GIF options has a role, a label and a 44 px target', async ({
  page,
}) => {
  await openWhiteScene(page);
  await openExport(page);
  await page.getByRole('radio', { name: 'GIF' }).tap();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
