// Keeps an earlier gesture, such as a wave, on top of a walk that is recorded later.
import { findKeyframeIndex } from '../../project/keyframe-search';
import type { Character } from '../../project/schema/character';
import type { FrameRange, Pose } from '../../project/schema/track';
import { getKeyframeRange } from '../../project/track-operations';
import { getArmRoles, SIDES } from '../../rig/limb-roles';
import { getSeamWeight } from '../motions/pose-blending';
import { interpolatePose, samplePose } from '../sample-pose';

/** An arm and the frames during which its keyframes move it. */
interface AnimatedArm extends FrameRange {
  boneIndices: number[];
}

/** The swing of an earlier walk after `startFrame` does not count, since the new walk replaces it. */
export function listAnimatedArms(
  { bones, poseTrack, transformTrack }: Character,
  startFrame: number,
): AnimatedArm[] {
  if (transformTrack.blocks.some(block => block.endFrame > startFrame)) {
    return [];
  }
  const keyframes = poseTrack.keyframes.slice(
    Math.max(0, findKeyframeIndex(poseTrack.keyframes, startFrame)),
  );
  return SIDES.flatMap(side => {
    const boneIndices = [...bones.keys()].filter(index =>
      getArmRoles(side).some(role => role === bones[index].role),
    );
    const movingKeyframes = keyframes.filter(({ value }, index) =>
      [keyframes[index - 1], keyframes[index + 1]].some(
        neighbor =>
          neighbor &&
          boneIndices.some(
            boneIndex =>
              neighbor.value.angles[boneIndex] !== value.angles[boneIndex],
          ),
      ),
    );
    return movingKeyframes.length > 0
      ? [{ boneIndices, ...getKeyframeRange(movingKeyframes) }]
      : [];
  });
}

/** Returns `pose` with the keyed angles of `arm`, which fade out beyond its range. */
export function keepAnimatedArm(
  character: Character,
  pose: Pose,
  arm: AnimatedArm,
  frame: number,
  fps: number,
): Pose {
  const weight = getSeamWeight(
    Math.max(arm.startFrame - frame, frame - arm.endFrame) / fps,
  );
  const { angles } = interpolatePose(
    character.bones,
    pose,
    samplePose(character, frame),
    weight,
  );
  return {
    ...pose,
    angles: pose.angles.map((angle, index) =>
      arm.boneIndices.includes(index) ? angles[index] : angle,
    ),
  };
}
