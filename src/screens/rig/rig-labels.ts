import type { TFunction } from 'i18next';
import type { Bone } from '../../project/schema/bone';
import type { LayerBinding } from '../../rig/layer-binding';
import type { PoseHandle } from '../../rig/pose-handles';

export function formatAngle(angle: number): string {
  return `${Math.round(angle)}°`.replace('-', '−');
}

export function getBoneLabel(
  t: TFunction,
  bones: readonly Bone[],
  boneIndex: number,
): string {
  const { role } = bones[boneIndex];
  return role === null
    ? t('editor.bone', { number: boneIndex + 1 })
    : t(`editor.bone.${role}`);
}

export function getHandleLabel(
  t: TFunction,
  bones: readonly Bone[],
  { boneIndex, end }: PoseHandle,
): string {
  const { role } = bones[boneIndex];
  if (end === 'tip') {
    return t('rig.tip', { bone: getBoneLabel(t, bones, boneIndex) });
  }
  return role === null
    ? t('rig.joint', { number: boneIndex + 1 })
    : t(`rig.joint.${role}`);
}

export function getBindingLabel(
  t: TFunction,
  bones: readonly Bone[],
  { binding, boneId }: LayerBinding,
): string {
  if (binding === 'skinned') {
    return t('rig.binding.skinned');
  }
  const boneIndex = bones.findIndex(bone => bone.id === boneId);
  return boneIndex < 0
    ? t('rig.binding.none')
    : getBoneLabel(t, bones, boneIndex);
}
