import type { Matrix } from '../geometry/matrix';
import type { Character, MouthShape } from '../project/schema/character';
import type { Scene } from '../project/schema/scene';
import type { Pose } from '../project/schema/track';
import { computeBoneMatrices } from '../rig/forward-kinematics';
import { sampleMouthShape } from './sample-mouth-shape';
import { samplePose } from './sample-pose';
import { isBlinkingAt } from './secondary-motion/blinking';
import { applyBreathing } from './secondary-motion/breathing';
import { applyFollowThrough } from './secondary-motion/follow-through';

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
  const pose = samplePose(character, frame);
  const mouthShape = sampleMouthShape(
    scene.audioClips,
    character.id,
    frame,
    fps,
  );
  if (!character.hasSecondaryMotion) {
    return { ...createCharacterState(character, pose), mouthShape };
  }
  const boneMatrices = computeBoneMatrices(
    character.bones,
    applyFollowThrough(character, pose, frame, fps),
  );
  return {
    character,
    boneMatrices: applyBreathing(character, boneMatrices, frame / fps),
    mouthShape,
    isBlinking: isBlinkingAt(character.id, frame / fps),
  };
}
