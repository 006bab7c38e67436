import type { BoneRole } from '../project/schema/bone';

/** The character's own sides: its left is at the greater x. */
export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export type Pair<Value> = Record<Side, Value>;

/** From the shoulder outward. */
export function getArmRoles(side: Side): BoneRole[] {
  return [`${side}UpperArm`, `${side}LowerArm`, `${side}Hand`];
}

/** From the hip outward. */
export function getLegRoles(side: Side): BoneRole[] {
  return [`${side}UpperLeg`, `${side}LowerLeg`, `${side}Foot`];
}
