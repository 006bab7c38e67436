import { z } from 'zod';
import { idSchema } from './primitives';

/**
 * Left and right are the character's own. An unmirrored character faces the
 * viewer, so its left limbs are at the greater x.
 */
export const BONE_ROLES = [
  'torso',
  'head',
  'leftUpperArm',
  'leftLowerArm',
  'leftHand',
  'rightUpperArm',
  'rightLowerArm',
  'rightHand',
  'leftUpperLeg',
  'leftLowerLeg',
  'leftFoot',
  'rightUpperLeg',
  'rightLowerLeg',
  'rightFoot',
] as const;
export type BoneRole = (typeof BONE_ROLES)[number];

const limitAngleSchema = z.number().min(-180).max(180);

const boneSchema = z
  .object({
    id: idSchema,
    parentId: idSchema.nullable(),
    role: z.enum(BONE_ROLES).nullable(),
    /** The joint that the bone rotates about, at rest, in character space. It need not touch the parent. */
    x: z.number(),
    y: z.number(),
    length: z.number().nonnegative(),
    /** Direction from the joint to the tip at rest, in degrees, in character space. */
    restAngle: z.number(),
    /** Limits in degrees from the rest pose. -180 to 180 is unlimited. */
    minAngle: limitAngleSchema,
    maxAngle: limitAngleSchema,
    /** Whether the joint keeps its position during posing. */
    pinned: z.boolean(),
    /** The same for the tip of a bone without children. */
    tipPinned: z.boolean(),
    ikEnabled: z.boolean(),
    hasFollowThrough: z.boolean(),
  })
  .refine(bone => bone.minAngle <= bone.maxAngle, {
    message: 'minAngle is greater than maxAngle',
  });
export type Bone = z.infer<typeof boneSchema>;

function isSortedParentsFirst(bones: readonly Bone[]): boolean {
  const visitedIds = new Set<string>();
  return bones.every(({ id, parentId }) => {
    const isValid =
      !visitedIds.has(id) && (parentId === null || visitedIds.has(parentId));
    visitedIds.add(id);
    return isValid;
  });
}

/** Parents precede their children, so the first bone is the root. */
export const skeletonSchema = z.array(boneSchema).refine(isSortedParentsFirst, {
  message:
    'bone ids must be unique and each parentId must name an earlier bone',
});
