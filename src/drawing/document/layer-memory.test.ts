import { Skia } from '@shopify/react-native-skia';
import {
  buildDrawing,
  buildLine,
  buildRasterStore,
  getAlpha,
  hashRaster,
} from '../../../test/builders/drawings';
import { TestCanvas } from '../../../test/builders/test-canvas';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { MAX_LAYER_COUNT } from '../../project/limits';
import { getSceneCanvasSize } from '../../project/scene-size';
import { readCanvasColor } from '../canvas/read-canvas-color';
import { convertToPixel } from '../raster/pixel-color';
import { copyRaster, isRaster } from '../raster/raster';
import { saveLayers } from './drawing-saver';
import { activateLayer, deleteLayer, mergeLayerDown } from './layer-edits';
import { LAYER_BUDGET_BYTES, readRaster } from './layer-memory';

const BOUNDS = { x: 10, y: 10, width: 100, height: 100 };
const LAYER_PIXEL_COUNT = 100 * 100;
const PREVIEW_PIXEL_COUNT = 50 * 50;

/** Returns a horizontal line of 1 px, which a preview blurs. */
function buildHairline(y: number, color: string) {
  const raster = copyRaster(null, BOUNDS);
  const startIndex = (y - BOUNDS.y) * BOUNDS.width;
  raster.pixels.fill(
    convertToPixel(color),
    startIndex,
    startIndex + BOUNDS.width,
  );
  // The corners keep the raster from being trimmed.
  raster.pixels[0] = raster.pixels[raster.pixels.length - 1] =
    convertToPixel(color);
  return raster;
}

const DRAWING = {
  ...buildDrawing([
    buildHairline(30, '#FF0000'),
    buildHairline(50, '#00FF00'),
    buildHairline(70, '#0000FF'),
  ]),
  canvasSize: { width: 110, height: 110 },
};

/** With a `layerBudgetBytes` of 0, every layer but the active one is reduced. */
async function openCanvas(layerBudgetBytes = 0) {
  const services = createFakeServices();
  const canvas = new TestCanvas(DRAWING, 'transparent', {
    rasterStore: buildRasterStore(services, PREVIEW_PIXEL_COUNT),
    layerBudgetBytes,
  });
  const selectLayer = (layerId: string) =>
    canvas.editor.applyEdit(drawing => activateLayer(drawing, layerId));
  await selectLayer('layer2');
  return {
    canvas,
    editor: canvas.editor,
    fileSystem: services.fileSystem,
    selectLayer,
  };
}

function drawStroke(canvas: TestCanvas) {
  return canvas.dragPointer(buildLine({ x: 50, y: 50 }, { x: 90, y: 90 }, 2));
}

function listFullLayerIds({ editor }: TestCanvas) {
  return [...editor.getDrawing().rasters]
    .filter(([, raster]) => isRaster(raster))
    .map(([layerId]) => layerId);
}

function hashLayers({ editor }: TestCanvas) {
  const drawing = editor.getDrawing();
  return Promise.all(
    drawing.layers.map(async ({ id }) =>
      hashRaster(await readRaster(drawing, id, editor.rasterStore)),
    ),
  );
}

test('the budget holds the largest active layer and a preview of every other layer', () => {
  const size = getSceneCanvasSize('1:1');
  const preview = buildRasterStore().getPreviewSize(size);
  const pixelCount =
    size.width * size.height +
    (MAX_LAYER_COUNT - 1) * preview.width * preview.height;
  expect(pixelCount * 4).toBeLessThanOrEqual(LAYER_BUDGET_BYTES);
});

test('the layers nearest to the active one keep their resolution', async () => {
  const { canvas, selectLayer } = await openCanvas(
    4 * (2 * LAYER_PIXEL_COUNT + PREVIEW_PIXEL_COUNT),
  );
  await selectLayer('layer0');
  expect(listFullLayerIds(canvas)).toEqual(['layer0', 'layer1']);
});

test('a drawing opens within the budget', async () => {
  const rasterStore = buildRasterStore();
  const layers = await saveLayers(DRAWING, rasterStore);
  const loadRaster = jest.spyOn(rasterStore, 'loadRaster');
  const { editor } = new TestCanvas(
    { ...DRAWING, layers, rasters: new Map() },
    'transparent',
    { rasterStore, layerBudgetBytes: 0 },
  );
  await editor.loadRasters();
  expect(loadRaster.mock.calls.filter(([source]) => !isRaster(source))).toEqual(
    [[layers[2].bitmap]],
  );
});

test('a reduced layer is displayed at its position', async () => {
  const { canvas } = await openCanvas();
  expect(getAlpha(canvas.renderFrame(), 105, 50)).toBeGreaterThan(50);
});

test('changing the active layer needs no save', async () => {
  const { editor, selectLayer } = await openCanvas();
  await selectLayer('layer0');
  expect(editor.store.getState()).toMatchObject({
    changeCount: 0,
    undoCount: 0,
  });
});

test('a reduced layer is saved at full resolution', async () => {
  const { editor } = await openCanvas();
  expect(await saveLayers(editor.getDrawing(), editor.rasterStore)).toEqual(
    await saveLayers(DRAWING, buildRasterStore()),
  );
});

test.each<[string, (canvas: TestCanvas) => Promise<unknown>]>([
  [
    'a fill',
    canvas => {
      canvas.setTool({
        kind: 'fill',
        style: { color: '#FFC45C', tolerance: 0 },
      });
      return canvas.dragPointer([{ x: 60, y: 40 }]);
    },
  ],
  ['a merge', canvas => canvas.editor.applyEdit(mergeLayerDown)],
])('%s reads the exact pixels of reduced layers', async (_name, applyEdit) => {
  const { canvas } = await openCanvas();
  const unreducedCanvas = new TestCanvas(DRAWING);
  await applyEdit(canvas);
  await applyEdit(unreducedCanvas);
  expect(hashRaster(canvas.getRaster())).toBe(
    hashRaster(unreducedCanvas.getRaster()),
  );
});

test('the eyedropper reads the exact pixels of reduced layers', async () => {
  const { editor } = await openCanvas();
  const color = await readCanvasColor(
    editor.getDrawing(),
    {
      drawBackground: canvas => canvas.drawColor(Skia.Color('white')),
      blendsWithBackground: false,
    },
    { x: 60, y: 30 },
    editor.rasterStore,
  );
  expect(color).toBe('#FF0000');
});

test('undo and redo restore the exact pixels of reduced layers', async () => {
  const { canvas, editor, selectLayer } = await openCanvas();
  const initialHashes = await hashLayers(canvas);
  await drawStroke(canvas);
  await editor.applyEdit(mergeLayerDown);
  await editor.applyEdit(deleteLayer);
  await drawStroke(canvas);
  const editedHashes = await hashLayers(canvas);

  for (const [direction, expected] of [
    ['undo', initialHashes],
    ['redo', editedHashes],
  ] as const) {
    for (let index = 0; index < 4; index++) {
      await selectLayer('layer0');
      await editor.applyHistoryStep(direction);
    }
    expect(await hashLayers(canvas)).toEqual(expected);
  }
});

test('a layer that cannot be saved keeps its strokes in memory', async () => {
  const { canvas, fileSystem, selectLayer } = await openCanvas();
  await drawStroke(canvas);
  const expected = await hashLayers(canvas);
  fileSystem.setFreeBytes(0);
  await selectLayer('layer0');
  expect(await hashLayers(canvas)).toEqual(expected);
});

test('an edit that activates an unreadable layer changes nothing', async () => {
  const { editor, fileSystem } = await openCanvas();
  const expected = editor.getDrawing();
  jest
    .spyOn(fileSystem, 'readBytes')
    .mockRejectedValueOnce(new Error('read failed'));
  await expect(editor.applyEdit(deleteLayer)).rejects.toThrow('read failed');
  await editor.applyHistoryStep('undo');
  expect(editor.getDrawing()).toBe(expected);
});
