import { Skia } from '@shopify/react-native-skia';
import {
  buildDrawing,
  buildRasterStore,
  buildSolidRaster,
  getChannels,
  renderRaster,
} from '../../../test/builders/drawings';
import { TestCanvas } from '../../../test/builders/test-canvas';
import { evaluateScene } from '../../animation/evaluate-scene';
import { IDENTITY_MATRIX } from '../../geometry/matrix';
import { createDrawnCharacter } from '../../project/create-node';
import { createScene } from '../../project/create-project';
import { addNode } from '../../project/node-operations';
import {
  type CharacterLayer,
  LAYER_BLENDS,
  type LayerBlend,
} from '../../project/schema/layer';
import { drawNode } from '../../render/draw-scene';
import { type DrawingDocument, getRaster } from '../document/drawing-document';
import { saveLayers } from '../document/drawing-saver';
import { mergeLayerDown } from '../document/layer-edits';
import { createRasterImage } from '../raster/paint-raster';
import type { Raster } from '../raster/raster';

const LOWER_COLOR = [0.2, 0.6, 0.8];
const UPPER_COLOR = [0.4, 0.8, 0.2];
const BACKGROUND_COLOR = '#808040';
const BLEND_FORMULAS: Record<
  LayerBlend,
  (lower: number, upper: number) => number
> = {
  normal: (_lower, upper) => upper,
  multiply: (lower, upper) => lower * upper,
  screen: (lower, upper) => lower + upper - lower * upper,
  overlay: (lower, upper) =>
    lower <= 0.5 ? 2 * lower * upper : 1 - 2 * (1 - lower) * (1 - upper),
  add: (lower, upper) => Math.min(1, lower + upper),
};

/** The layers overlap from x = 10 to 20. */
function buildOverlap(blend: LayerBlend, opacity = 1) {
  const lower = buildSolidRaster(
    { x: 0, y: 0, width: 20, height: 10 },
    '#3399CC',
  );
  const upper = buildSolidRaster(
    { x: 10, y: 0, width: 20, height: 10 },
    '#66CC33',
  );
  return buildDrawing([lower, upper], [{}, { blend, opacity }]);
}

function sampleAreas(raster: Raster) {
  return [5, 15, 25, 35].flatMap(x => getChannels(raster, x, 5));
}

function getMaxError(actual: number[], expected: number[]) {
  return Math.max(
    ...expected.map((value, index) => Math.abs(value - actual[index])),
  );
}

async function renderOnStage(drawing: DrawingDocument) {
  const layers = (await saveLayers(
    drawing,
    buildRasterStore(),
  )) as CharacterLayer[];
  const images = new Map(
    layers.map(layer => [
      layer.bitmap!.file.mediaKey,
      createRasterImage(getRaster(drawing, layer.id)!),
    ]),
  );
  const character = { ...createDrawnCharacter('', { x: 0, y: 0 }), layers };
  const scene = addNode(
    createScene(24, { kind: 'color', color: BACKGROUND_COLOR }),
    character,
  );
  const [node] = evaluateScene(scene, 0, { aspect: '1:1', fps: 24 }).nodes;
  return renderRaster(canvas => {
    canvas.drawColor(Skia.Color(BACKGROUND_COLOR));
    drawNode(canvas, { ...node, matrix: IDENTITY_MATRIX }, images);
  });
}

describe.each(LAYER_BLENDS)('the %s blend mode', blend => {
  test('matches its formula', () => {
    const expected = LOWER_COLOR.map(
      (lower, index) => 255 * BLEND_FORMULAS[blend](lower, UPPER_COLOR[index]),
    );
    const frame = new TestCanvas(buildOverlap(blend)).renderFrame();
    expect(
      getMaxError(getChannels(frame, 15, 5), expected),
    ).toBeLessThanOrEqual(1);
  });

  test('looks the same on the canvas and on the stage', async () => {
    const drawing = buildOverlap(blend, 0.7);
    const frame = new TestCanvas(drawing, BACKGROUND_COLOR).renderFrame();
    expect(
      getMaxError(
        sampleAreas(frame),
        sampleAreas(await renderOnStage(drawing)),
      ),
    ).toBeLessThanOrEqual(1);
  });

  test('looks the same after merging down', async () => {
    const canvas = new TestCanvas(buildOverlap(blend, 0.7), BACKGROUND_COLOR);
    const expected = sampleAreas(canvas.renderFrame());
    await canvas.editor.applyEdit(mergeLayerDown);
    expect(
      getMaxError(sampleAreas(canvas.renderFrame()), expected),
    ).toBeLessThanOrEqual(1);
  });
});

test.each([0, 1])('hidden layer %d is not drawn', index => {
  const { layers, ...drawing } = buildOverlap('normal');
  const canvas = new TestCanvas({
    ...drawing,
    layers: layers.map((layer, layerIndex) => ({
      ...layer,
      visible: layerIndex !== index,
    })),
  });
  expect(canvas.renderFrame().bounds).toMatchObject({
    x: index === 0 ? 10 : 0,
    width: 20,
  });
});
