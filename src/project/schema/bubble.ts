import { z } from 'zod';
import { MAX_BUBBLE_TEXT_LENGTH } from '../limits';
import { bitmapSchema } from './layer';
import {
  colorSchema,
  createTextSchema,
  frameSchema,
  idSchema,
  rectSchema,
} from './primitives';

export const BUBBLE_STYLES = [
  'speech',
  'thought',
  'shout',
  'whisper',
  'text',
] as const;
export type BubbleStyle = (typeof BUBBLE_STYLES)[number];

export const bubbleSchema = z
  .object({
    id: idSchema,
    style: z.enum(BUBBLE_STYLES),
    text: createTextSchema(MAX_BUBBLE_TEXT_LENGTH),
    textColor: colorSchema,
    /** Handwriting, which replaces `text`. */
    ink: bitmapSchema.nullable(),
    /** The body and the tail point, in scene space at `startFrame`. */
    bounds: rectSchema,
    tailX: z.number(),
    tailY: z.number(),
    /** The bubble moves by this character's displacement since `startFrame`. */
    attachedCharacterId: idSchema.nullable(),
    /** The first and last visible frames. */
    startFrame: frameSchema,
    endFrame: frameSchema,
  })
  .refine(bubble => bubble.startFrame <= bubble.endFrame, {
    message: 'startFrame is greater than endFrame',
  });
export type Bubble = z.infer<typeof bubbleSchema>;
