import {
  buildDrawing,
  buildLine,
  buildSolidRaster,
  CANVAS_RECT,
  getAlpha,
  getChannels,
  listAlphas,
} from '../../../test/builders/drawings';
import { TestCanvas } from '../../../test/builders/test-canvas';
import { getPixelDifference } from '../raster/pixel-color';
import type { Raster } from '../raster/raster';
import type { StrokeStyle } from './live-stroke';

const LINE = buildLine({ x: 20, y: 150 }, { x: 380, y: 150 });
const LINE_MIDDLE = { x: 120, y: 146, width: 160, height: 8 };

async function drawLine(
  style: Partial<StrokeStyle>,
  pressure?: number,
  canvas = new TestCanvas(),
) {
  canvas.setBrush(style);
  await canvas.dragPointer(LINE, pressure);
  return canvas.getRaster();
}

function measureWidth(raster: Raster | null, x: number) {
  return listAlphas(raster, { ...CANVAS_RECT, x, width: 1 }).filter(
    alpha => alpha > 0,
  ).length;
}

function getMeanAlpha(raster: Raster | null) {
  const alphas = listAlphas(raster, LINE_MIDDLE);
  return alphas.reduce((sum, alpha) => sum + alpha) / alphas.length;
}

describe('ink', () => {
  test('D6: a half-transparent stroke is even across its joins and tiles', async () => {
    const raster = await drawLine({ opacity: 0.5 });
    expect(
      new Set(listAlphas(raster, { x: 22, y: 150, width: 356, height: 1 })),
    ).toEqual(new Set([128]));
  });

  test('D6: a half-transparent stroke is no darker where it crosses itself', async () => {
    const canvas = new TestCanvas();
    canvas.setBrush({ opacity: 0.5 });
    await canvas.dragPointer([
      ...LINE,
      { x: 200, y: 20 },
      ...buildLine({ x: 200, y: 40 }, { x: 200, y: 280 }),
    ]);
    expect(getAlpha(canvas.getRaster(), 200, 150)).toBe(128);
  });

  test.each([24, 376])(
    'a finger stroke tapers towards its end at x = %d',
    async x => {
      const raster = await drawLine({});
      expect(measureWidth(raster, x)).toBeLessThan(
        measureWidth(raster, 200) * 0.6,
      );
    },
  );

  test('a fast finger draws a thinner line', async () => {
    const fastCanvas = new TestCanvas();
    fastCanvas.intervalMs = 4;
    expect(
      measureWidth(await drawLine({}, undefined, fastCanvas), 200),
    ).toBeLessThan(measureWidth(await drawLine({}), 200) * 0.7);
  });

  test('a slow stroke keeps its anti-aliased edge', async () => {
    const canvas = new TestCanvas();
    canvas.intervalMs = 1000;
    canvas.setBrush({ size: 21 });
    await canvas.dragPointer(
      buildLine({ x: 20, y: 150 }, { x: 380, y: 150 }, 120),
    );
    expect(
      Math.max(
        ...listAlphas(canvas.getRaster(), {
          x: 150,
          y: 160,
          width: 100,
          height: 1,
        }),
      ),
    ).toBeLessThan(200);
  });

  test('symmetry mirrors the stroke about the centre line', async () => {
    const canvas = new TestCanvas();
    canvas.setBrush({ isSymmetric: true });
    await canvas.dragPointer([{ x: 50, y: 80 }]);
    expect(
      [50, 200, 349].map(x => getAlpha(canvas.getRaster(), x, 80)),
    ).toEqual([255, 0, 255]);
  });

  test('a stroke is clipped to the canvas', async () => {
    const canvas = new TestCanvas();
    await canvas.dragPointer(
      buildLine({ x: -100, y: -75 }, { x: 500, y: 375 }),
    );
    expect(canvas.getRaster()?.bounds).toEqual(CANVAS_RECT);
  });

  test('a stroke outside the canvas is no undo step', async () => {
    const canvas = new TestCanvas();
    await canvas.dragPointer([{ x: -100, y: -100 }]);
    expect(canvas.getUndoCount()).toBe(0);
  });
});

describe.each(['ink', 'neon', 'pastel'] as const)('%s', brushName => {
  test('light pressure narrows the line', async () => {
    expect(measureWidth(await drawLine({ brushName }, 0.1), 200)).toBeLessThan(
      measureWidth(await drawLine({ brushName }, 1), 200) * 0.75,
    );
  });

  test('light pressure fades the line', async () => {
    expect(
      getMeanAlpha(await drawLine({ brushName, size: 60 }, 0.1)),
    ).toBeLessThan(
      getMeanAlpha(await drawLine({ brushName, size: 60 }, 1)) * 0.75,
    );
  });

  test('the canvas looks the same before and after the stroke joins the layer', async () => {
    const canvas = new TestCanvas();
    canvas.setBrush({ brushName, color: '#FF4FA3' });
    const commit = canvas.dragPointer(LINE);
    const pendingFrame = canvas.renderFrame();
    await commit;
    const differences = canvas
      .renderFrame()
      .pixels.map((pixel, index) =>
        getPixelDifference(pixel, pendingFrame.pixels[index]),
      );
    expect(Math.max(...differences)).toBeLessThanOrEqual(1);
  });
});

describe('neon', () => {
  const style = { brushName: 'neon', color: '#FF0080' } as const;

  test('has a white core', async () => {
    expect(
      Math.min(...getChannels(await drawLine(style, 1), 200, 150)),
    ).toBeGreaterThan(230);
  });

  test('has an opaque tube in its colour, which shows on paper', async () => {
    expect(getChannels(await drawLine(style, 1), 200, 157)).toEqual([
      255, 0, 128, 255,
    ]);
  });

  test('has a glow that fades outwards', async () => {
    const raster = await drawLine(style, 1);
    const [inner, middle, outer] = [164, 174, 184].map(y =>
      getAlpha(raster, 200, y),
    );
    expect([inner < 255, inner > middle, middle > outer, outer > 0]).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  test('brightens a dark colour, so that it shows at night', async () => {
    expect(
      getChannels(
        await drawLine({ ...style, color: '#000040' }, 1),
        200,
        157,
      )[2],
    ).toBeGreaterThan(220);
  });
});

describe('pastel', () => {
  const style = { brushName: 'pastel', size: 60 } as const;

  test('shows the grain of the paper', async () => {
    const alphas = listAlphas(await drawLine(style), LINE_MIDDLE);
    expect(Math.max(...alphas) - Math.min(...alphas)).toBeGreaterThan(180);
  });

  test('builds up over strokes', async () => {
    const canvas = new TestCanvas();
    const firstAlpha = getMeanAlpha(await drawLine(style, undefined, canvas));
    expect(
      getMeanAlpha(await drawLine(style, undefined, canvas)),
    ).toBeGreaterThan(firstAlpha + 30);
  });

  test('builds up within a stroke', async () => {
    const canvas = new TestCanvas();
    canvas.setBrush(style);
    await canvas.dragPointer([...LINE, ...[...LINE].reverse()]);
    expect(getMeanAlpha(canvas.getRaster())).toBeGreaterThan(
      getMeanAlpha(await drawLine(style)) + 30,
    );
  });
});

describe('eraser', () => {
  test('reveals the layer under the active one', async () => {
    const canvas = new TestCanvas(
      buildDrawing([
        buildSolidRaster(CANVAS_RECT, '#0000FF'),
        buildSolidRaster(CANVAS_RECT, '#FF0000'),
      ]),
    );
    await drawLine({ brushName: 'eraser' }, undefined, canvas);
    expect(getChannels(canvas.renderFrame(), 200, 150)).toEqual([
      0, 0, 255, 255,
    ]);
  });

  test('leaves a blank layer after the last pixel', async () => {
    const canvas = new TestCanvas(
      buildDrawing([buildSolidRaster(LINE_MIDDLE, '#FF0000')]),
    );
    expect(
      await drawLine({ brushName: 'eraser' }, undefined, canvas),
    ).toBeNull();
  });
});
