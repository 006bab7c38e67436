import { buildBiped } from '../../../../test/builders/biped';
import { locateJoint } from '../../../../test/builders/motions';
import { buildCharacter, buildScene } from '../../../../test/builders/scenes';
import {
  bakeMotion,
  DEFAULT_MOTION_SETTINGS,
} from '../../../animation/motions/bake-motion';
import { mirrorRange } from '../../../animation/track-edits';
import { getMotionPreset } from '../../../catalog/motions';
import { addNodeMovement } from '../../../project/node-movement';
import { createPoseAccessor } from '../../../project/scene-tracks';
import { listBlockSpans, moveSpan, trimSpan } from '../timeline/timeline-spans';

const BIPED = buildCharacter(buildBiped());
const SCENE = addNodeMovement(
  buildScene({ nodes: [BIPED] }),
  'Walk',
  bakeMotion(BIPED, getMotionPreset('walk'), {
    ...DEFAULT_MOTION_SETTINGS,
    startFrame: 0,
    fps: 24,
  }),
);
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
