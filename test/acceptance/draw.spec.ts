import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Point } from '../../src/geometry/point';
import { getRectCorners } from '../../src/geometry/rect';
import { createScene } from '../../src/project/create-project';
import { listCharacters } from '../../src/project/node-operations';
import { getSceneCanvasSize } from '../../src/project/scene-size';
import type { Bitmap } from '../../src/project/schema/layer';
import { listAccessibilityFaults } from '../browser/accessibility';
import { getButton } from '../browser/controls';
import { setFreeBytes } from '../browser/device-state';
import {
  ARM_JOINTS,
  drawArm,
  drawStroke,
  finishDrawing,
  getPagePoints,
  selectTool,
  setSlider,
  tapCanvas,
} from '../browser/draw-flows';
import {
  chooseAddOption,
  getStagePoint,
  openScene,
  readSavedScene,
} from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { openApp, readPreviewFile, waitForFrame } from '../browser/preview';
import { createDrawingProject } from '../browser/project-flows';
import { getCommitCount, installCommitCounter } from '../browser/react-commits';
import {
  createLinePath,
  dispatchTouch,
  liftFingers,
  dragFinger,
  drawWithPen,
  getElementPoint,
  tapPoints,
} from '../browser/touch';

const PAPER = [255, 251, 242];
const INK = [42, 36, 64];
const TEAL = [69, 184, 176];
const { shoulder, elbow, hand } = ARM_JOINTS;
const LINE = createLinePath(shoulder, hand, 4);

async function expectPageColor(page: Page, point: Point, expected: number[]) {
  await expect
    .poll(async () => {
      const screenshot = await page.screenshot({
        clip: { ...point, width: 1, height: 1 },
      });
      const channels = await sharp(screenshot).raw().toBuffer();
      return Math.max(
        ...expected.map((value, index) => Math.abs(value - channels[index])),
      );
    })
    .toBeLessThan(6);
}

async function expectCanvasColor(page: Page, point: Point, expected: number[]) {
  const [pagePoint] = await getPagePoints(page, [point]);
  await expectPageColor(page, pagePoint, expected);
}

async function readSavedLayers(page: Page) {
  return listCharacters(await readSavedScene(page))[0]?.layers ?? [];
}

async function waitForSavedBitmap(page: Page) {
  await expect.poll(() => readSavedLayers(page)).toHaveLength(1);
  return (await readSavedLayers(page))[0].bitmap!;
}

/** Returns the width and opacity of a horizontal line at `x`. */
async function measureLine(page: Page, { file, bounds }: Bitmap, x: number) {
  const alphas = await sharp(
    await readPreviewFile(page, `/documents/media/${file.mediaKey}.png`),
  )
    .extract({ left: x - bounds.x, top: 0, width: 1, height: bounds.height })
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  return {
    width: alphas.filter(alpha => alpha > 0).length,
    alpha: Math.max(...alphas),
  };
}

test.describe('a new character', () => {
  test.beforeEach(async ({ page }) => {
    await installCommitCounter(page);
    await openApp(page);
    await createDrawingProject(page);
  });

  test('D4: pen pressure scales width and opacity, and a resting finger leaves no mark', async ({
    page,
  }) => {
    await dispatchTouch(
      page,
      'touchStart',
      await getPagePoints(page, [{ x: 1200, y: 1700 }]),
    );
    const points = await getPagePoints(
      page,
      createLinePath(shoulder, hand, 10),
    );
    await drawWithPen(
      page,
      points.map((point, index) => ({
        ...point,
        pressure: index < 4 ? 0.1 : 1,
      })),
    );
    await liftFingers(page);

    const bitmap = await waitForSavedBitmap(page);
    const light = await measureLine(page, bitmap, 450);
    const firm = await measureLine(page, bitmap, 1100);
    expect(light.width).toBeLessThan(firm.width / 2);
    expect(light.alpha).toBeLessThan(firm.alpha / 2);
    expect(bitmap.bounds.height).toBeLessThan(25);
  });

  test('D5: a second finger cancels the stroke and zooms', async ({
    page,
    t,
  }) => {
    const [start, first, second, spread] = await getPagePoints(
      page,
      [200, 500, 800, 1100].map(x => ({ x, y: 1024 })),
    );
    await dispatchTouch(page, 'touchStart', [start]);
    await dispatchTouch(page, 'touchMove', [first]);
    await dispatchTouch(page, 'touchStart', [first, second]);
    await dispatchTouch(page, 'touchMove', [first, spread]);
    await liftFingers(page);
    await getButton(page, t('draw.resetZoom', { percent: 200 })).tap();
    await expect(
      getButton(page, t('draw.resetZoom', { percent: 100 })),
    ).toBeVisible();
    await expect(getButton(page, t('common.done'))).toBeDisabled();
  });

  test('two fingers undo and three redo', async ({ page }) => {
    await drawArm(page);
    const fingers = await getPagePoints(page, [shoulder, elbow, hand]);
    await tapPoints(page, ...fingers.slice(0, 2));
    await expectCanvasColor(page, elbow, PAPER);
    await tapPoints(page, ...fingers);
    await expectCanvasColor(page, elbow, TEAL);
  });

  test('a live stroke shows without a React render', async ({ page, t }) => {
    await setSlider(page, t('draw.size'), 0.7);
    const [start, ...points] = await getPagePoints(page, LINE);
    await dispatchTouch(page, 'touchStart', [start]);
    await expectCanvasColor(page, elbow, PAPER);
    const commitCount = await getCommitCount(page);
    for (const point of points) {
      await dispatchTouch(page, 'touchMove', [point]);
      await waitForFrame(page);
    }
    expect(await getCommitCount(page)).toBe(commitCount);
    await expectCanvasColor(page, elbow, INK);
  });

  test('a part that is cut to a layer is saved with its name, order and appearance', async ({
    page,
    t,
  }) => {
    await drawStroke(page, LINE);
    await selectTool(page, 'lasso');
    await drawStroke(
      page,
      getRectCorners({ x: 768, y: 800, width: 600, height: 450 }),
    );
    await getButton(page, t('draw.cutToLayer')).tap();
    await getButton(page, t('draw.layers')).tap();
    await page.getByRole('radio', { name: t('draw.blend.multiply') }).tap();
    await setSlider(page, t('draw.opacity'), 0.5);
    const handle = await getElementPoint(
      getButton(page, t('reorder.handle', { name: 'Layer 2' })),
    );
    await dragFinger(page, handle, { x: handle.x, y: handle.y + 150 });
    await getButton(page, t('draw.layerMenu')).tap();
    await getButton(page, t('common.rename')).tap();
    await page
      .getByRole('textbox', { name: t('draw.layerName') })
      .fill('Forearm');
    await getButton(page, t('common.save')).tap();
    await expect
      .poll(() => readSavedLayers(page))
      .toMatchObject([
        {
          name: 'Forearm',
          blend: 'multiply',
          opacity: 0.5,
          bitmap: { bounds: { x: 768 } },
        },
        { name: 'Layer 1', blend: 'normal' },
      ]);
  });

  test('Done leads to Rig, from where the drawing reopens', async ({
    page,
    t,
  }) => {
    await drawArm(page);
    await finishDrawing(page);
    await getButton(page, t('rig.editDrawing')).tap();
    await expectCanvasColor(page, elbow, TEAL);
  });

  test('the brush size lasts until the next visit', async ({ page, t }) => {
    await setSlider(page, t('draw.size'), 0.99);
    await tapCanvas(page, elbow);
    await getButton(page, t('common.back')).tap();
    await chooseAddOption(page, t('add.scenery'));
    await expect(
      page.getByRole('slider', { name: t('draw.size') }),
    ).toHaveAttribute('aria-valuetext', '240 px');
  });

  test('a failed save blocks leaving, and Retry saves the drawing', async ({
    page,
    t,
  }) => {
    await setFreeBytes(page, 0);
    await drawStroke(page, LINE);
    await getButton(page, t('common.back')).tap();
    await page.getByText(t('draw.leave.title')).waitFor();
    await getButton(page, t('common.cancel')).tap();
    await setFreeBytes(page, 1e9);
    await getButton(page, t('common.retry')).tap();
    await expect.poll(() => readSavedLayers(page)).toHaveLength(1);
    await expect(page.getByText(t('draw.save.storageFull'))).toBeHidden();
  });

  test('every control has a role, a label and a 44 px target', async ({
    page,
    t,
  }) => {
    expect(await listAccessibilityFaults(page)).toEqual([]);
    await getButton(page, t('draw.layers')).tap();
    await getButton(page, t('draw.addLayer')).waitFor();
    await expect.poll(() => listAccessibilityFaults(page)).toEqual([]);
  });
});

test('a filled scene layer shows on the stage where it was drawn', async ({
  page,
  t,
}) => {
  const canvasSize = getSceneCanvasSize('16:9');
  await openScene(page, createScene(24, { kind: 'color', color: '#000000' }));
  await chooseAddOption(page, t('add.scenery'));
  const corners = getRectCorners({ x: 200, y: 200, width: 800, height: 800 });
  await drawStroke(page, [...corners, ...corners], canvasSize);
  await selectTool(page, 'fill');
  await page.getByRole('radio', { name: t('color.teal') }).tap();
  await tapCanvas(page, { x: 600, y: 600 }, canvasSize);
  await finishDrawing(page);
  await expectPageColor(
    page,
    await getStagePoint(page, { x: 450, y: 500 }),
    TEAL,
  );
  await expectPageColor(
    page,
    await getStagePoint(page, { x: 1400, y: 500 }),
    [0, 0, 0],
  );
});
