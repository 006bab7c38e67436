// Flows on the Rig and photo screens, for the first character of the only project. Points are in character space.
import { expect, type Locator, type Page } from '@playwright/test';
import { uniteRects } from '../../src/drawing/raster/pixel-rect';
import { transformPoint } from '../../src/geometry/matrix';
import { addPoints, type Point } from '../../src/geometry/point';
import { listCharacters } from '../../src/project/node-operations';
import type { Character } from '../../src/project/schema/character';
import { listVisibleBitmaps } from '../../src/project/visible-bitmaps';
import { getFitMatrix } from '../../src/screens/rig/canvas/fit-matrix';
import { getButton, getTranslator } from './controls';
import { ARM_JOINTS, drawArm, drawBiped, finishDrawing } from './draw-flows';
import { readSavedScene } from './editor-flows';
import { createDrawingProject } from './project-flows';
import { dragFinger, tapPoints } from './touch';

type PointConverter = (point: Point) => Point;

export async function getRigCanvas(page: Page): Promise<Locator> {
  const t = await getTranslator(page);
  return page.getByRole('img', { name: t('rig.canvas') });
}

/** Waits for autosave and returns the frontmost character. */
export async function readSavedCharacter(page: Page): Promise<Character> {
  return listCharacters(await readSavedScene(page)).at(-1)!;
}

/** Returns a function from a drawn character's space to the page, while the canvas is not zoomed. */
export async function createPointConverter(
  page: Page,
): Promise<PointConverter> {
  const canvas = await getRigCanvas(page);
  await canvas.waitFor();
  const bitmaps = listVisibleBitmaps((await readSavedCharacter(page)).layers);
  const box = (await canvas.boundingBox())!;
  const matrix = getFitMatrix(
    bitmaps.map(bitmap => bitmap.bounds).reduce(uniteRects),
    box,
  );
  return point => addPoints(box, transformPoint(matrix, point));
}

/** Starts on Home and ends on the Rig screen, with two bones through `ARM_JOINTS` and the hand selected. */
export async function createRiggedArm(page: Page): Promise<PointConverter> {
  await createDrawingProject(page);
  await drawArm(page);
  await finishDrawing(page);
  const convertPoint = await createPointConverter(page);
  const [shoulder, elbow, hand] = Object.values(ARM_JOINTS).map(convertPoint);
  await tapPoints(page, shoulder);
  await dragFinger(page, shoulder, elbow, 3);
  await dragFinger(page, elbow, hand, 3);
  return convertPoint;
}

export async function runAutoRig(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('rig.autoRig')).tap();
  await expect(getButton(page, t('rig.test'))).toBeEnabled();
}

/** Chooses the first catalog mouth and returns to the bones. */
export async function addMouth(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('rig.face')).tap();
  await page
    .getByRole('radiogroup', { name: t('rig.face.mouth'), exact: true })
    .getByRole('radio')
    .nth(2)
    .tap();
  await getButton(page, t('common.done')).tap();
}

/** Taps Done and ends in the editor. */
export async function finishRig(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await getButton(page, t('common.done')).tap();
  await expect(await getRigCanvas(page)).toBeHidden();
}

/** Starts on Home and ends on the Rig screen, with a drawn and auto-rigged biped. */
export async function createRiggedBiped(page: Page): Promise<void> {
  await createDrawingProject(page);
  await drawBiped(page);
  await finishDrawing(page);
  await runAutoRig(page);
}

/** Picks a file with `content` on the photo screen. */
export async function choosePhoto(page: Page, content: Buffer): Promise<void> {
  const t = await getTranslator(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('photo.choose')).tap();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: content });
}
