import { z } from 'zod';
import {
  MAX_TITLE_CARD_SECONDS,
  MAX_TITLE_CARD_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TRANSITION_SECONDS,
  MIN_TITLE_CARD_SECONDS,
} from '../limits';
import { volumeSchema } from './audio-clip';
import { mediaReferenceSchema } from './media';
import {
  colorSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { sceneSchema } from './scene';

/** Increment for each added field, and for each catalog item that projects can refer to. */
export const SCHEMA_VERSION = 1;

export const ASPECTS = ['16:9', '9:16', '1:1', '4:5'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const FRAME_RATES = [12, 24, 30] as const;
export type FrameRate = (typeof FRAME_RATES)[number];

export const TRANSITION_TYPES = ['cut', 'fade', 'slide', 'wipe'] as const;
export type TransitionType = (typeof TRANSITION_TYPES)[number];

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH).min(1);

/** A cut takes no time, whatever its `durationSec`. */
export const transitionSchema = z.object({
  type: z.enum(TRANSITION_TYPES),
  durationSec: z.number().min(0).max(MAX_TRANSITION_SECONDS),
});
export type Transition = z.infer<typeof transitionSchema>;

export const titleCardSchema = z.object({
  kind: z.literal('titleCard'),
  id: idSchema,
  text: createTextSchema(MAX_TITLE_CARD_TEXT_LENGTH),
  bgColor: colorSchema,
  durationSec: z
    .number()
    .min(MIN_TITLE_CARD_SECONDS)
    .max(MAX_TITLE_CARD_SECONDS),
});
export type TitleCard = z.infer<typeof titleCardSchema>;

const cartoonItemSchema = z.object({
  content: z.discriminatedUnion('kind', [sceneSchema, titleCardSchema]),
  /** Leads to the next item; unused on the last one. */
  transition: transitionSchema,
});
export type CartoonItem = z.infer<typeof cartoonItemSchema>;
export type CartoonContent = CartoonItem['content'];

const soundtrackSchema = z.object({ musicId: idSchema, volume: volumeSchema });
export type Soundtrack = z.infer<typeof soundtrackSchema>;

export const projectSchema = z.object({
  id: idSchema,
  title: titleSchema,
  aspect: z.enum(ASPECTS),
  fps: z.literal(FRAME_RATES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  thumbnail: mediaReferenceSchema.nullable(),
  /** In playback order. At least one is a scene. */
  items: z.array(cartoonItemSchema).min(1),
  soundtrack: soundtrackSchema.nullable(),
});
export type Project = z.infer<typeof projectSchema>;

/** The project settings that evaluating and drawing a scene depend on. */
export type ProjectFormat = Pick<Project, 'aspect' | 'fps'>;
