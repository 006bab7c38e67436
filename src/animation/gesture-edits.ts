// Stores the result of a gesture. Angles interpolate along the shortest arc, so a
// rotation of more than 180° from the previous keyframe needs keyframes in between.
import { normalizeAngle } from '../geometry/angle';
import { findPreviousKeyframe } from '../project/keyframe-search';
import { roundPose, roundTransform } from '../project/round-values';
import type { Bone } from '../project/schema/bone';
import type { Pose, Track, Transform } from '../project/schema/track';
import {
  containsFrame,
  setKeyframe,
  setTrackValue,
} from '../project/track-operations';
import { offsetPoseBlock, offsetTransformBlocks } from './offset-blocks';
import { interpolatePose, samplePose } from './sample-pose';
import { interpolateTransform, sampleTransform } from './sample-transform';

const MAX_STEP_DEGREES = 120;

interface Spin<Value> {
  startFrame: number;
  endFrame: number;
  degrees: number;
  getValue: (t: number) => Value;
}

function addSpinKeyframes<Value>(
  track: Track<Value>,
  { startFrame, endFrame, degrees, getValue }: Spin<Value>,
): Track<Value> {
  const frameCount = endFrame - startFrame;
  const stepCount =
    degrees > 180
      ? Math.min(frameCount, Math.ceil(degrees / MAX_STEP_DEGREES))
      : 1;
  let result = track;
  for (let step = 1; step < stepCount; step++) {
    const frameOffset = Math.round((frameCount * step) / stepCount);
    result = setKeyframe(
      result,
      startFrame + frameOffset,
      getValue(frameOffset / frameCount),
    );
  }
  return result;
}

/** Returns the arc from the previous keyframe to the gesture's start, plus the gesture's own rotation. */
function getTotalRotation(
  keyedAngle: number,
  startAngle: number,
  endAngle: number,
): number {
  return normalizeAngle(startAngle - keyedAngle) + endAngle - startAngle;
}

/** `transform.rotation` continues from the track's value at `frame` without wrapping. */
export function storeTransform(
  track: Track<Transform>,
  frame: number,
  transform: Transform,
): Track<Transform> {
  if (track.blocks.some(block => containsFrame(block, frame))) {
    return offsetTransformBlocks(track, frame, transform);
  }
  const editedTrack = setTrackValue(track, frame, roundTransform(transform));
  const previous = findPreviousKeyframe(track.keyframes, frame);
  if (previous === undefined) {
    return editedTrack;
  }
  const rotation = getTotalRotation(
    previous.value.rotation,
    sampleTransform(track, frame).rotation,
    transform.rotation,
  );
  return addSpinKeyframes(editedTrack, {
    startFrame: previous.frame,
    endFrame: frame,
    degrees: Math.abs(rotation),
    getValue: t =>
      roundTransform({
        ...interpolateTransform(previous.value, transform, t),
        rotation: previous.value.rotation + rotation * t,
      }),
  });
}

/** Each angle of `pose` continues from the track's value at `frame` without wrapping. */
export function storePose(
  bones: Bone[],
  poseTrack: Track<Pose>,
  frame: number,
  pose: Pose,
): Track<Pose> {
  const original = samplePose({ bones, poseTrack }, frame);
  const block = poseTrack.blocks.find(range => containsFrame(range, frame));
  if (block !== undefined) {
    return offsetPoseBlock(bones, poseTrack, block, { original, edited: pose });
  }
  const editedTrack = setTrackValue(poseTrack, frame, roundPose(pose));
  const previous = findPreviousKeyframe(poseTrack.keyframes, frame);
  if (previous === undefined) {
    return editedTrack;
  }
  const keyedAngles = previous.value.angles;
  const rotations = bones.map(({ minAngle, maxAngle }, index) =>
    maxAngle - minAngle < 360
      ? 0
      : getTotalRotation(
          keyedAngles[index],
          original.angles[index],
          pose.angles[index],
        ),
  );
  return addSpinKeyframes(editedTrack, {
    startFrame: previous.frame,
    endFrame: frame,
    degrees: Math.max(0, ...rotations.map(Math.abs)),
    getValue: t => {
      const inBetween = interpolatePose(
        bones,
        previous.value,
        roundPose(pose),
        t,
      );
      const angles = inBetween.angles.map((angle, index) =>
        rotations[index] === 0
          ? angle
          : keyedAngles[index] + rotations[index] * t,
      );
      return roundPose({ ...inBetween, angles });
    },
  });
}
