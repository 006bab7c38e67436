// Track edits that need the values between keyframes.
import { findKeyframeIndex } from '../project/keyframe-search';
import { listLinkedAccessors } from '../project/linked-blocks';
import { getCharacter } from '../project/node-operations';
import { roundPose, roundTransform } from '../project/round-values';
import { getSceneSize } from '../project/scene-size';
import {
  CAMERA_ACCESSOR,
  createPoseAccessor,
  createTransformAccessor,
  type TrackAccessor,
  updateTrack,
} from '../project/scene-tracks';
import type { Aspect } from '../project/schema/project';
import type { Scene } from '../project/schema/scene';
import type { FrameRange, Pose, Transform } from '../project/schema/track';
import {
  clearRange,
  mapRangeValues,
  setKeyframe,
} from '../project/track-operations';
import { mirrorPose } from './mirror-pose';
import { samplePose } from './sample-pose';
import { sampleTransform } from './sample-transform';

export type TrackValue = Pose | Transform;
export type AnyTrackAccessor = TrackAccessor<TrackValue>;

/** Returns the accessor of a node's transform, or of the camera for null. */
export function getTransformAccessor(
  nodeId: string | null,
): TrackAccessor<Transform> {
  return nodeId === null ? CAMERA_ACCESSOR : createTransformAccessor(nodeId);
}

function sampleValue(
  scene: Scene,
  { targetType, nodeId }: AnyTrackAccessor,
  frame: number,
): TrackValue {
  if (targetType === 'pose' && nodeId !== null) {
    return roundPose(samplePose(getCharacter(scene, nodeId), frame));
  }
  return roundTransform(
    sampleTransform(getTransformAccessor(nodeId).getTrack(scene), frame),
  );
}

/** Stores the track's current value at each of `frames` as a keyframe. */
export function addKeyframes(
  scene: Scene,
  accessor: AnyTrackAccessor,
  frames: readonly number[],
): Scene {
  return updateTrack(scene, accessor, track =>
    frames.reduce(
      (result, frame) =>
        setKeyframe(result, frame, sampleValue(scene, accessor, frame)),
      track,
    ),
  );
}

/**
 * Keys `frame` and the frame before it, so that the value at `frame` is reached
 * without a transition. If `frame` was already keyed, the previous keyframe's
 * value holds until the cut. `frame` is at least 1.
 */
export function insertCut(
  scene: Scene,
  accessor: AnyTrackAccessor,
  frame: number,
): Scene {
  const { keyframes } = accessor.getTrack(scene);
  const index = findKeyframeIndex(keyframes, frame);
  if (index > 0 && keyframes[index].frame === frame) {
    return updateTrack(scene, accessor, track =>
      setKeyframe(track, frame - 1, keyframes[index - 1].value),
    );
  }
  return addKeyframes(scene, accessor, [frame - 1, frame]);
}

/** Shortens a block to `range`, which is inside it, and keys both new ends. */
export function trimBlock(
  scene: Scene,
  accessor: AnyTrackAccessor,
  block: FrameRange,
  range: FrameRange,
): Scene {
  const removedRanges = [
    { startFrame: block.startFrame, endFrame: range.startFrame - 1 },
    { startFrame: range.endFrame + 1, endFrame: block.endFrame },
  ].filter(({ startFrame, endFrame }) => startFrame <= endFrame);
  const keyedScene = addKeyframes(scene, accessor, [
    range.startFrame,
    range.endFrame,
  ]);
  return updateTrack(keyedScene, accessor, track =>
    removedRanges.reduce(clearRange, track),
  );
}

/** Reflects the keyframes in `range` from left to right. A walk reflects its path and its facing. */
export function mirrorRange(
  scene: Scene,
  accessor: AnyTrackAccessor,
  range: FrameRange,
  aspect: Aspect,
): Scene {
  const { targetType, nodeId } = accessor;
  const isWalk = listLinkedAccessors(scene, accessor, range).length > 1;
  if (targetType === 'pose' && nodeId !== null && !isWalk) {
    const { bones } = getCharacter(scene, nodeId);
    return updateTrack(scene, createPoseAccessor(nodeId), track =>
      mapRangeValues(track, range, pose => roundPose(mirrorPose(bones, pose))),
    );
  }
  // The camera's x is relative to the scene's centre.
  const axisX = nodeId === null ? 0 : getSceneSize(aspect).width / 2;
  return updateTrack(scene, getTransformAccessor(nodeId), track =>
    mapRangeValues(track, range, value =>
      roundTransform({
        ...value,
        x: 2 * axisX - value.x,
        rotation: -value.rotation,
        isTurned: isWalk ? !value.isTurned : value.isTurned,
      }),
    ),
  );
}
