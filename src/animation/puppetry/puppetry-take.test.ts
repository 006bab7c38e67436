import { buildBiped } from '../../../test/builders/biped';
import { locateJoint, measureFootErrors } from '../../../test/builders/motions';
import {
  buildCharacter,
  buildScene,
  buildTrack,
  buildTransform,
  FORMAT,
} from '../../../test/builders/scenes';
import { GAIT_MOTIONS } from '../../catalog/motions';
import { subtractPoints } from '../../geometry/point';
import { createPropLayer } from '../../project/create-node';
import { createRestPose } from '../../project/create-track';
import { samplePose } from '../sample-pose';
import { sampleTransform } from '../sample-transform';
import { listHandHandles } from './hand-follower';
import { PuppetryTake } from './puppetry-take';

const BIPED = buildCharacter(buildBiped());
const PROP = createPropLayer('Ball', 'ball', { x: 0, y: 0 });
const [LEFT_HAND] = listHandHandles(BIPED.bones);
const END_FRAME = 1000;

/** Drags `node` along `getPointer(frame)`, and returns the recorded node. */
function recordDrag(
  node,
  getPointer,
  {
    handle = null,
    releaseFrame = 48,
    frameStep = 1,
    endFrame = END_FRAME,
    scene = buildScene(),
  } = {},
) {
  const take = new PuppetryTake({
    scene: { ...scene, nodes: [node] },
    format: FORMAT,
    gaitMotions: GAIT_MOTIONS,
    range: { startFrame: 0, endFrame },
    blockName: 'Take',
  });
  take.beginDrag({ nodeId: node.id, handle }, getPointer(0));
  for (let frame = frameStep; frame <= releaseFrame; frame += frameStep) {
    take.movePointer(getPointer(frame));
    take.advanceToFrame(frame);
  }
  take.endDrag();
  return take.getScene().nodes[0];
}

function createHorizontalPath(unitsPerFrame) {
  return frame => ({ x: frame * unitsPerFrame, y: 0 });
}

function getRaisingPointer(frame) {
  return { x: 0, y: -Math.min(120, 20 * frame) };
}

function countSteps(character) {
  const heights = character.poseTrack.keyframes.map(
    ({ frame }) =>
      locateJoint(character, 'leftFoot', 0).y -
      locateJoint(character, 'leftFoot', frame).y,
  );
  return heights.filter(
    (height, index) => height > 5 && heights[index - 1] <= 5,
  ).length;
}

test('a prop ends where the finger leaves it', () => {
  expect(
    sampleTransform(
      recordDrag(PROP, createHorizontalPath(10)).transformTrack,
      END_FRAME,
    ).x,
  ).toBeCloseTo(480, 0);
});

test('a held prop stays under the finger while the camera pans', () => {
  const scene = buildScene({
    cameraTrack: buildTrack({
      0: buildTransform(),
      24: buildTransform({ x: 300 }),
    }),
  });
  expect(
    sampleTransform(
      recordDrag(PROP, createHorizontalPath(0), { scene }).transformTrack,
      24,
    ).x,
  ).toBe(300);
});

test('dropped frames do not change the recording', () => {
  const [smooth, dropped] = [1, 6].map(
    frameStep =>
      recordDrag(BIPED, createHorizontalPath(10), { frameStep }).transformTrack
        .keyframes,
  );
  expect(dropped).toEqual(smooth);
});

test('no keyframe lies past the range', () => {
  expect(
    recordDrag(BIPED, createHorizontalPath(10), {
      endFrame: 30,
    }).poseTrack.keyframes.at(-1).frame,
  ).toBe(30);
});

test('a faster drag takes more steps', () => {
  expect(
    countSteps(recordDrag(BIPED, createHorizontalPath(30))),
  ).toBeGreaterThan(countSteps(recordDrag(BIPED, createHorizontalPath(6))));
});

test.each([2, 9, 16, 26, 36])(
  'planted feet neither slide nor sink at %d units per frame',
  unitsPerFrame => {
    expect(
      measureFootErrors(recordDrag(BIPED, createHorizontalPath(unitsPerFrame))),
    ).toEqual({
      maxSinking: expect.closeTo(0, 0),
      maxSliding: expect.closeTo(0, 0),
    });
  },
);

test('a released biped comes to stand with its feet side by side', () => {
  const character = recordDrag(BIPED, createHorizontalPath(12));
  const [start, end] = [0, END_FRAME].map(frame =>
    subtractPoints(
      locateJoint(character, 'leftFoot', frame),
      locateJoint(character, 'rightFoot', frame),
    ),
  );
  expect(end).toEqual({
    x: expect.closeTo(start.x, -1),
    y: expect.closeTo(0, 0),
  });
});

test('a biped turns to face the drag', () => {
  const { transformTrack } = recordDrag(BIPED, frame => ({
    x: 10 * Math.abs(frame - 24),
    y: 0,
  }));
  expect(
    [0, 12, 36].map(
      frame => sampleTransform(transformTrack, frame).isTurned ?? false,
    ),
  ).toEqual([false, true, false]);
});

test('a trembling finger does not turn a biped', () => {
  const { transformTrack } = recordDrag(BIPED, frame => ({
    x: 8 * Math.sin(frame),
    y: 0,
  }));
  expect(
    transformTrack.keyframes.filter(({ value }) => value.isTurned),
  ).toEqual([]);
});

test('a hand follows the finger', () => {
  const character = recordDrag(BIPED, getRaisingPointer, { handle: LEFT_HAND });
  expect(locateJoint(character, 'leftHand', 24).y).toBeCloseTo(
    locateJoint(BIPED, 'leftHand', 0).y - 120,
    0,
  );
});

test('a released hand returns to its earlier pose', () => {
  expect(
    samplePose(
      recordDrag(BIPED, getRaisingPointer, { handle: LEFT_HAND }),
      END_FRAME,
    ),
  ).toEqual(createRestPose(BIPED.bones));
});

test('a hand take keeps the steps of an earlier walk', () => {
  const walking = recordDrag(BIPED, createHorizontalPath(10));
  const waving = recordDrag(walking, getRaisingPointer, { handle: LEFT_HAND });
  expect(locateJoint(waving, 'leftFoot', 24)).toEqual(
    locateJoint(walking, 'leftFoot', 24),
  );
});

test('a walk keeps the arm of an earlier hand take', () => {
  const waving = recordDrag(BIPED, getRaisingPointer, { handle: LEFT_HAND });
  const walking = recordDrag(waving, createHorizontalPath(10));
  expect(samplePose(walking, 24).angles[LEFT_HAND.boneIndex]).toBe(
    samplePose(waving, 24).angles[LEFT_HAND.boneIndex],
  );
});

test('a hand take becomes part of the walk under it', () => {
  const walker = recordDrag(BIPED, createHorizontalPath(9));
  const { poseTrack, transformTrack } = recordDrag(walker, getRaisingPointer, {
    handle: LEFT_HAND,
    releaseFrame: 12,
  });
  expect(poseTrack.blocks).toEqual(transformTrack.blocks);
});

test('a shorter retake ends where the finger leaves the character', () => {
  const walker = recordDrag(BIPED, createHorizontalPath(9));
  const { transformTrack } = recordDrag(walker, createHorizontalPath(2), {
    releaseFrame: 10,
  });
  expect(sampleTransform(transformTrack, END_FRAME).x).toBeCloseTo(
    BIPED.transformTrack.constantValue.x + 20,
    0,
  );
});
