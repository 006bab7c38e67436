// Flows on the Draw screen. Points are canvas pixels: a character's canvas is 1536x2048.
import { expect, type Locator, type Page } from '@playwright/test';
import { convertToView, fitViewport } from '../../src/drawing/canvas/viewport';
import { addPoints, type Point } from '../../src/geometry/point';
import type { Size } from '../../src/geometry/rect';
import { CHARACTER_CANVAS_SIZE } from '../../src/project/scene-size';
import { getTranslator } from './controls';
import { waitForFrame } from './preview';
import { createLinePath, dragAlongPaths, tapPoints } from './touch';

type ToolName = 'ink' | 'neon' | 'pastel' | 'eraser' | 'lasso' | 'fill';

/** The joints of the arm that `drawArm` draws. */
export const ARM_JOINTS = {
  shoulder: { x: 320, y: 1024 },
  elbow: { x: 768, y: 1024 },
  hand: { x: 1216, y: 1024 },
};

export async function getDrawingCanvas(page: Page): Promise<Locator> {
  const t = await getTranslator(page);
  return page.getByRole('img', { name: t('draw.canvas') });
}

/** Returns the page positions of canvas pixels, at 100% zoom. */
export async function getPagePoints(
  page: Page,
  points: Point[],
  canvasSize: Size = CHARACTER_CANVAS_SIZE,
): Promise<Point[]> {
  const box = (await (await getDrawingCanvas(page)).boundingBox())!;
  const viewport = fitViewport(canvasSize, box);
  return points.map(point => addPoints(box, convertToView(viewport, point)));
}

export async function selectTool(
  page: Page,
  toolName: ToolName,
): Promise<void> {
  const t = await getTranslator(page);
  await page
    .getByRole('button', { name: t(`draw.tool.${toolName}`), exact: true })
    .tap();
  await waitForFrame(page);
}

/** Taps a slider at `fraction` of its length. */
export async function setSlider(
  page: Page,
  name: string,
  fraction: number,
): Promise<void> {
  const track = page.getByRole('slider', { name }).locator('..');
  const { width, height } = (await track.boundingBox())!;
  await track.tap({ position: { x: width * fraction, y: height / 2 } });
  await waitForFrame(page);
}

/** Drags a finger through `points` with the current tool. The stroke rounds the corners between them. */
export async function drawStroke(
  page: Page,
  points: Point[],
  canvasSize?: Size,
): Promise<void> {
  await dragAlongPaths(page, await getPagePoints(page, points, canvasSize));
}

export async function tapCanvas(
  page: Page,
  point: Point,
  canvasSize?: Size,
): Promise<void> {
  await tapPoints(page, ...(await getPagePoints(page, [point], canvasSize)));
}

async function selectThickInk(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await selectTool(page, 'ink');
  await page.getByRole('radio', { name: t('color.teal') }).tap();
  await setSlider(page, t('draw.size'), 0.88);
}

/** Draws one thick, straight arm through `ARM_JOINTS`. */
export async function drawArm(page: Page): Promise<void> {
  await selectThickInk(page);
  await drawStroke(
    page,
    createLinePath(ARM_JOINTS.shoulder, ARM_JOINTS.hand, 4),
  );
}

/** Draws a solid figure on one layer, with its arms and legs apart. */
export async function drawBiped(page: Page): Promise<void> {
  await selectThickInk(page);
  const head = [
    { x: 768, y: 420 },
    { x: 640, y: 250 },
    { x: 900, y: 250 },
    { x: 900, y: 520 },
    { x: 636, y: 520 },
    { x: 636, y: 250 },
    { x: 800, y: 340 },
  ];
  await drawStroke(page, head);
  await drawStroke(
    page,
    createLinePath({ x: 768, y: 300 }, { x: 768, y: 1250 }, 2),
  );
  for (const side of [-1, 1]) {
    const getPoint = (offsetX: number, y: number) => ({
      x: 768 + side * offsetX,
      y,
    });
    await drawStroke(page, [
      getPoint(0, 720),
      getPoint(300, 880),
      getPoint(580, 1130),
    ]);
    await drawStroke(page, [
      getPoint(70, 720),
      getPoint(70, 1100),
      getPoint(90, 1300),
      getPoint(280, 1880),
    ]);
  }
}

/** Taps Done. A character continues on the Rig screen, and a scene layer in the editor. */
export async function finishDrawing(page: Page): Promise<void> {
  const t = await getTranslator(page);
  await page.getByRole('button', { name: t('common.done') }).tap();
  await expect(await getDrawingCanvas(page)).toBeHidden();
}
