import fc from 'fast-check';
import { buildBiped, locateRole } from '../../test/builders/biped';
import {
  buildEmptyFrame,
  buildPerformer,
  buildSequence,
  type Stance,
  STANDING_STANCE,
  THIGH_LENGTH,
  updateLandmark,
} from '../../test/builders/performer';
import { skeletonArbitrary } from '../../test/builders/skeletons';
import { createRestPose } from '../project/create-track';
import { roundPose } from '../project/round-values';
import { BONE_ROLES } from '../project/schema/bone';
import { LIMB_CHANNELS } from './body-pose';
import { JOINT_INDICES, LANDMARK_COUNT, type LandmarkFrame } from './landmarks';
import { Retargeter } from './retargeter';

const BONES = buildBiped();
const GROUND_Y = locateRole(BONES, createRestPose(BONES), 'leftFoot').tip.y;

function retargetFrames(frames: LandmarkFrame[], bones = BONES) {
  const retargeter = new Retargeter(bones);
  return frames.map(frame => retargeter.retargetFrame(frame).pose);
}

/** Returns the pose after 0.5 s of `from` and 2.5 s of `to`. */
function getSettledPose(
  to: LandmarkFrame,
  from = buildPerformer(),
  bones = BONES,
) {
  return retargetFrames(
    buildSequence(3, seconds => (seconds < 0.5 ? from : to)),
    bones,
  ).at(-1)!;
}

/** Adds Gaussian noise with a standard deviation of 3 px to each coordinate. */
function addNoise(frames: LandmarkFrame[]) {
  let state = 12345;
  const getUniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const getNoise = () =>
    3 *
    Math.sqrt(-2 * Math.log(getUniform())) *
    Math.cos(2 * Math.PI * getUniform());
  return frames.map(frame => ({
    ...frame,
    landmarks: frame.landmarks.map(({ x, y, confidence }) => ({
      x: x + getNoise() / frame.width,
      y: y + getNoise() / frame.height,
      confidence,
    })),
  }));
}

test.each(LIMB_CHANNELS)(
  'C1: the standard deviation of a still %s under 3 px noise is below 1 degree',
  role => {
    const poses = retargetFrames(
      addNoise(buildSequence(20, () => buildPerformer())),
    ).slice(30);
    const squaredErrors = poses.map(
      pose =>
        (locateRole(BONES, pose, role).direction - STANDING_STANCE[role]) ** 2,
    );
    expect(
      Math.sqrt(
        squaredErrors.reduce((sum, error) => sum + error) / poses.length,
      ),
    ).toBeLessThan(1);
  },
);

test('C1: a 90 degree step is 90% complete in 150 ms', () => {
  const frames = buildSequence(2, seconds =>
    buildPerformer({ leftUpperArm: seconds <= 1 ? 90 : 0 }),
  );
  const poseAfter133Ms = retargetFrames(addNoise(frames))[34];
  expect(
    Math.abs(locateRole(BONES, poseAfter133Ms, 'leftUpperArm').direction),
  ).toBeLessThan(9);
});

test.each([
  { armSpread: 0, boneLength: 25 },
  { armSpread: 90, boneLength: 200 },
])('copies limb directions to a rig with %o', options => {
  const bones = buildBiped(options);
  const stance = {
    ...STANDING_STANCE,
    torso: 15,
    leftLowerArm: -60,
    rightUpperLeg: 130,
  };
  const [pose] = retargetFrames([buildPerformer(stance)], bones);
  for (const role of LIMB_CHANNELS) {
    expect(locateRole(bones, pose, role).direction).toBeCloseTo(stance[role]);
  }
});

test.each(['torso', 'head'] as const)('copies the tilt of the %s', role => {
  const [pose] = retargetFrames([buildPerformer({ [role]: 20 })]);
  expect(locateRole(BONES, pose, role).direction).toBeCloseTo(-70);
});

test('does not swing an arm around when it crosses 180 degrees', () => {
  const poses = retargetFrames(
    buildSequence(1, seconds =>
      buildPerformer({ rightUpperArm: 170 + 20 * seconds }),
    ),
  );
  expect(
    Math.min(
      ...poses.map(pose =>
        Math.abs(locateRole(BONES, pose, 'rightUpperArm').direction),
      ),
    ),
  ).toBeGreaterThan(169);
});

test('stays at rest until somebody is in view', () => {
  expect(roundPose(retargetFrames([buildEmptyFrame()])[0])).toEqual(
    createRestPose(BONES),
  );
});

test.each([
  [0.49, -60],
  [0.5, 80],
])(
  'a wrist that moves with confidence %d leaves the lower arm at %d degrees',
  (confidence, expected) => {
    const lowered = updateLandmark(
      buildPerformer({ leftLowerArm: 80 }),
      JOINT_INDICES.wrist.left,
      { confidence },
    );
    const pose = getSettledPose(lowered, buildPerformer({ leftLowerArm: -60 }));
    expect(locateRole(BONES, pose, 'leftLowerArm').direction).toBeCloseTo(
      expected,
      1,
    );
  },
);

test('returns the legs to rest when the feet are below the frame', () => {
  const pose = getSettledPose(
    buildPerformer({ y: 520, leftUpperLeg: 50 }),
    buildPerformer({ leftUpperLeg: 50 }),
  );
  expect(locateRole(BONES, pose, 'leftUpperLeg').direction).toBeCloseTo(90, 1);
});

describe.each<[string, Partial<Stance>]>([
  ['sideways', { leftUpperLeg: 20, rightUpperLeg: 160 }],
  ['towards the camera', { thighScale: 0.35 }],
])('a squat with the knees %s', (_, stance) => {
  const pose = getSettledPose(
    buildPerformer({ ...stance, y: STANDING_STANCE.y + 0.65 * THIGH_LENGTH }),
  );

  test('lowers the root', () => {
    expect(pose.y).toBeGreaterThan(30);
  });

  test('keeps the feet on the ground', () => {
    expect(locateRole(BONES, pose, 'leftFoot').tip.y).toBeCloseTo(GROUND_Y);
  });
});

describe('a jump', () => {
  const poses = retargetFrames(
    buildSequence(2, seconds =>
      buildPerformer({
        y: STANDING_STANCE.y - Math.max(0, 80 - 1280 * (seconds - 1) ** 2),
      }),
    ),
  );

  test('leaves the ground', () => {
    expect(poses[30].y).toBeLessThan(-40);
  });

  test('lands within 150 ms of the person', () => {
    expect(poses[42].y).toBeGreaterThan(-1);
  });
});

test('keeps a person who walks away from the camera on the ground', () => {
  const poses = retargetFrames(
    buildSequence(2, seconds =>
      buildPerformer({ scale: 1.2 - 0.25 * seconds }),
    ),
  );
  expect(Math.min(...poses.map(({ y }) => y))).toBeGreaterThan(-1);
});

test('moves the root equally far for the same step near and far from the camera', () => {
  const [nearX, farX] = [1, 0.5].map(
    scale =>
      getSettledPose(
        buildPerformer({ scale, x: STANDING_STANCE.x + 100 * scale }),
        buildPerformer({ scale }),
      ).x,
  );
  expect(nearX).toBeGreaterThan(50);
  expect(farX).toBeCloseTo(nearX);
});

test('gives finite poses inside the limits for any rig and any landmarks', () => {
  const coordinate = fc.integer({ min: -2, max: 12 }).map(value => value / 10);
  const landmarksArbitrary = fc.array(
    fc.record({
      x: coordinate,
      y: coordinate,
      confidence: fc.constantFrom(0, 0.7, 1),
    }),
    {
      minLength: LANDMARK_COUNT,
      maxLength: LANDMARK_COUNT,
    },
  );
  fc.assert(
    fc.property(
      skeletonArbitrary,
      fc.shuffledSubarray([...BONE_ROLES]),
      fc.array(landmarksArbitrary),
      (skeleton, roles, sequence) => {
        const bones = skeleton.map((bone, index) => ({
          ...bone,
          role: roles[index] ?? null,
        }));
        const frames = sequence.map((landmarks, index) => ({
          ...buildEmptyFrame(33 * Math.floor(index / 2)),
          landmarks,
        }));
        return retargetFrames(frames, bones).every(
          ({ x, y, angles }) =>
            Number.isFinite(x + y) &&
            angles.every(
              (angle, index) =>
                angle >= bones[index].minAngle &&
                angle <= bones[index].maxAngle,
            ),
        );
      },
    ),
    { seed: 1 },
  );
});
