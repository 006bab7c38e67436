import {
  addMotionBlock,
  createPoseAccessor,
  createTransformAccessor,
} from './scene-tracks';
import type { Scene } from './schema/scene';
import type { Keyframe, Pose, Transform } from './schema/track';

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

/** Adds a block called `name` to each track that the movement affects. */
export function addNodeMovement(
  scene: Scene,
  name: string,
  { nodeId, startFrame, poses, transforms }: NodeMovement,
): Scene {
  const posedScene =
    poses.length > 0
      ? addMotionBlock(
          scene,
          createPoseAccessor(nodeId),
          name,
          createKeyframes(poses, startFrame),
        )
      : scene;
  return transforms.length > 0
    ? addMotionBlock(
        posedScene,
        createTransformAccessor(nodeId),
        name,
        createKeyframes(transforms, startFrame),
      )
    : posedScene;
}
