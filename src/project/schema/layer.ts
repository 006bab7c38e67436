import { z } from 'zod';
import { mediaReferenceSchema } from './media';
import {
  idSchema,
  nameSchema,
  pointSchema,
  rectSchema,
  unitIntervalSchema,
} from './primitives';
import { transformTrackSchema } from './track';

export const LAYER_BLENDS = [
  'normal',
  'multiply',
  'screen',
  'overlay',
  'add',
] as const;
export type LayerBlend = (typeof LAYER_BLENDS)[number];

/** A PNG cropped to its content. `bounds` is its position and size in canvas pixels. */
export const bitmapSchema = z.object({
  file: mediaReferenceSchema,
  bounds: rectSchema,
});
export type Bitmap = z.infer<typeof bitmapSchema>;

const layerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  opacity: unitIntervalSchema,
  blend: z.enum(LAYER_BLENDS),
  visible: z.boolean(),
  /** Null while the layer is blank, and for a catalog prop. */
  bitmap: bitmapSchema.nullable(),
});
export type Layer = z.infer<typeof layerSchema>;

export const characterLayerSchema = layerSchema.extend({
  /** A rigid layer follows `boneId`; a skinned layer deforms with the whole skeleton. */
  binding: z.enum(['rigid', 'skinned']),
  boneId: idSchema.nullable(),
});
export type CharacterLayer = z.infer<typeof characterLayerSchema>;

/** A drawing or catalog prop that belongs to no character. */
export const sceneLayerSchema = layerSchema.extend({
  kind: z.literal('layer'),
  propId: idSchema.nullable(),
  /** The point of layer space that the transform positions, rotates and scales about. */
  pivot: pointSchema,
  isMirrored: z.boolean(),
  transformTrack: transformTrackSchema,
});
export type SceneLayer = z.infer<typeof sceneLayerSchema>;
