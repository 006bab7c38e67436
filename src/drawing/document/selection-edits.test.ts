import {
  buildDrawing,
  buildSolidRaster,
  CANVAS_RECT,
  getChannels,
  hashRaster,
} from '../../../test/builders/drawings';
import { TestCanvas } from '../../../test/builders/test-canvas';
import { interpolatePoint } from '../../geometry/point';
import { getRectCorners } from '../../geometry/rect';
import { LimitExceededError } from '../../project/limits';
import { cancelPointers } from '../canvas/pointer-input';
import { patchRaster } from '../raster/raster';
import { getHandles } from '../tools/transform-tool';
import {
  cutSelectionToLayer,
  deleteSelection,
  duplicateSelection,
  flipSelection,
} from './selection-edits';

const SHAPE_RECT = { x: 160, y: 130, width: 80, height: 40 };
const CENTER = { x: 200, y: 150 };
const OUTLINE = getRectCorners({ x: 100, y: 100, width: 200, height: 100 });
const [RED, BLUE, BLANK] = [
  [255, 0, 0, 255],
  [0, 0, 255, 255],
  [0, 0, 0, 0],
];

/** Blue, with a red top-left corner. */
function buildShape() {
  return patchRaster(buildSolidRaster(SHAPE_RECT, '#0000FF'), [
    buildSolidRaster({ ...SHAPE_RECT, width: 10, height: 10 }, '#FF0000'),
  ]);
}

async function selectShape(
  outline = OUTLINE,
  drawing = buildDrawing([buildShape()]),
) {
  const canvas = new TestCanvas(drawing);
  canvas.setTool({ kind: 'lasso' });
  await canvas.dragPointer(outline);
  return canvas;
}

function locateHandles({ session }: TestCanvas) {
  return getHandles(session.content!.selectionFrame!, session.viewport);
}

test('a selection fits the pixels inside the outline', async () => {
  const { editor } = await selectShape();
  expect(editor.getDrawing().selection?.frame.sourceBounds).toEqual(SHAPE_RECT);
});

test('selecting is no undo step', async () => {
  expect((await selectShape()).getUndoCount()).toBe(0);
});

test('an outline around nothing selects nothing', async () => {
  const { editor } = await selectShape(
    getRectCorners({ x: 0, y: 0, width: 50, height: 50 }),
  );
  expect(editor.getDrawing().selection).toBeNull();
});

test('a tap outside the selection clears it', async () => {
  const canvas = await selectShape();
  await canvas.dragPointer([{ x: 10, y: 10 }]);
  expect(canvas.editor.getDrawing().selection).toBeNull();
});

test('a drag moves the pixels without resampling them', async () => {
  const canvas = await selectShape();
  await canvas.dragPointer([CENTER, { x: 250.3, y: 169.8 }]);
  expect(hashRaster(canvas.getRaster())).toBe(
    hashRaster({ ...buildShape()!, bounds: { ...SHAPE_RECT, x: 210, y: 150 } }),
  );
});

test('pixels that are dragged off the canvas return with the selection', async () => {
  const canvas = await selectShape();
  await canvas.dragPointer([CENTER, { x: 0, y: 0 }]);
  await canvas.dragPointer([{ x: 0, y: 0 }, CENTER]);
  expect(hashRaster(canvas.getRaster())).toBe(hashRaster(buildShape()));
});

test('a cancelled drag puts the selection back', async () => {
  const canvas = await selectShape();
  canvas.pressPointer(0, CENTER);
  canvas.movePointer(0, { x: 50, y: 50 });
  cancelPointers(canvas.session);
  expect(canvas.session.content?.selectionFrame?.center).toEqual(CENTER);
});

test('a corner handle scales about the centre', async () => {
  const canvas = await selectShape();
  const [corner] = locateHandles(canvas).corners;
  await canvas.dragPointer([corner, interpolatePoint(CENTER, corner, 2)]);
  expect(canvas.getRaster()?.bounds).toEqual({
    x: 120,
    y: 110,
    width: 160,
    height: 80,
  });
});

test('the rotation handle snaps to a right angle', async () => {
  const canvas = await selectShape();
  await canvas.dragPointer([
    locateHandles(canvas).rotationHandle,
    { x: 300, y: 152 },
  ]);
  expect(canvas.getRaster()?.bounds).toEqual({
    x: 180,
    y: 110,
    width: 40,
    height: 80,
  });
  expect(getChannels(canvas.getRaster(), 215, 115)).toEqual(RED);
});

test.each([
  { direction: 'horizontal', x: 235, y: 135 },
  { direction: 'vertical', x: 165, y: 165 },
] as const)(
  'a $direction flip moves the corner to $x, $y',
  async ({ direction, x, y }) => {
    const canvas = await selectShape();
    await canvas.editor.applyEdit(drawing => flipSelection(drawing, direction));
    expect(getChannels(canvas.getRaster(), x, y)).toEqual(RED);
  },
);

test('a duplicate moves without its original', async () => {
  const canvas = await selectShape();
  await canvas.editor.applyEdit(duplicateSelection);
  await canvas.dragPointer([
    { x: 264, y: 214 },
    { x: 60, y: 50 },
  ]);
  const samples = [CENTER, { x: 264, y: 214 }, { x: 60, y: 50 }].map(
    ({ x, y }) => getChannels(canvas.getRaster(), x, y),
  );
  expect(samples).toEqual([BLUE, BLANK, BLUE]);
});

test('deleting removes only the selected pixels', async () => {
  const canvas = await selectShape(
    getRectCorners({ ...CANVAS_RECT, width: 200 }),
  );
  await canvas.editor.applyEdit(deleteSelection);
  expect(canvas.getRaster()?.bounds).toEqual({
    ...SHAPE_RECT,
    x: 200,
    width: 40,
  });
});

test('cutting moves the selected pixels to a new active layer', async () => {
  const { editor } = await selectShape(
    getRectCorners({ ...CANVAS_RECT, width: 200 }),
  );
  await editor.applyEdit(drawing => cutSelectionToLayer(drawing, 'Arm'));
  const { layers, rasters, activeLayerId } = editor.getDrawing();
  expect(layers.map(({ id }) => rasters.get(id)?.bounds.x)).toEqual([200, 160]);
  expect(activeLayerId).toBe(layers[1].id);
});

test('a diagonal cut leaves no seam', async () => {
  const canvas = await selectShape([
    { x: 100, y: 100 },
    { x: 290, y: 210 },
    { x: 100, y: 250 },
  ]);
  await canvas.editor.applyEdit(drawing => cutSelectionToLayer(drawing, 'Arm'));
  expect(hashRaster(canvas.renderFrame())).toBe(hashRaster(buildShape()));
});

test('cutting at the layer limit is refused', async () => {
  const { editor } = await selectShape(OUTLINE, {
    ...buildDrawing([buildShape()]),
    maxLayerCount: 1,
  });
  await expect(
    editor.applyEdit(drawing => cutSelectionToLayer(drawing, 'Arm')),
  ).rejects.toThrow(LimitExceededError);
});
