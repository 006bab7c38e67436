import { createId } from './create-id';
import { getById } from './list-operations';
import { getCharacter, updateCharacter, updateNode } from './node-operations';
import type { Scene } from './schema/scene';
import type { Keyframe, Pose, Track, Transform } from './schema/track';
import { getKeyframeRange, insertBlock } from './track-operations';

/** Reads and replaces one track of a scene. */
export interface TrackAccessor<Value> {
  /** Unique in the scene. */
  id: string;
  targetType: 'pose' | 'transform' | 'camera';
  /** Null for the camera. */
  nodeId: string | null;
  getTrack(scene: Scene): Track<Value>;
  setTrack(scene: Scene, track: Track<Value>): Scene;
}

export const CAMERA_ACCESSOR: TrackAccessor<Transform> = {
  id: 'camera',
  targetType: 'camera',
  nodeId: null,
  getTrack: scene => scene.cameraTrack,
  setTrack: (scene, cameraTrack) => ({ ...scene, cameraTrack }),
};

export function createPoseAccessor(characterId: string): TrackAccessor<Pose> {
  return {
    id: `pose:${characterId}`,
    targetType: 'pose',
    nodeId: characterId,
    getTrack: scene => getCharacter(scene, characterId).poseTrack,
    setTrack: (scene, poseTrack) =>
      updateCharacter(scene, characterId, character => ({
        ...character,
        poseTrack,
      })),
  };
}

export function createTransformAccessor(
  nodeId: string,
): TrackAccessor<Transform> {
  return {
    id: `transform:${nodeId}`,
    targetType: 'transform',
    nodeId,
    getTrack: scene => getById(scene.nodes, nodeId).transformTrack,
    setTrack: (scene, transformTrack) =>
      updateNode(scene, nodeId, node => ({ ...node, transformTrack })),
  };
}

/** Returns `scene` itself if `update` returns its argument. */
export function updateTrack<Value>(
  scene: Scene,
  accessor: TrackAccessor<Value>,
  update: (track: Track<Value>) => Track<Value>,
): Scene {
  const track = accessor.getTrack(scene);
  const updatedTrack = update(track);
  return updatedTrack === track
    ? scene
    : accessor.setTrack(scene, updatedTrack);
}

/** Lengthens the scene, if necessary, so that it includes `frame`. */
export function extendScene(scene: Scene, frame: number): Scene {
  return frame < scene.durationFrames
    ? scene
    : { ...scene, durationFrames: frame + 1 };
}

/**
 * Adds a take or preset as one block, replacing the keyframes in its range and
 * extending the scene to its end. `keyframes` is sorted and not empty.
 */
export function addMotionBlock<Value>(
  scene: Scene,
  accessor: TrackAccessor<Value>,
  name: string,
  keyframes: readonly Keyframe<Value>[],
): Scene {
  const block = { id: createId(), name, ...getKeyframeRange(keyframes) };
  return updateTrack(extendScene(scene, block.endFrame), accessor, track =>
    insertBlock(track, block, keyframes),
  );
}
