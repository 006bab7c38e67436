import { z } from 'zod';
import { skeletonSchema } from './bone';
import { bitmapSchema, characterLayerSchema } from './layer';
import { colorSchema, idSchema, nameSchema, pointSchema } from './primitives';
import { poseTrackSchema, transformTrackSchema } from './track';

export const MOUTH_SHAPES = ['closed', 'mid', 'open'] as const;
export type MouthShape = (typeof MOUTH_SHAPES)[number];

/** Positions the origin of a mouth or eye set at `x`, `y` in character space, at rest. */
const faceAttachmentSchema = pointSchema.extend({
  setId: idSchema,
  boneId: idSchema.nullable(),
  scale: z.number().positive(),
  rotation: z.number(),
});
export type FaceAttachment = z.infer<typeof faceAttachmentSchema>;

const mouthAttachmentSchema = faceAttachmentSchema.extend({
  /** The user's own drawings, which replace the catalog set. Bounds are relative to the set's origin. */
  drawnShapes: z.record(z.enum(MOUTH_SHAPES), bitmapSchema).nullable(),
  /** Colour of the patch that hides a mouth in the artwork. */
  coverColor: colorSchema.nullable(),
});
export type MouthAttachment = z.infer<typeof mouthAttachmentSchema>;

/**
 * Character space is canvas pixels for a drawn character and art units for a
 * puppet. A puppet's parts, mouth and eyes come from the catalog, so its
 * `layers` is empty and its attachments are null.
 */
export const characterSchema = z
  .object({
    kind: z.literal('character'),
    id: idSchema,
    name: nameSchema,
    sourceType: z.enum(['drawn', 'puppet']),
    puppetId: idSchema.nullable(),
    /** Back to front. */
    layers: z.array(characterLayerSchema),
    bones: skeletonSchema,
    mouth: mouthAttachmentSchema.nullable(),
    eyes: faceAttachmentSchema.nullable(),
    /** The point of character space that the transform positions, rotates and scales about. */
    pivot: pointSchema,
    isMirrored: z.boolean(),
    hasSecondaryMotion: z.boolean(),
    transformTrack: transformTrackSchema,
    poseTrack: poseTrackSchema,
  })
  .refine(
    ({ bones, poseTrack }) =>
      poseTrack.constantValue.angles.length === bones.length &&
      poseTrack.keyframes.every(
        ({ value }) => value.angles.length === bones.length,
      ),
    { message: 'each pose must have one angle per bone' },
  );
export type Character = z.infer<typeof characterSchema>;
