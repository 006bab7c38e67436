import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits';
import { countCodePoints } from '../text';

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => countCodePoints(text) <= maxLength, {
    message: `text exceeds ${maxLength} code points`,
  });
}

export const idSchema = z.string().min(1);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const frameSchema = z.int().nonnegative();
export const timestampSchema = z.iso.datetime();
export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
export const unitIntervalSchema = z.number().min(0).max(1);

export const pointSchema = z.object({ x: z.number(), y: z.number() });

export const rectSchema = pointSchema.extend({
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
});
