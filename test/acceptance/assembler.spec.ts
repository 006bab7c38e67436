import '../browser/register-assets';
import sharp from 'sharp';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import { openStoredProject } from '../browser/editor-flows';
import { readExportedFile, startExport } from '../browser/export-flows';
import {
  decodeFrame,
  decodeSamples,
  getPixel,
  probeMedia,
} from '../browser/ffmpeg';
import { expect, test } from '../browser/fixtures';
import { dragFinger, getElementPoint } from '../browser/touch';
import { waitForPlayedFile } from '../browser/voice-flows';
import { buildCartoon, buildColorScene } from '../builders/cartoons';

const COLORS = {
  title: [31, 122, 128],
  red: [255, 0, 0],
  blend: [128, 0, 128],
  blue: [0, 0, 255],
};
const COLOR_TOLERANCE = 24;

function getColorName(pixel) {
  return Object.keys(COLORS).find(name =>
    COLORS[name].every(
      (value, channel) => Math.abs(value - pixel[channel]) < COLOR_TOLERANCE,
    ),
  );
}

async function openAssembler(
  page,
  scenes = [
    { ...buildColorScene('#FF0000'), name: 'Red' },
    { ...buildColorScene('#0000FF'), name: 'Blue' },
  ],
) {
  await openStoredProject(page, buildCartoon(...scenes));
  await getButton(page, 'Cartoon').tap();
}

async function addSoundtrack(page) {
  await page.getByRole('button', { name: 'Add music' }).tap();
  await page.getByRole('radio', { name: 'Sunny Ukulele' }).tap();
  await getButton(page, 'Back').tap();
}

function getItems(page) {
  return page.getByTestId('cartoon-item');
}

async function chooseItemAction(page, itemIndex, action) {
  await getItems(page).nth(itemIndex).tap();
  await getButton(page, action).tap();
  await expect(getButton(page, 'Duplicate')).toBeHidden();
}

test('check 8: a title card and two scenes with a fade export as one MP4', async ({
  page,
}) => {
  await openAssembler(page);
  await page.getByRole('button', { name: 'Transition after Red' }).tap();
  await page.getByRole('radio', { name: 'Fade' }).tap();
  await getButton(page, 'Add Title Card').tap();
  await page.getByRole('textbox', { name: 'Text' }).fill('The Big Picnic');
  await getButton(page, 'Save').tap();
  await addSoundtrack(page);
  await getButton(page, 'Export Cartoon').tap();
  await expect(page.getByRole('radio', { name: 'GIF' })).toBeDisabled();
  await startExport(page, { resolution: 480 });
  const mp4 = await readExportedFile(page);

  expect(probeMedia(mp4)).toMatchObject({
    videoCodec: 'h264',
    audioCodec: 'aac',
    frameCount: 120,
    durationSeconds: expect.closeTo(5, 1),
  });
  const colorNames = [0, 47, 48, 71, 84, 96, 119].map(frameIndex =>
    getColorName(getPixel(decodeFrame(mp4, frameIndex), 60, 60)),
  );
  expect(colorNames).toEqual([
    'title',
    'title',
    'red',
    'red',
    'blend',
    'blue',
    'blue',
  ]);
  expect(Math.max(...decodeSamples(mp4, 8000))).toBeGreaterThan(0.05);
});

test('the preview plays through to the last scene', async ({ page }) => {
  await openAssembler(page);
  await getButton(page, 'Play cartoon').tap();
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    '0:02',
  );
  await expect(getButton(page, 'Play cartoon')).toBeVisible();
  const screenshot = await page
    .getByRole('img', { name: 'Cartoon preview' })
    .screenshot();
  const { channels } = await sharp(screenshot).stats();
  expect(getColorName(channels.map(({ mean }) => mean))).toBe('blue');
});

test('the preview plays the soundtrack', async ({ page }) => {
  await openAssembler(page);
  await addSoundtrack(page);
  const { path } = await waitForPlayedFile(page, () =>
    getButton(page, 'Play cartoon').tap(),
  );
  expect(path).toMatch(/\.wav$/);
});

test('dragging a handle reorders the items', async ({ page }) => {
  await openAssembler(page);
  const handle = await getElementPoint(getButton(page, 'Reorder Red'));
  await dragFinger(page, handle, { x: handle.x, y: handle.y + 110 });
  await expect(getItems(page)).toHaveText([/Blue/, /Red/]);
});

test('scenes can be added, duplicated and deleted', async ({ page }) => {
  await openAssembler(page);
  await getButton(page, 'Add Scene').tap();
  await chooseItemAction(page, 1, 'Duplicate');
  await chooseItemAction(page, 0, 'Delete');
  await getButton(page, 'Delete').tap();
  await expect(getItems(page)).toHaveText([/Blue/, /Blue/, /Scene 3/]);
});

test('Edit opens the scene in the editor', async ({ page }) => {
  await openAssembler(page);
  await chooseItemAction(page, 1, 'Edit');
  await expect(page.getByText('Scene 2 of 2')).toBeVisible();
});

test('closing a title card asks before discarding its text', async ({
  page,
}) => {
  await openAssembler(page);
  await getButton(page, 'Add Title Card').tap();
  const textField = page.getByRole('textbox', { name: 'Text' });
  await textField.fill('Draft');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Discard').tap();
  await expect(textField).toBeHidden();
  await expect(getItems(page)).toHaveCount(2);
});

test('at 50 scenes Add Scene is disabled and says why', async ({ page }) => {
  await openAssembler(
    page,
    Array.from({ length: 50 }, () => buildColorScene('#FF0000')),
  );
  await expect(getButton(page, 'Add Scene')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText(
    'A cartoon can have up to 50 scenes.',
  );
});

test('at 10 minutes Add Title Card is disabled and says why', async ({
  page,
}) => {
  await openAssembler(page, [buildColorScene('#FF0000', 14_400)]);
  await expect(getButton(page, 'Add Title Card')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText(
    'A cartoon can be up to 10 minutes long.',
  );
});

test('every control of the preview has a role, a label and a 44 px target', async ({
  page,
}) => {
  await openAssembler(page);
  await getButton(page, 'Play cartoon').tap();
  await page.getByRole('slider', { name: 'Position' }).waitFor();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
