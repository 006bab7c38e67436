import { buildBiped } from '../../../../test/builders/biped';
import { locateJoint } from '../../../../test/builders/motions';
import { buildCharacter, buildScene } from '../../../../test/builders/scenes';
import {
  bakeMotion,
  DEFAULT_MOTION_SETTINGS,
} from '../../../animation/motions/bake-motion';
import { sampleTransform } from '../../../animation/sample-transform';
import { mirrorRange } from '../../../animation/track-edits';
import { getMotionPreset } from '../../../catalog/motions';
import { listLinkedAccessors } from '../../../project/linked-blocks';
import { addNodeMovement } from '../../../project/node-movement';
import { createPoseAccessor } from '../../../project/scene-tracks';
import {
  copyKeyframes,
  listPasteTargets,
  pasteKeyframes,
} from '../inspectors/track-clipboard';
import { listBlockSpans, moveSpan, trimSpan } from '../timeline/timeline-spans';

const BIPED = buildCharacter(buildBiped());

function addMotion(scene, presetId, startFrame) {
  return addNodeMovement(
    scene,
    presetId,
    bakeMotion(scene.nodes[0], getMotionPreset(presetId), {
      ...DEFAULT_MOTION_SETTINGS,
      startFrame,
      fps: 24,
    }),
  );
}

function getX(scene, frame) {
  return sampleTransform(scene.nodes[0].transformTrack, frame).x;
}

/** Returns the number of linked tracks for each pose block. */
function listLinkCounts(scene) {
  return scene.nodes[0].poseTrack.blocks.map(
    block =>
      listLinkedAccessors(scene, createPoseAccessor(BIPED.id), block).length,
  );
}

const SCENE = addMotion(buildScene({ nodes: [BIPED] }), 'walk', 0);
const [POSE_SPAN] = listBlockSpans(SCENE, createPoseAccessor(BIPED.id));

test('moving the steps of a walk moves its path', () => {
  expect(
    moveSpan(SCENE, POSE_SPAN, 20).nodes[0].transformTrack.blocks,
  ).toMatchObject([{ startFrame: 20 }]);
});

test('trimming the steps of a walk trims its path', () => {
  expect(
    trimSpan(SCENE, POSE_SPAN, 'endFrame', 30, 24).nodes[0].transformTrack
      .blocks,
  ).toMatchObject([{ endFrame: 30 }]);
});

test('mirroring a walk reflects the whole character about the centre of the scene', () => {
  const [mirrored] = mirrorRange(
    SCENE,
    POSE_SPAN.accessor,
    POSE_SPAN.range,
    '16:9',
  ).nodes;
  expect(locateJoint(mirrored, 'leftFoot', 20).x).toBeCloseTo(
    1920 - locateJoint(SCENE.nodes[0], 'leftFoot', 20).x,
  );
});

describe('a pasted walk', () => {
  const { accessor, range } = POSE_SPAN;
  const clipboard = copyKeyframes(SCENE, accessor, range);
  const scene = pasteKeyframes(
    SCENE,
    listPasteTargets(SCENE, accessor, clipboard),
    200,
  );

  test('has its steps and its path', () => {
    expect(listLinkCounts(scene)).toEqual([2, 2]);
  });

  test('starts where the character stands', () => {
    expect(getX(scene, 200)).toBe(getX(SCENE, 200));
  });
});

describe('a wave added during a walk', () => {
  const scene = addMotion(
    addMotion(SCENE, 'walk', POSE_SPAN.range.endFrame + 1),
    'wave',
    20,
  );
  const wave = listBlockSpans(scene, POSE_SPAN.accessor)[1].range;

  test('leaves the parts before and after it linked', () => {
    expect(listLinkCounts(scene)).toEqual([2, 1, 2]);
  });

  test('pauses the path', () => {
    expect(getX(scene, wave.endFrame + 1)).toBe(getX(SCENE, wave.startFrame));
  });
});

test('a wave moved onto the end of a walk leaves the rest linked', () => {
  const scene = addMotion(SCENE, 'wave', 200);
  const [, wave] = listBlockSpans(scene, POSE_SPAN.accessor);
  expect(listLinkCounts(moveSpan(scene, wave, 20))).toEqual([2, 1]);
});

test('a walk continues from one that is added before it', () => {
  const scene = addMotion(moveSpan(SCENE, POSE_SPAN, 200), 'walk', 0);
  expect(getX(scene, 200)).toBe(getX(scene, POSE_SPAN.range.endFrame));
});
