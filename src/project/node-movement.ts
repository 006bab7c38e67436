import { listCharacters } from './node-operations';
import {
  addMotionBlock,
  createPoseAccessor,
  createTransformAccessor,
  type TrackAccessor,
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

/**
 * Lists the tracks that an edit of the block at `range` applies to. A walk is a
 * pose block and a position block with the same range, which stay together.
 */
export function listLinkedAccessors(
  scene: Scene,
  accessor: TrackAccessor<Pose | Transform>,
  range: FrameRange,
): TrackAccessor<Pose | Transform>[] {
  const character = listCharacters(scene).find(
    ({ id }) => id === accessor.nodeId,
  );
  const isLinked =
    character !== undefined &&
    [character.poseTrack, character.transformTrack].every(({ blocks }) =>
      blocks.some(
        block =>
          block.startFrame === range.startFrame &&
          block.endFrame === range.endFrame,
      ),
    );
  return isLinked
    ? [createPoseAccessor(character.id), createTransformAccessor(character.id)]
    : [accessor];
}
