import type { Page } from '@playwright/test';
import { createScene } from '../../src/project/create-project';
import { getSceneCanvasSize } from '../../src/project/scene-size';
import {
  drawArm,
  drawStroke,
  finishDrawing,
  getPagePoints,
  selectTool,
  tapCanvas,
} from '../browser/draw-flows';
import { chooseAddOption, openScene } from '../browser/editor-flows';
import { expect, test } from '../browser/fixtures';
import { openApp } from '../browser/preview';
import { createDrawingProject } from '../browser/project-flows';
import { dispatchTouch } from '../browser/touch';
import { captureScreen } from './capture-screen';
import { drawCat, samplePath } from './draw-cat';

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

async function openCanvas(page: Page) {
  await openApp(page);
  await createDrawingProject(page);
}

test('draw: a character', async ({ page, t }) => {
  await openCanvas(page);
  test.slow();
  await captureScreen(page, 'draw-empty');
  const outlineSwitch = page.getByRole('switch', {
    name: t('draw.bodyOutline'),
  });
  await outlineSwitch.tap();
  await captureScreen(page, 'draw-body-outline');
  await outlineSwitch.tap();

  await drawCat(page);
  await captureScreen(page, 'draw-character');

  await tapButton(page, t('draw.layers'));
  await captureScreen(page, 'draw-layers');
  await tapButton(page, t('draw.layerMenu'));
  await captureScreen(page, 'draw-layer-menu');
  await tapButton(page, t('common.rename'));
  await expect(
    page.getByRole('textbox', { name: t('draw.layerName') }),
  ).toBeVisible();
  await captureScreen(page, 'draw-layer-rename');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('draw.layers'));

  await selectTool(page, 'lasso');
  await captureScreen(page, 'draw-lasso');
  await drawStroke(page, samplePath('M1150,250H1520V600H1150Z', 180));
  await captureScreen(page, 'draw-selection');

  await tapButton(page, t('draw.color'));
  await captureScreen(page, 'draw-color');
  await tapButton(page, t('draw.eyedropper'));
  await expect(page.getByRole('slider', { name: t('color.hue') })).toBeHidden();
  await dispatchTouch(
    page,
    'touchStart',
    await getPagePoints(page, [{ x: 1056, y: 1200 }]),
  );
  await captureScreen(page, 'draw-eyedropper');
  await dispatchTouch(page, 'touchEnd');

  await selectTool(page, 'pastel');
  // In landscape the settings are part of the tool panel.
  for (const button of await page
    .getByRole('button', { name: t('draw.brushSettings') })
    .all()) {
    await button.tap();
  }
  await captureScreen(page, 'draw-brush-settings');
});

test('draw: a failed save', async ({ page, t }) => {
  await openCanvas(page);
  await page.evaluate(() => window.bobbinPreview.fileSystem.setFreeBytes(0));
  await drawArm(page);
  await expect(page.getByText(t('draw.save.storageFull'))).toBeVisible();
  await captureScreen(page, 'draw-save-failed');
  await tapButton(page, t('common.back'));
  await expect(page.getByText(t('draw.leave.title'))).toBeVisible();
  await captureScreen(page, 'draw-leave');
});

test('draw: the layer limit', async ({ page, t }) => {
  await openCanvas(page);
  await tapButton(page, t('draw.layers'));
  for (let layerCount = 1; layerCount < 30; layerCount++) {
    await tapButton(page, t('draw.addLayer'));
  }
  await captureScreen(page, 'draw-layer-limit');
});

test('draw: a scene layer', async ({ page, t }) => {
  await openScene(
    page,
    createScene(24, { kind: 'backdrop', backdropId: 'space' }),
  );
  await chooseAddOption(page, t('add.scenery'));
  await captureScreen(page, 'draw-scene-empty');
  await selectTool(page, 'neon');
  await page.getByRole('radio', { name: t('color.pink') }).tap();
  const heart = samplePath(
    'M1280,900C800,560 1060,200 1280,480C1500,200 1760,560 1280,900',
    100,
  );
  await drawStroke(page, heart, getSceneCanvasSize('16:9'));
  await captureScreen(page, 'draw-scene');

  await finishDrawing(page);
  await tapButton(page, t('editor.key'));
  await chooseAddOption(page, t('add.scenery'));
  await expect(page.getByText(t('draw.movedLayersHint'))).toBeVisible();
  await captureScreen(page, 'draw-scene-moved');
  await tapButton(page, t('draw.layers'));
  await tapButton(page, t('draw.layerMenu'));
  await tapButton(page, t('draw.mergeDown'));
  await expect(page.getByText(t('draw.merge.title'))).toBeVisible();
  await captureScreen(page, 'draw-merge');
});

test('draw: an unreadable drawing', async ({ page, t }) => {
  await openCanvas(page);
  await drawArm(page);
  await finishDrawing(page);
  await page.evaluate(() => {
    window.bobbinPreview.fileSystem.readBytes = () =>
      Promise.reject(new Error('read failed'));
  });
  await tapButton(page, t('rig.editDrawing'));
  await expect(page.getByText(t('draw.loadFailed'))).toBeVisible();
  await captureScreen(page, 'draw-load-failed');
});

test('draw: a slow fill', async ({ page, t }) => {
  await openCanvas(page);
  await drawArm(page);
  await selectTool(page, 'fill');
  // A clock that races makes the fill yield after every row.
  await page.evaluate(() => {
    let timeMs = Date.now();
    Date.now = () => (timeMs += 50);
  });
  await tapCanvas(page, { x: 768, y: 500 });
  await expect(page.getByText(t('draw.filling'))).toBeVisible();
  await captureScreen(page, 'draw-filling');
});
