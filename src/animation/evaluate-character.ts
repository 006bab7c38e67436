import type { Matrix } from '../geometry/matrix';
import type { Character, MouthShape } from '../project/schema/character';
import type { Scene } from '../project/schema/scene';
import type { Pose } from '../project/schema/track';
import { computeBoneMatrices } from '../rig/forward-kinematics';
import { sampleMouthShape } from './sample-mouth-shape';
import { samplePose } from './sample-pose';

/** Everything needed to draw a character in its own space. */
export interface CharacterState {
  character: Character;
  boneMatrices: Matrix[];
  mouthShape: MouthShape;
  isBlinking: boolean;
}

/** Returns `character` in `pose` with a neutral face, for previews outside a scene. */
export function createCharacterState(
  character: Character,
  pose: Pose,
): CharacterState {
  return {
    character,
    boneMatrices: computeBoneMatrices(character.bones, pose),
    mouthShape: 'closed',
    isBlinking: false,
  };
}

export function evaluateCharacter(
  character: Character,
  scene: Scene,
  frame: number,
  fps: number,
): CharacterState {
  return {
    ...createCharacterState(character, samplePose(character, frame)),
    mouthShape: sampleMouthShape(scene.audioClips, character.id, frame, fps),
  };
}
