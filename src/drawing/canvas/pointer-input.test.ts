import {
  buildDrawing,
  buildLine,
  buildSolidRaster,
  CANVAS_RECT,
  getAlpha,
  hashRaster,
} from '../../../test/builders/drawings';
import { TestCanvas } from '../../../test/builders/test-canvas';
import { cancelPointers, handleStylusPressure } from './pointer-input';
import { convertToCanvas, getZoom } from './viewport';

const [STYLUS, FINGER, SECOND_FINGER] = [0, 1, 2];
const LINE = buildLine({ x: 40, y: 60 }, { x: 360, y: 60 }, 8);
const PALM = { x: 200, y: 250 };

function moveStylusAndPalm(canvas: TestCanvas) {
  LINE.slice(1).forEach((point, index) => {
    canvas.movePointer(STYLUS, point, 0.8);
    canvas.movePointer(FINGER, { x: PALM.x + index * 5, y: PALM.y });
  });
}

async function drawStylusAlone() {
  const canvas = new TestCanvas();
  await canvas.dragPointer(LINE, 0.8);
  return canvas;
}

function summarizeCanvas(canvas: TestCanvas) {
  return {
    pixels: hashRaster(canvas.getRaster()),
    undoCount: canvas.getUndoCount(),
    viewport: canvas.session.viewport,
  };
}

function tapFingers(canvas: TestCanvas, ids: number[]) {
  ids.forEach(id => canvas.pressPointer(id, { x: 100 + id * 50, y: 200 }));
  return canvas.liftPointers(...ids);
}

function pinchCanvas(canvas: TestCanvas, spreadRatio: number) {
  canvas.pressPointer(FINGER, { x: 90, y: 100 });
  canvas.pressPointer(SECOND_FINGER, { x: 110, y: 100 });
  canvas.movePointer(FINGER, { x: 100 - 10 * spreadRatio, y: 100 });
  canvas.movePointer(SECOND_FINGER, { x: 100 + 10 * spreadRatio, y: 100 });
  return canvas.liftPointers(FINGER, SECOND_FINGER);
}

test('D3: a touch without movement is one dot and one undo step', async () => {
  const canvas = new TestCanvas();
  await canvas.dragPointer([{ x: 100, y: 100 }]);
  expect(canvas.getRaster()?.bounds).toEqual({
    x: 90,
    y: 90,
    width: 20,
    height: 20,
  });
  expect(canvas.getUndoCount()).toBe(1);
});

test('D4: a finger that rests before the stylus lands leaves no mark', async () => {
  const canvas = new TestCanvas();
  canvas.pressPointer(FINGER, PALM);
  canvas.pressPointer(STYLUS, LINE[0], 0.8);
  moveStylusAndPalm(canvas);
  await canvas.liftPointers(STYLUS, FINGER);
  expect(summarizeCanvas(canvas)).toEqual(
    summarizeCanvas(await drawStylusAlone()),
  );
});

test('D4: a finger that lands during a stylus stroke leaves no mark', async () => {
  const canvas = new TestCanvas();
  canvas.pressPointer(STYLUS, LINE[0], 0.8);
  canvas.pressPointer(FINGER, PALM);
  moveStylusAndPalm(canvas);
  await canvas.liftPointers(FINGER, STYLUS);
  expect(summarizeCanvas(canvas)).toEqual(
    summarizeCanvas(await drawStylusAlone()),
  );
});

test('D4: pressure that is repeated after the stylus lifts does not make the palm draw', async () => {
  const canvas = new TestCanvas();
  canvas.pressPointer(STYLUS, LINE[0], 0.8);
  canvas.pressPointer(FINGER, PALM);
  await canvas.liftPointers(STYLUS);
  handleStylusPressure(canvas.session, 0.8, 0);
  await canvas.liftPointers(FINGER);
  expect(canvas.getUndoCount()).toBe(1);
});

test('D5: a second finger cancels the stroke and pinches the view', async () => {
  const canvas = new TestCanvas();
  canvas.pressPointer(FINGER, { x: 20, y: 100 });
  canvas.movePointer(FINGER, { x: 100, y: 100 });
  canvas.pressPointer(SECOND_FINGER, { x: 200, y: 100 });
  canvas.movePointer(SECOND_FINGER, { x: 300, y: 100 });
  const events = await canvas.liftPointers(SECOND_FINGER, FINGER);
  expect(events).toEqual([{ type: 'zoom', zoom: 2 }]);
  expect(canvas.renderFrame().pixels.some(pixel => pixel !== 0)).toBe(false);
});

test('a pinch keeps the canvas under the fingers', async () => {
  const canvas = new TestCanvas();
  await pinchCanvas(canvas, 4);
  expect(convertToCanvas(canvas.session.viewport, { x: 100, y: 100 })).toEqual({
    x: 100,
    y: 100,
  });
});

test('the zoom is at most 16', async () => {
  const canvas = new TestCanvas();
  await pinchCanvas(canvas, 100);
  expect(getZoom(canvas.session.viewport)).toBe(16);
});

test('a stroke in a zoomed view lands under the finger', async () => {
  const canvas = new TestCanvas();
  await pinchCanvas(canvas, 4);
  await canvas.dragPointer([{ x: 300, y: 100 }]);
  expect(getAlpha(canvas.getRaster(), 150, 100)).toBe(255);
});

test.each([
  { ids: [1, 2], direction: 'undo' },
  { ids: [1, 2, 3], direction: 'redo' },
])('a tap of $ids.length fingers is $direction', async ({ ids, direction }) => {
  expect(await tapFingers(new TestCanvas(), ids)).toEqual([
    { type: 'history', direction },
  ]);
});

test('two resting fingers do not undo', async () => {
  const canvas = new TestCanvas();
  canvas.intervalMs = 500;
  expect(await tapFingers(canvas, [1, 2])).toEqual([]);
});

test('a cancelled touch draws nothing', async () => {
  const canvas = new TestCanvas();
  canvas.pressPointer(FINGER, PALM);
  cancelPointers(canvas.session);
  expect(await canvas.liftPointers(FINGER)).toEqual([]);
});

test.each([
  { pointer: 'finger', pressure: undefined, expectedCount: 0 },
  { pointer: 'stylus', pressure: 0.5, expectedCount: 1 },
])(
  'with stylus only, a $pointer draws $expectedCount strokes',
  async ({ pressure, expectedCount }) => {
    const canvas = new TestCanvas();
    canvas.session.settings.isStylusOnly = true;
    await canvas.dragPointer(LINE, pressure);
    expect(canvas.getUndoCount()).toBe(expectedCount);
  },
);

test('a touch on a hidden layer is reported and draws nothing', async () => {
  const canvas = new TestCanvas(buildDrawing([null], [{ visible: false }]));
  expect(await canvas.dragPointer(LINE)).toEqual([{ type: 'hiddenLayer' }]);
});

test('the eyedropper picks the colour that the canvas shows', async () => {
  const canvas = new TestCanvas(
    buildDrawing(
      [buildSolidRaster(CANVAS_RECT, '#FF0000'), null],
      [{ opacity: 0.6 }],
    ),
    '#FFFFFF',
  );
  canvas.setTool({ kind: 'eyedropper' });
  expect(await canvas.dragPointer([PALM])).toEqual([
    { type: 'pickColor', color: '#FF6666', pixel: PALM },
  ]);
});
