import { clampNumber } from '../geometry/scalar';
import { type Bone, skeletonSchema } from '../project/schema/bone';
import type { Character } from '../project/schema/character';
import type { CharacterLayer } from '../project/schema/layer';
import { mapTrackValues } from '../project/track-operations';
import { bindAttachment } from './face-placement';
import {
  getDefaultBinding,
  isSameBinding,
  SKINNED_BINDING,
} from './layer-binding';

/** A new bone inherits the angles of a bone with its role, so fitting a skeleton again keeps the animation. */
function findPreviousIndex(
  previousBones: readonly Bone[],
  { id, role }: Bone,
): number {
  const index = previousBones.findIndex(bone => bone.id === id);
  return index >= 0 || role === null
    ? index
    : previousBones.findIndex(bone => bone.role === role);
}

/** Returns whether replacing the skeleton with `bones` would drop a bone that a keyframe rotates. */
export function dropsKeyedBone(
  { bones: previousBones, poseTrack }: Character,
  bones: readonly Bone[],
): boolean {
  const keptIndices = bones.map(bone => findPreviousIndex(previousBones, bone));
  return previousBones.some(
    (_, index) =>
      !keptIndices.includes(index) &&
      poseTrack.keyframes.some(({ value }) => value.angles[index] !== 0),
  );
}

/** A binding that the user chose stays for as long as its bone does. */
function rebindLayer(
  layer: CharacterLayer,
  previousBones: readonly Bone[],
  bones: readonly Bone[],
): CharacterLayer {
  const isDefault = isSameBinding(
    layer,
    getDefaultBinding(layer, previousBones),
  );
  const isBoneDeleted =
    layer.boneId !== null && !bones.some(bone => bone.id === layer.boneId);
  return isDefault || isBoneDeleted
    ? { ...layer, ...getDefaultBinding(layer, bones) }
    : layer;
}

/**
 * Replaces the character's bones. Every pose keeps the angles of the bones that remain,
 * clamped to their limits. Throws if `bones` is invalid, such as a minAngle above its maxAngle.
 */
export function setSkeleton(character: Character, bones: Bone[]): Character {
  skeletonSchema.parse(bones);
  const { layers, mouth, eyes, poseTrack } = character;
  const previousIndices = bones.map(bone =>
    findPreviousIndex(character.bones, bone),
  );
  return {
    ...character,
    bones,
    layers: layers.map(layer => rebindLayer(layer, character.bones, bones)),
    mouth: mouth && bindAttachment(mouth, bones),
    eyes: eyes && bindAttachment(eyes, bones),
    poseTrack: mapTrackValues(poseTrack, pose => ({
      ...pose,
      angles: bones.map(({ minAngle, maxAngle }, index) =>
        clampNumber(
          pose.angles[previousIndices[index]] ?? 0,
          minAngle,
          maxAngle,
        ),
      ),
    })),
  };
}

/** As `setSkeleton`, and skins every layer. */
export function setFittedSkeleton(
  character: Character,
  bones: Bone[],
): Character {
  return {
    ...setSkeleton(character, bones),
    layers: character.layers.map(layer => ({ ...layer, ...SKINNED_BINDING })),
  };
}
