// A walk is a pose block and a position block with the same range. These operations keep the two aligned.
import {
  addPoints,
  getDistance,
  type Point,
  subtractPoints,
} from '../geometry/point';
import { createId } from './create-id';
import { findNextKeyframe, findPreviousKeyframe } from './keyframe-search';
import { getCharacter, listCharacters } from './node-operations';
import { roundTransform } from './round-values';
import {
  createPoseAccessor,
  createTransformAccessor,
  type TrackAccessor,
  updateTrack,
} from './scene-tracks';
import type { Scene } from './schema/scene';
import type {
  FrameRange,
  MotionBlock,
  Pose,
  Track,
  Transform,
} from './schema/track';
import {
  clearRange,
  containsFrame,
  insertBlock,
  listKeyframesInRange,
  mapRangeValues,
  overlapsRange,
  setKeyframe,
} from './track-operations';

/** Lists the tracks that an edit of the block at `range` applies to. */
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

function listOverlappingWalks(
  scene: Scene,
  characterId: string,
  range: FrameRange,
): MotionBlock[] {
  return getCharacter(scene, characterId).poseTrack.blocks.filter(
    block =>
      overlapsRange(block, range) &&
      listLinkedAccessors(scene, createPoseAccessor(characterId), block)
        .length > 1,
  );
}

/** Translates the keyframes in `range` so that the first of them is at `position`. */
export function translatePath(
  track: Track<Transform>,
  range: FrameRange,
  position: Point,
): Track<Transform> {
  const [firstKeyframe] = listKeyframesInRange(track, range);
  return mapRangeValues(track, range, value =>
    roundTransform({
      ...value,
      ...addPoints(position, subtractPoints(value, firstKeyframe.value)),
    }),
  );
}

/** Returns the frames around `frame` up to the nearest keyframes that are outside every block. */
export function getBlockSequenceRange(
  { keyframes, blocks }: Track<Transform>,
  frame: number,
): FrameRange {
  const ungroupedKeyframes = keyframes.filter(
    keyframe => !blocks.some(block => containsFrame(block, keyframe.frame)),
  );
  return {
    startFrame:
      (findPreviousKeyframe(ungroupedKeyframes, frame)?.frame ?? -1) + 1,
    endFrame:
      (findNextKeyframe(ungroupedKeyframes, frame)?.frame ?? Infinity) - 1,
  };
}

/** Makes the blocks after `frame` continue from `position`, up to the first keyframe outside a block. */
export function joinLaterBlocks(
  track: Track<Transform>,
  frame: number,
  position: Point,
): Track<Transform> {
  const { endFrame } = getBlockSequenceRange(track, frame);
  return translatePath(track, { startFrame: frame + 1, endFrame }, position);
}

/** Stops the character's walks during `range`. They continue afterwards from where it stands. */
export function pauseWalks(
  scene: Scene,
  characterId: string,
  range: FrameRange,
): Scene {
  const [firstWalk] = listOverlappingWalks(scene, characterId, range);
  if (firstWalk === undefined) {
    return scene;
  }
  return updateTrack(scene, createTransformAccessor(characterId), track => {
    const startFrame = Math.max(range.startFrame, firstWalk.startFrame);
    const value =
      findPreviousKeyframe(track.keyframes, startFrame + 1)?.value ??
      track.constantValue;
    const previous = findPreviousKeyframe(track.keyframes, startFrame);
    // Without a keyframe there, the character would slide to this position during the pause.
    const isPositionKeyed =
      firstWalk.startFrame < startFrame ||
      (previous !== undefined && getDistance(previous.value, value) === 0);
    const pausedTrack = clearRange(track, { ...range, startFrame });
    return joinLaterBlocks(
      isPositionKeyed
        ? pausedTrack
        : setKeyframe(pausedTrack, startFrame, value),
      range.endFrame,
      value,
    );
  });
}

/** Returns one block that spans `range` and the walks that overlap it, or null if none does. */
export function uniteWalks(
  scene: Scene,
  characterId: string,
  range: FrameRange,
): MotionBlock | null {
  const walks = listOverlappingWalks(scene, characterId, range);
  return walks.length === 0
    ? null
    : {
        id: createId(),
        name: walks[0].name,
        startFrame: Math.min(range.startFrame, walks[0].startFrame),
        endFrame: Math.max(range.endFrame, walks[walks.length - 1].endFrame),
      };
}

/** Groups the character's existing keyframes in the range of `block` as one walk. */
export function groupWalk(
  scene: Scene,
  characterId: string,
  block: MotionBlock,
): Scene {
  const accessors: TrackAccessor<Pose | Transform>[] = [
    createPoseAccessor(characterId),
    createTransformAccessor(characterId),
  ];
  return accessors.reduce(
    (result, accessor) =>
      updateTrack(result, accessor, track =>
        insertBlock(track, block, listKeyframesInRange(track, block)),
      ),
    scene,
  );
}

/** Removes the rest of the position block, and of its steps, that the second half of a retake at `range` lies in. */
export function truncatePath(
  scene: Scene,
  nodeId: string,
  range: FrameRange,
): Scene {
  const accessor = createTransformAccessor(nodeId);
  const middleFrame = (range.startFrame + range.endFrame) / 2;
  const block = accessor
    .getTrack(scene)
    .blocks.find(
      ({ startFrame, endFrame }) =>
        startFrame <= middleFrame && endFrame > range.endFrame,
    );
  return block === undefined
    ? scene
    : listLinkedAccessors(scene, accessor, block).reduce(
        (result, linkedAccessor) =>
          updateTrack(result, linkedAccessor, track =>
            clearRange(track, {
              startFrame: range.endFrame + 1,
              endFrame: block.endFrame,
            }),
          ),
        scene,
      );
}
