import { buildTrack } from '../../../test/builders/scenes';
import {
  createCharacterLayer,
  createPropLayer,
  createSceneLayer,
} from '../../project/create-node';
import { createTrack } from '../../project/create-track';
import { getSceneCanvasSize } from '../../project/scene-size';
import type { CharacterLayer, SceneLayer } from '../../project/schema/layer';
import { createDrawingDocument, type DrawingLayer } from './drawing-document';
import {
  findMergeConflict,
  hasTransformedLayer,
  wouldDeleteKeyframes,
} from './layer-placement';

const { constantValue } = buildLayer().transformTrack;
const MOVED = { transformTrack: createTrack({ ...constantValue, x: 100 }) };
const KEYED = {
  transformTrack: buildTrack({
    0: constantValue,
    10: { ...constantValue, x: 100 },
  }),
};

function buildLayer(properties: Partial<SceneLayer> = {}) {
  return { ...createSceneLayer('Layer', '16:9'), ...properties };
}

function buildPart(binding: CharacterLayer['binding'], boneId: string) {
  return { ...createCharacterLayer('Part'), binding, boneId };
}

/** The last layer is active. */
function buildDocument(...layers: DrawingLayer[]) {
  return createDrawingDocument(getSceneCanvasSize('16:9'), layers);
}

test.each([
  ['two unmoved layers', buildLayer(), buildLayer(), null],
  ['layers with equal keyframes', buildLayer(KEYED), buildLayer(KEYED), null],
  ['a keyed layer', buildLayer(), buildLayer(KEYED), 'keyframes'],
  ['a moved layer', buildLayer(), buildLayer(MOVED), 'transform'],
  [
    'a mirrored layer',
    buildLayer(),
    buildLayer({ isMirrored: true }),
    'transform',
  ],
  ['into a keyed layer', buildLayer(KEYED), buildLayer(), 'transform'],
  [
    'parts on one bone',
    buildPart('rigid', 'arm'),
    buildPart('rigid', 'arm'),
    null,
  ],
  [
    'parts on two bones',
    buildPart('rigid', 'arm'),
    buildPart('rigid', 'leg'),
    'binding',
  ],
  [
    'a rigid part into a skinned one',
    buildPart('skinned', 'arm'),
    buildPart('rigid', 'arm'),
    'binding',
  ],
])('finds the conflict of merging %s', (_name, lower, upper, expected) => {
  expect(findMergeConflict(buildDocument(lower, upper), [])).toBe(expected);
});

test('merging across another node of the scene is a conflict', () => {
  const [lower, upper] = [buildLayer(), buildLayer()];
  const prop = createPropLayer('Prop', 'ball', { x: 0, y: 0 });
  expect(
    findMergeConflict(buildDocument(lower, upper), [lower, prop, upper]),
  ).toBe('depth');
});

test.each([
  ['a keyed layer', [buildLayer(), buildLayer(KEYED)], true],
  ['a layer without keyframes', [buildLayer(KEYED), buildLayer(MOVED)], false],
  ['the only layer', [buildLayer(KEYED)], false],
])(
  'reports whether deleting %s deletes keyframes',
  (_name, layers, expected) => {
    expect(wouldDeleteKeyframes(buildDocument(...layers))).toBe(expected);
  },
);

test.each([
  ['a new layer', buildLayer(), false],
  ['a moved layer', buildLayer(MOVED), true],
  ['a keyed layer', buildLayer(KEYED), true],
  ["a character's layer", buildPart('rigid', 'arm'), false],
])('reports whether the stage transforms %s', (_name, layer, expected) => {
  expect(hasTransformedLayer(buildDocument(layer), '16:9')).toBe(expected);
});
