import {
  buildDrawing,
  buildLine,
  buildRasterStore,
  buildSolidRaster,
  getChannels,
  hashRaster,
} from '../../../test/builders/drawings';
import { TestCanvas } from '../../../test/builders/test-canvas';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { convertToRect, getRectCorners } from '../../geometry/rect';
import { CHARACTER_CANVAS_SIZE } from '../../project/scene-size';
import { copyRaster } from '../raster/raster';
import { getActiveLayer, getRaster, setActiveRaster } from './drawing-document';
import { DrawingEditor } from './drawing-editor';
import { DrawingHistory } from './drawing-history';
import {
  deleteLayer,
  duplicateLayer,
  mergeLayerDown,
  updateLayer,
} from './layer-edits';
import { applyFill } from './paint-edits';
import { flipSelection, selectOutline } from './selection-edits';

const SMALL_SIZE = { width: 64, height: 64 };
const SMALL_BYTES = 64 * 64 * 4;

function openEditor(canvasSize = SMALL_SIZE, budgetBytes?: number) {
  const services = createFakeServices();
  const rasterStore = buildRasterStore(services);
  const history = new DrawingHistory(rasterStore, budgetBytes);
  return {
    services,
    history,
    editor: new DrawingEditor(
      { ...buildDrawing([null]), canvasSize },
      rasterStore,
      history,
    ),
  };
}

/** Fills the canvas `fillCount` times. The red channel counts the fills. */
async function fillRepeatedly(editor: DrawingEditor, fillCount: number) {
  for (let red = 1; red <= fillCount; red++) {
    const color = `#${red.toString(16).padStart(2, '0')}0000`;
    await editor.applyEdit(drawing =>
      applyFill(
        drawing,
        { seed: { x: 0, y: 0 }, color, tolerance: 0 },
        editor.rasterStore,
      ),
    );
  }
}

function getFillCount(editor: DrawingEditor) {
  return getChannels(getRaster(editor.getDrawing()), 0, 0)[0];
}

function summarizeDrawing(editor: DrawingEditor) {
  const drawing = editor.getDrawing();
  return drawing.layers.map(layer => ({
    ...layer,
    pixels: hashRaster(getRaster(drawing, layer.id)),
  }));
}

async function collectSteps<Value>(
  editor: DrawingEditor,
  direction: 'undo' | 'redo',
  stepCount: number,
  readValue: (editor: DrawingEditor) => Value,
) {
  const values = [];
  for (let index = 0; index < stepCount; index++) {
    await editor.applyHistoryStep(direction);
    values.push(readValue(editor));
  }
  return values;
}

describe('after 100 mixed steps', () => {
  const canvas = new TestCanvas({
    ...buildDrawing([null]),
    canvasSize: { width: 128, height: 128 },
  });
  const { editor } = canvas;
  const summaries = [summarizeDrawing(editor)];

  beforeAll(async () => {
    const strokeSteps = (['ink', 'neon', 'pastel', 'eraser'] as const).map(
      brushName => (offset: number) => {
        canvas.setBrush({ brushName, color: '#45B8B0', opacity: 0.7 });
        return canvas.dragPointer(
          buildLine({ x: offset, y: 10 }, { x: 120 - offset, y: 110 }, 4),
        );
      },
    );
    const steps = [
      ...strokeSteps,
      () => editor.applyEdit(drawing => duplicateLayer(drawing, 'Copy')),
      async () => {
        await editor.applyEdit(drawing =>
          selectOutline(
            drawing,
            getRectCorners({ x: 0, y: 0, width: 90, height: 70 }),
          ),
        );
        await editor.applyEdit(drawing => flipSelection(drawing, 'horizontal'));
      },
      () =>
        editor.applyEdit(drawing =>
          updateLayer(drawing, drawing.activeLayerId, { blend: 'multiply' }),
        ),
      (offset: number) =>
        editor.applyEdit(drawing =>
          applyFill(
            drawing,
            {
              seed: { x: offset, y: 120 },
              color: '#FFC45C',
              tolerance: 20,
            },
            editor.rasterStore,
          ),
        ),
      (offset: number) =>
        editor.applyEdit(offset % 2 === 0 ? mergeLayerDown : deleteLayer),
    ];
    for (let index = 0; index < 100; index++) {
      await steps[index % steps.length](index);
      summaries.push(summarizeDrawing(editor));
    }
  });

  test('every undo and redo restores the exact pixels and layers', async () => {
    expect(await collectSteps(editor, 'undo', 100, summarizeDrawing)).toEqual(
      summaries.slice(0, -1).reverse(),
    );
    expect(await collectSteps(editor, 'redo', 100, summarizeDrawing)).toEqual(
      summaries.slice(1),
    );
  });
});

test('keeps the last 100 steps', async () => {
  const { editor } = openEditor();
  await fillRepeatedly(editor, 103);
  expect((await collectSteps(editor, 'undo', 103, getFillCount)).at(-1)).toBe(
    3,
  );
});

test('100 full-canvas steps stay within 128 MB', async () => {
  const { editor, history } = openEditor(CHARACTER_CANVAS_SIZE);
  // Encoding 95 canvases would take most of a minute, and the next test covers it.
  const file = { mediaKey: '', type: 'png', byteLength: 0 } as const;
  editor.rasterStore.saveRaster = async ({ bounds }) => ({ file, bounds });
  const raster = copyRaster(null, convertToRect(CHARACTER_CANVAS_SIZE));
  const byteCounts: number[] = [];
  editor.store.subscribe(() => byteCounts.push(history.getMemoryBytes()));
  for (let index = 0; index < 100; index++) {
    await editor.applyEdit(drawing => setActiveRaster(drawing, { ...raster }));
  }
  expect(Math.max(...byteCounts)).toBeLessThan(128e6);
  expect(history.getStepCount('undo')).toBe(100);
});

test('steps that moved to disk undo and redo within the budget', async () => {
  const { editor, history } = openEditor(SMALL_SIZE, 2 * SMALL_BYTES);
  await fillRepeatedly(editor, 6);
  expect(await collectSteps(editor, 'undo', 6, getFillCount)).toEqual([
    5, 4, 3, 2, 1, 0,
  ]);
  expect(history.getMemoryBytes()).toBe(2 * SMALL_BYTES);
  expect(await collectSteps(editor, 'redo', 6, getFillCount)).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
});

test('a full disk drops only the steps that exceed the budget', async () => {
  const { editor, services } = openEditor(SMALL_SIZE, 2 * SMALL_BYTES);
  services.fileSystem.setFreeBytes(0);
  await fillRepeatedly(editor, 6);
  expect(await collectSteps(editor, 'undo', 3, getFillCount)).toEqual([
    5, 4, 4,
  ]);
});

test('a step that cannot be read stays in the history', async () => {
  const { editor, services } = openEditor(SMALL_SIZE, 0);
  await fillRepeatedly(editor, 2);
  jest
    .spyOn(services.fileSystem, 'readBytes')
    .mockRejectedValueOnce(new Error('read failed'));
  await expect(editor.applyHistoryStep('undo')).rejects.toThrow('read failed');
  expect(await collectSteps(editor, 'undo', 1, getFillCount)).toEqual([1]);
});

test('an edit clears the redo steps', async () => {
  const { editor } = openEditor();
  await fillRepeatedly(editor, 2);
  await editor.applyHistoryStep('undo');
  await editor.applyEdit(drawing =>
    setActiveRaster(
      drawing,
      buildSolidRaster(convertToRect(SMALL_SIZE), 'blue'),
    ),
  );
  expect(editor.store.getState().redoCount).toBe(0);
});

test('edits with one mergeId are one step', async () => {
  const { editor } = openEditor();
  for (const opacity of [0.8, 0.5, 0.2]) {
    await editor.applyEdit(drawing => ({
      ...updateLayer(drawing, 'layer0', { opacity }),
      mergeId: 'drag',
    }));
  }
  await editor.applyHistoryStep('undo');
  expect(getActiveLayer(editor.getDrawing()).opacity).toBe(1);
});

test('an undo waits for the fill before it', async () => {
  const { editor } = openEditor();
  await Promise.all([
    fillRepeatedly(editor, 1),
    editor.applyHistoryStep('undo'),
  ]);
  expect(editor.store.getState()).toMatchObject({ undoCount: 0, redoCount: 1 });
});
