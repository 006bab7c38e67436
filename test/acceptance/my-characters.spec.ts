import { createSceneLayer } from '../../src/project/create-node';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import { getDrawingCanvas } from '../browser/draw-flows';
import { decodeFrame, getPixel } from '../browser/ffmpeg';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import { openMyCharacters, seedStickFigure } from '../browser/seed-characters';
import { measureArtwork } from '../browser/stage-pixels';
import { buildProject, buildScene } from '../builders/scenes';

/** Opens My Characters from `scene`, with an orange Ruby in two other projects. */
async function openWithRuby(page, scene) {
  await openApp(page);
  const castScene = buildScene({
    nodes: [await seedStickFigure(page, 'Ruby', '#FF8800')],
  });
  await openMyCharacters(page, [
    buildProject(scene),
    ...['First', 'Second'].map(title => ({
      ...buildProject(castScene),
      title,
    })),
  ]);
}

test('a character from other projects is listed once and appears on the stage', async ({
  page,
}) => {
  await openWithRuby(
    page,
    buildScene({ background: { kind: 'color', color: '#000000' } }),
  );
  await expect(page.getByRole('radio', { name: 'Ruby' })).toHaveCount(1);

  await getButton(page, 'Add Ruby').tap();
  await expect
    .poll(async () => (await measureArtwork(page)).centerX)
    .toBeCloseTo(960, -2);
});

test('a character with too many layers for the scene cannot be added', async ({
  page,
}) => {
  await openWithRuby(
    page,
    buildScene({
      nodes: Array.from({ length: 29 }, () =>
        createSceneLayer('Layer', '16:9'),
      ),
    }),
  );
  await expect(getButton(page, 'Add Ruby')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('Too many layers');
});

test('a card shows a picture of its character', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWithRuby(page, buildScene());
  const getCenterPixel = async () => {
    const card = decodeFrame(
      await page.getByRole('radio', { name: 'Ruby' }).screenshot(),
      0,
    );
    return getPixel(
      card,
      Math.round(card.width / 2),
      Math.round(card.height * 0.4),
    );
  };
  await expect.poll(getCenterPixel).toEqual([255, 136, 0, 255]);
});

test('the empty state leads to the drawing canvas', async ({ page }) => {
  await openApp(page);
  await openMyCharacters(page, [buildProject(buildScene())]);
  await getButton(page, 'Draw a character').tap();
  await expect(await getDrawingCanvas(page)).toBeVisible();
});

test('every control of My Characters has a role, a label and a 44 px target', async ({
  page,
}) => {
  await openWithRuby(page, buildScene());
  await page.getByRole('radio', { name: 'Ruby' }).waitFor();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});
