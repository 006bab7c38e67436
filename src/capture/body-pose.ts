import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { aimBones } from '../rig/aim-bones';
import { getSkeletonHeight, groundPose } from '../rig/ground-pose';

export const LEG_CHANNELS = [
  'leftUpperLeg',
  'leftLowerLeg',
  'rightUpperLeg',
  'rightLowerLeg',
] as const;
export const LIMB_CHANNELS = [
  'leftUpperArm',
  'leftLowerArm',
  'rightUpperArm',
  'rightLowerArm',
  ...LEG_CHANNELS,
] as const;
const CHANNELS = [
  ...LIMB_CHANNELS,
  'torso',
  'head',
  'offsetX',
  'jumpHeight',
] as const;
export type Channel = (typeof CHANNELS)[number];

/**
 * A person's pose without their proportions. Limbs are directions, and the torso and head are
 * tilts from upright, in degrees that do not wrap. `offsetX` and `jumpHeight` are torso lengths.
 */
export type BodyPose = Record<Channel, number>;

export interface BodySample {
  timestampMs: number;
  body: BodyPose;
}

const TORSO_PER_SKELETON_HEIGHT = 0.28;

export function isAngleChannel(channel: Channel): boolean {
  return channel !== 'offsetX' && channel !== 'jumpHeight';
}

export function mapChannels<Value>(
  getValue: (channel: Channel) => Value,
): Record<Channel, Value> {
  return Object.fromEntries(
    CHANNELS.map(channel => [channel, getValue(channel)]),
  ) as Record<Channel, Value>;
}

/** Returns the body pose that leaves `bones` at rest. */
export function getRestBody(bones: readonly Bone[]): BodyPose {
  const body = mapChannels(() => 0);
  for (const channel of LIMB_CHANNELS) {
    body[channel] = bones.find(({ role }) => role === channel)?.restAngle ?? 90;
  }
  return body;
}

export function retargetBody(
  bones: readonly Bone[],
  { torso, head, offsetX, jumpHeight, ...directions }: BodyPose,
): Pose {
  const tilts = { torso, head, leftFoot: 0, rightFoot: 0 };
  const { y, angles } = groundPose(
    bones,
    aimBones(bones, { directions, tilts }),
  );
  const torsoLength = TORSO_PER_SKELETON_HEIGHT * getSkeletonHeight(bones);
  return { x: offsetX * torsoLength, y: y - jumpHeight * torsoLength, angles };
}
