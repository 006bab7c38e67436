import { clampNumber } from '../geometry/scalar';
import { createId } from './create-id';
import {
  getById,
  moveToIndex,
  removeById,
  updateById,
} from './list-operations';
import { memoizeByReference } from './memoize-by-reference';
import type { Character } from './schema/character';
import type { Scene, SceneNode } from './schema/scene';
import { mapTrackValues } from './track-operations';

const COPY_OFFSET_X = 160;

export function listCharacters(scene: Scene): Character[] {
  return scene.nodes.filter(node => node.kind === 'character');
}

export function getCharacter(scene: Scene, characterId: string): Character {
  return getById(listCharacters(scene), characterId);
}

/** Counts toward `MAX_LAYER_COUNT`: each layer of a drawn character, and one for any other node. */
export const countLayers = memoizeByReference((scene: Scene): number =>
  scene.nodes.reduce(
    (layerCount, node) =>
      layerCount +
      (node.kind === 'character' ? Math.max(1, node.layers.length) : 1),
    0,
  ),
);

/** Adds `node` in front of the others. */
export function addNode(scene: Scene, node: SceneNode): Scene {
  return { ...scene, nodes: [...scene.nodes, node] };
}

export function updateNode(
  scene: Scene,
  nodeId: string,
  update: (node: SceneNode) => SceneNode,
): Scene {
  return { ...scene, nodes: updateById(scene.nodes, nodeId, update) };
}

export function updateCharacter(
  scene: Scene,
  characterId: string,
  update: (character: Character) => Character,
): Scene {
  return updateNode(scene, characterId, () =>
    update(getCharacter(scene, characterId)),
  );
}

/** A removed character's voice clips pass to the narrator and its bubbles are detached. */
export function removeNode(scene: Scene, nodeId: string): Scene {
  return {
    ...scene,
    nodes: removeById(scene.nodes, nodeId),
    audioClips: scene.audioClips.map(clip =>
      clip.kind === 'voice' && clip.speakerCharacterId === nodeId
        ? { ...clip, speakerCharacterId: null }
        : clip,
    ),
    bubbles: scene.bubbles.map(bubble =>
      bubble.attachedCharacterId === nodeId
        ? { ...bubble, attachedCharacterId: null }
        : bubble,
    ),
  };
}

/** Returns a copy with a new id, displaced so that it does not hide the original. */
export function copyNode(node: SceneNode): SceneNode {
  return {
    ...node,
    id: createId(),
    transformTrack: mapTrackValues(node.transformTrack, value => ({
      ...value,
      x: value.x + COPY_OFFSET_X,
    })),
  };
}

/** A positive `indexOffset` moves the node toward the front. */
export function reorderNode(
  scene: Scene,
  nodeId: string,
  indexOffset: number,
): Scene {
  const fromIndex = scene.nodes.findIndex(node => node.id === nodeId);
  const toIndex = clampNumber(
    fromIndex + indexOffset,
    0,
    scene.nodes.length - 1,
  );
  return toIndex === fromIndex
    ? scene
    : { ...scene, nodes: moveToIndex(scene.nodes, fromIndex, toIndex) };
}
