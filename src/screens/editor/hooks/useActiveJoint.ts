import { useTranslation } from 'react-i18next';
import { samplePose } from '../../../animation/sample-pose';
import { normalizeAngle } from '../../../geometry/angle';
import { roundNumber } from '../../../geometry/scalar';
import { getCharacter } from '../../../project/node-operations';
import type { Character } from '../../../project/schema/character';
import {
  getDrivingBoneIndex,
  type PoseHandle,
} from '../../../rig/pose-handles';
import { getRiggedCharacter } from '../active-track';
import { useViewState } from '../editor-context';
import { useSelectedNode } from './useActiveTrack';
import { useLiveValue } from './useLiveValue';

export interface ActiveJoint {
  character: Character;
  handle: PoseHandle;
  /** The bone whose angle the handle sets. The root's handle stands for the root bone. */
  boneIndex: number;
  boneName: string;
}

export function useActiveJoint(): ActiveJoint | null {
  const { t } = useTranslation();
  const character = getRiggedCharacter(useSelectedNode());
  const joint = useViewState(({ mode, activeJoint }) =>
    mode === 'pose' ? activeJoint : null,
  );
  if (
    joint === null ||
    character?.id !== joint.characterId ||
    joint.handle.boneIndex >= character.bones.length
  ) {
    return null;
  }
  const boneIndex = Math.max(
    0,
    getDrivingBoneIndex(character.bones, joint.handle),
  );
  const { role } = character.bones[boneIndex];
  const boneName =
    role === null
      ? t('editor.bone', { number: boneIndex + 1 })
      : t(`editor.bone.${role}`);
  return { character, handle: joint.handle, boneIndex, boneName };
}

/** Returns the bone's angle at the playhead, in whole degrees. */
export function useJointAngle({ character, boneIndex }: ActiveJoint): number {
  return useLiveValue((scene, frame) =>
    roundNumber(
      normalizeAngle(
        samplePose(getCharacter(scene, character.id), frame).angles[boneIndex],
      ),
      0,
    ),
  );
}
