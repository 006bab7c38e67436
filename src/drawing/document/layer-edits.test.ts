import {
  buildDrawing,
  buildRasterStore,
  buildSolidRaster,
  getAlpha,
} from '../../../test/builders/drawings';
import { createCharacterLayer } from '../../project/create-node';
import { LimitExceededError } from '../../project/limits';
import type { Raster } from '../raster/raster';
import type { DrawingEdit } from './drawing-document';
import {
  addLayer,
  canMergeDown,
  deleteLayer,
  duplicateLayer,
  mergeLayerDown,
  moveLayer,
} from './layer-edits';

const SQUARE = buildSolidRaster({ x: 0, y: 0, width: 4, height: 4 }, '#FF0000');

function listNames({ layers }: DrawingEdit) {
  return layers?.map(layer => layer.name);
}

test('a new layer goes in front of the active one', () => {
  const drawing = { ...buildDrawing([null, null]), activeLayerId: 'layer0' };
  expect(listNames(addLayer(drawing, createCharacterLayer('New')))).toEqual([
    'Layer 0',
    'New',
    'Layer 1',
  ]);
});

test('a layer past the limit is refused', () => {
  const drawing = buildDrawing(new Array(30).fill(null));
  expect(() => addLayer(drawing, createCharacterLayer('New'))).toThrow(
    LimitExceededError,
  );
});

test('a duplicate has the pixels and binding of its original', () => {
  const { layers, rasters, activeLayerId } = duplicateLayer(
    buildDrawing([SQUARE], [{ boneId: 'arm' }]),
    'Copy',
  );
  expect(layers?.[1]).toMatchObject({ id: activeLayerId, boneId: 'arm' });
  expect(rasters?.get(activeLayerId!)).toBe(SQUARE);
});

test('deleting activates the layer behind', () => {
  expect(deleteLayer(buildDrawing([null, null, SQUARE]))).toMatchObject({
    activeLayerId: 'layer1',
    rasters: new Map(),
  });
});

test('deleting the only layer clears it', () => {
  expect(deleteLayer(buildDrawing([SQUARE]))).toEqual({ rasters: new Map() });
});

test('moveLayer reorders the layers', () => {
  expect(
    listNames(moveLayer(buildDrawing([null, null, null]), 'layer2', 0)),
  ).toEqual(['Layer 2', 'Layer 0', 'Layer 1']);
});

test("merging moves the lower layer's opacity into its pixels", async () => {
  const { layers, rasters } = await mergeLayerDown(
    buildDrawing([SQUARE, null], [{ opacity: 0.4 }]),
    buildRasterStore(),
  );
  expect(layers).toMatchObject([{ id: 'layer0', opacity: 1 }]);
  expect(getAlpha(rasters!.get('layer0') as Raster, 1, 1)).toBe(102);
});

test.each([
  ['the back layer', buildDrawing([SQUARE])],
  ['a hidden layer', buildDrawing([SQUARE, SQUARE], [{}, { visible: false }])],
  [
    'a layer over a hidden one',
    buildDrawing([SQUARE, SQUARE], [{ visible: false }]),
  ],
])('%s cannot merge down', (_name, drawing) => {
  expect(canMergeDown(drawing)).toBe(false);
});
