import { getButton } from '../browser/controls';
import { finishDrawing } from '../browser/draw-flows';
import { chooseAddOption } from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { listPreviewFiles, openApp } from '../browser/preview';
import { createPuppetProject } from '../browser/project-flows';
import { choosePhoto, runAutoRig } from '../browser/rig-flows';
import {
  buildFigureMarkup,
  PAPER,
  renderPhoto,
  SOFT_SHADOW,
} from '../builders/photos';

function renderDrawing() {
  return renderPhoto(PAPER, buildFigureMarkup(), SOFT_SHADOW).jpeg().toBuffer();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createPuppetProject(page);
  await chooseAddOption(page, 'Photo of a drawing');
});

test('a photo becomes a rigged character, and the photo is not kept', async ({
  page,
}) => {
  await choosePhoto(page, await renderDrawing());
  await getButton(page, 'Continue').tap();
  await finishDrawing(page);
  await runAutoRig(page);
  await expect(page.getByText('Character 2 · 14 bones')).toBeVisible();
  expect(
    (await listPreviewFiles(page)).filter(path => path.endsWith('.jpeg')),
  ).toEqual([]);
});

test('a file that is not an image gets a message that names the cause', async ({
  page,
}) => {
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByText('Couldn’t open this file')).toBeVisible();
});
