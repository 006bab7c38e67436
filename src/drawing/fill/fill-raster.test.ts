import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';
import {
  buildDrawing,
  buildSolidRaster,
  CANVAS_RECT,
  getAlpha,
  getChannels,
  listPixelPoints,
  renderRaster,
} from '../../../test/builders/drawings';
import { TestCanvas } from '../../../test/builders/test-canvas';
import { getDistance } from '../../geometry/point';
import { drawCircle, drawLine, drawWithPaint } from '../../render/draw-shapes';
import type { DrawingDocument } from '../document/drawing-document';
import type { Raster } from '../raster/raster';

const CENTER = { x: 100, y: 100 };
const RADIUS = 60;
const RED = [255, 0, 0, 255];

function eraseGap(canvas: SkCanvas, gapWidth: number, angle: number) {
  canvas.rotate(angle, CENTER.x, CENTER.y);
  drawWithPaint({ color: 'black' }, paint => {
    paint.setBlendMode(BlendMode.Clear);
    canvas.drawRect(
      { x: CENTER.x, y: CENTER.y - gapWidth / 2, width: 100, height: gapWidth },
      paint,
    );
  });
}

function buildRing({ strokeWidth = 6, gapWidth = 0, gapAngle = 0 } = {}) {
  return renderRaster(canvas => {
    drawCircle(canvas, CENTER, RADIUS, { color: 'black', strokeWidth });
    eraseGap(canvas, gapWidth, gapAngle);
  });
}

async function fillCanvas(
  canvas: TestCanvas,
  { seed = CENTER, color = '#FF0000', tolerance = 20 } = {},
) {
  canvas.setTool({ kind: 'fill', style: { color, tolerance } });
  await canvas.dragPointer([seed]);
  return canvas.getRaster();
}

function fillDrawing(
  drawing: DrawingDocument,
  options?: Parameters<typeof fillCanvas>[1],
) {
  return fillCanvas(new TestCanvas(drawing), options);
}

/** Lists the pixels whose centres are between two distances from the ring's centre. */
function listBandPixels(
  raster: Raster | null,
  minRadius: number,
  maxRadius: number,
) {
  return listPixelPoints({ x: 20, y: 20, width: 160, height: 160 })
    .filter(({ x, y }) => {
      const distance = getDistance({ x: x + 0.5, y: y + 0.5 }, CENTER);
      return distance >= minRadius && distance < maxRadius;
    })
    .map(({ x, y }) => getChannels(raster, x, y));
}

test.each([
  { strokeWidth: 2, tolerance: 20 },
  { strokeWidth: 3, tolerance: 0 },
  { strokeWidth: 6, tolerance: 20 },
  { strokeWidth: 18, tolerance: 80 },
])(
  'D1: a $strokeWidth px ring has no halo at tolerance $tolerance',
  async ({ strokeWidth, tolerance }) => {
    const raster = await fillDrawing(
      buildDrawing([buildRing({ strokeWidth })]),
      { tolerance },
    );
    expect(
      listBandPixels(raster, 0, RADIUS).filter(([, , , alpha]) => alpha < 250),
    ).toEqual([]);
  },
);

test.each([
  { position: 'under', rasters: [null, buildRing()], activeLayerId: 'layer0' },
  { position: 'over', rasters: [buildRing(), null], activeLayerId: 'layer1' },
])(
  'D1: a fill on a layer $position the ring looks like a fill on its layer',
  async ({ rasters, activeLayerId }) => {
    const canvas = new TestCanvas({ ...buildDrawing(rasters), activeLayerId });
    await fillCanvas(canvas, { tolerance: 0 });
    const expected = await fillDrawing(buildDrawing([buildRing()]), {
      tolerance: 0,
    });
    expect(
      listBandPixels(canvas.renderFrame(), RADIUS - 6, RADIUS + 6),
    ).toEqual(listBandPixels(expected, RADIUS - 6, RADIUS + 6));
  },
);

test('leaves the outer half of the line unchanged', async () => {
  const ring = buildRing();
  const raster = await fillDrawing(buildDrawing([ring]));
  expect(listBandPixels(raster, RADIUS, RADIUS + 6)).toEqual(
    listBandPixels(ring, RADIUS, RADIUS + 6),
  );
});

test('a second fill leaves no fringe of the first colour', async () => {
  const canvas = new TestCanvas(buildDrawing([buildRing()]));
  await fillCanvas(canvas, { color: '#FF0000' });
  const raster = await fillCanvas(canvas, { color: '#0000FF' });
  expect(listBandPixels(raster, 0, RADIUS).filter(([red]) => red > 1)).toEqual(
    [],
  );
});

test.each([
  { gapWidth: 3, gapAngle: 0 },
  { gapWidth: 3, gapAngle: 45 },
  { gapWidth: 4, gapAngle: 90 },
  { gapWidth: 4, gapAngle: 200 },
])('D2: a $gapWidth px gap at $gapAngle degrees does not leak', async gap => {
  const raster = await fillDrawing(buildDrawing([buildRing(gap)]));
  expect(getChannels(raster, CENTER.x, CENTER.y)).toEqual(RED);
  expect(
    listBandPixels(raster, RADIUS + 4, Infinity).filter(
      ([, , , alpha]) => alpha > 0,
    ),
  ).toEqual([]);
});

test('passes a gap of 8 px', async () => {
  const raster = await fillDrawing(buildDrawing([buildRing({ gapWidth: 8 })]));
  expect(getChannels(raster, 399, 299)).toEqual(RED);
});

test('reaches the tip of a sharp corner', async () => {
  const corners = [
    { x: 20, y: 80 },
    { x: 380, y: 100 },
    { x: 20, y: 120 },
  ];
  const triangle = renderRaster(canvas =>
    corners.forEach((corner, index) =>
      drawLine(canvas, corner, corners[(index + 1) % 3], {
        color: 'black',
        strokeWidth: 4,
      }),
    ),
  );
  const raster = await fillDrawing(buildDrawing([triangle]));
  expect(
    listPixelPoints({ x: 20, y: 99, width: 355, height: 2 }).filter(
      ({ x, y }) => getAlpha(raster, x, y) < 250,
    ),
  ).toEqual([]);
});

test('fills an area that is narrower than a closed gap', async () => {
  const raster = await fillDrawing(
    buildDrawing([
      buildSolidRaster({ ...CENTER, width: 50, height: 2 }, 'black'),
    ]),
  );
  expect([getChannels(raster, 149, 101), raster?.bounds]).toEqual([
    RED,
    { ...CENTER, width: 50, height: 2 },
  ]);
});

test.each([
  { tolerance: 0, color: '#00000001', isFilled: false },
  { tolerance: 49, color: '#00000080', isFilled: false },
  { tolerance: 51, color: '#00000080', isFilled: true },
  { tolerance: 100, color: '#000000', isFilled: true },
])(
  'tolerance $tolerance crosses a $color line: $isFilled',
  async ({ tolerance, color, isFilled }) => {
    const line = buildSolidRaster({ ...CANVAS_RECT, x: 200, width: 10 }, color);
    expect(
      getAlpha(
        await fillDrawing(buildDrawing([line]), { tolerance }),
        300,
        100,
      ) === 255,
    ).toBe(isFilled);
  },
);

test('ignores the lines of a hidden layer', async () => {
  const raster = await fillDrawing(
    buildDrawing([buildRing(), null], [{ visible: false }]),
  );
  expect(raster?.bounds).toEqual(CANVAS_RECT);
});

test('a tap outside the canvas fills nothing', async () => {
  expect(
    await fillDrawing(buildDrawing([null]), { seed: { x: -1, y: 10 } }),
  ).toBeNull();
});
