import {
  groupWalk,
  joinLaterBlocks,
  pauseWalks,
  uniteWalks,
} from './linked-blocks';
import {
  addMotionBlock,
  createPoseAccessor,
  createTransformAccessor,
  updateTrack,
} from './scene-tracks';
import type { Scene } from './schema/scene';
import type { FrameRange, Keyframe, Pose, Transform } from './schema/track';

/** One value per frame from `startFrame`. A list is empty if its track is not affected. */
export interface NodeMovement {
  nodeId: string;
  startFrame: number;
  poses: Pose[];
  transforms: Transform[];
}

function createKeyframes<Value>(
  values: readonly Value[],
  startFrame: number,
): Keyframe<Value>[] {
  return values.map((value, index) => ({
    frame: startFrame + index,
    value,
    easing: 'linear',
  }));
}

function addPoseBlock(
  scene: Scene,
  name: string,
  { nodeId, startFrame, poses }: NodeMovement,
): Scene {
  return poses.length > 0
    ? addMotionBlock(
        scene,
        createPoseAccessor(nodeId),
        name,
        createKeyframes(poses, startFrame),
      )
    : scene;
}

export function getMovementRange({
  startFrame,
  poses,
  transforms,
}: NodeMovement): FrameRange {
  const frameCount = Math.max(poses.length, transforms.length);
  return { startFrame, endFrame: startFrame + frameCount - 1 };
}

/**
 * Adds a block called `name` to each track that the movement affects. Later
 * walks continue from where it leaves the node.
 */
export function addNodeMovement(
  scene: Scene,
  name: string,
  movement: NodeMovement,
): Scene {
  const { nodeId, startFrame, transforms } = movement;
  const range = getMovementRange(movement);
  if (transforms.length === 0) {
    return addPoseBlock(pauseWalks(scene, nodeId, range), name, movement);
  }
  const accessor = createTransformAccessor(nodeId);
  const movedScene = addMotionBlock(
    addPoseBlock(scene, name, movement),
    accessor,
    name,
    createKeyframes(transforms, startFrame),
  );
  return updateTrack(movedScene, accessor, track =>
    joinLaterBlocks(track, range.endFrame, transforms[transforms.length - 1]),
  );
}

/** Adds poses that contain the character's existing steps, so they become part of the walks that they overlap. */
export function addLayeredPoses(
  scene: Scene,
  name: string,
  movement: NodeMovement,
): Scene {
  const walk = uniteWalks(scene, movement.nodeId, getMovementRange(movement));
  const posedScene = addPoseBlock(scene, name, movement);
  return walk ? groupWalk(posedScene, movement.nodeId, walk) : posedScene;
}
