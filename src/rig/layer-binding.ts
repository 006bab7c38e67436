import { interpolatePoint } from '../geometry/point';
import { containsPoint, getRectCenter } from '../geometry/rect';
import { updateById } from '../project/list-operations';
import type { Bone } from '../project/schema/bone';
import type { Character } from '../project/schema/character';
import type { CharacterLayer } from '../project/schema/layer';
import { getRestTip } from './forward-kinematics';
import { findClosestBone } from './skeleton-edits';

export type LayerBinding = Pick<CharacterLayer, 'binding' | 'boneId'>;

export const SKINNED_BINDING: LayerBinding = {
  binding: 'skinned',
  boneId: null,
};

/** With a null `boneId`, the layer is unbound. */
export function createRigidBinding(boneId: string | null): LayerBinding {
  return { binding: 'rigid', boneId };
}

export function isSameBinding(
  first: LayerBinding,
  second: LayerBinding,
): boolean {
  return first.binding === second.binding && first.boneId === second.boneId;
}

/** A layer that spans most of the skeleton is skinned. Any other follows the closest bone. */
export function getDefaultBinding(
  { bitmap }: CharacterLayer,
  bones: readonly Bone[],
): LayerBinding {
  if (bitmap === null) {
    return createRigidBinding(null);
  }
  const coveredBones = bones.filter(bone =>
    containsPoint(bitmap.bounds, interpolatePoint(bone, getRestTip(bone), 0.5)),
  );
  return coveredBones.length > Math.max(1, bones.length / 2)
    ? SKINNED_BINDING
    : createRigidBinding(
        findClosestBone(bones, getRectCenter(bitmap.bounds))?.id ?? null,
      );
}

export function listDrawnLayers({ layers }: Character): CharacterLayer[] {
  return layers.filter(layer => layer.bitmap !== null);
}

/** Lists the drawn layers of a rigged character that no bone is chosen for. */
export function listUnboundLayers(character: Character): CharacterLayer[] {
  return character.bones.length === 0
    ? []
    : listDrawnLayers(character).filter(layer =>
        isSameBinding(layer, createRigidBinding(null)),
      );
}

export function bindLayer(
  character: Character,
  layerId: string,
  binding: LayerBinding,
): Character {
  return {
    ...character,
    layers: updateById(character.layers, layerId, layer => ({
      ...layer,
      ...binding,
    })),
  };
}

export function bindUnboundLayers(character: Character): Character {
  return listUnboundLayers(character).reduce(
    (result, layer) =>
      bindLayer(result, layer.id, getDefaultBinding(layer, character.bones)),
    character,
  );
}
