import type { Bone, BoneRole } from '../../project/schema/bone';
import type { Pose } from '../../project/schema/track';
import { clampToLimits } from '../../rig/angle-limits';

/** Degrees from the rest pose: the centre of each bone's oscillation, and its amplitude. */
const WAVE_ANGLES: Partial<
  Record<BoneRole, { center: number; amplitude: number }>
> = {
  head: { center: -6, amplitude: 2 },
  leftUpperArm: { center: -54, amplitude: 6 },
  leftLowerArm: { center: -48, amplitude: 22 },
  leftHand: { center: -12, amplitude: 12 },
  rightUpperArm: { center: 4, amplitude: 0 },
  rightLowerArm: { center: -60, amplitude: 0 },
};
const RAISE_FRACTION = 0.2;
const OSCILLATION_COUNT = 3;

/** Returns the pose at `progress` in [0, 1] of a wave that starts at rest and ends with the hand raised. */
export function computeWavePose(
  bones: readonly Bone[],
  progress: number,
): Pose {
  const raisedFraction = Math.sin(
    (Math.min(1, progress / RAISE_FRACTION) * Math.PI) / 2,
  );
  const envelope = Math.sqrt(Math.sin(progress * Math.PI));
  const oscillation =
    envelope * Math.sin(progress * OSCILLATION_COUNT * 2 * Math.PI);
  const angles = bones.map(bone => {
    const wave = bone.role && WAVE_ANGLES[bone.role];
    return wave
      ? clampToLimits(
          raisedFraction * (wave.center + wave.amplitude * oscillation),
          bone,
        )
      : 0;
  });
  return { x: 0, y: 0, angles };
}
