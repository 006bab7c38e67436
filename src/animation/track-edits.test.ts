import {
  buildCharacter,
  buildScene,
  buildTrack,
  buildTransform,
} from '../../test/builders/scenes';
import {
  CAMERA_ACCESSOR,
  createTransformAccessor,
} from '../project/scene-tracks';
import { sampleTransform } from './sample-transform';
import { addKeyframes, insertCut, mirrorRange, trimBlock } from './track-edits';

const block = { id: 'pan', name: 'Pan', startFrame: 0, endFrame: 20 };
const track = {
  ...buildTrack({ 0: buildTransform(), 20: buildTransform({ x: 200 }) }),
  blocks: [block],
};
const scene = buildScene({ cameraTrack: track });

function listKeyedXs({ keyframes }) {
  return keyframes.map(({ frame, value }) => [frame, value.x]);
}

test('a new keyframe stores the in-between value', () => {
  expect(
    listKeyedXs(addKeyframes(scene, CAMERA_ACCESSOR, [5]).cameraTrack),
  ).toContainEqual([5, 50]);
});

test('a cut at a keyframe holds the previous value until the frame before', () => {
  const { cameraTrack } = insertCut(scene, CAMERA_ACCESSOR, 20);
  expect(
    [10, 19, 20].map(frame => sampleTransform(cameraTrack, frame).x),
  ).toEqual([0, 0, 200]);
});

test('a cut between keyframes keys two frames and keeps the motion', () => {
  expect(
    listKeyedXs(insertCut(scene, CAMERA_ACCESSOR, 10).cameraTrack),
  ).toEqual([
    [0, 0],
    [9, 90],
    [10, 100],
    [20, 200],
  ]);
});

describe('trimBlock', () => {
  const range = { startFrame: 5, endFrame: 15 };
  const { cameraTrack } = trimBlock(scene, CAMERA_ACCESSOR, block, range);

  test('keeps the motion inside the new range', () => {
    expect(listKeyedXs(cameraTrack)).toEqual([
      [5, 50],
      [15, 150],
    ]);
  });

  test('shortens the same block', () => {
    expect(cameraTrack.blocks).toEqual([{ ...block, ...range }]);
  });
});

test("mirroring reflects a node's position about the middle of the scene", () => {
  const node = buildCharacter([], { transformTrack: track });
  const { nodes } = mirrorRange(
    buildScene({ nodes: [node] }),
    createTransformAccessor(node.id),
    block,
    '16:9',
  );
  expect(listKeyedXs(nodes[0].transformTrack)).toEqual([
    [0, 1920],
    [20, 1720],
  ]);
});
