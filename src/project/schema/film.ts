import { z } from 'zod';
import { mediaReferenceSchema } from './media';
import { idSchema, timestampSchema } from './primitives';
import { titleSchema } from './project';

export const FILM_FORMATS = ['mp4', 'gif', 'png'] as const;
export type FilmFormat = (typeof FILM_FORMATS)[number];

export const filmSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: titleSchema,
  format: z.enum(FILM_FORMATS),
  width: z.int().positive(),
  height: z.int().positive(),
  frameCount: z.int().positive(),
  durationMs: z.number().positive(),
  /** `file.mediaKey` is also the film's key on the server. A PNG sequence is one ZIP. */
  file: mediaReferenceSchema,
  thumbnail: mediaReferenceSchema,
  watermarked: z.boolean(),
  createdAt: timestampSchema,
});
export type Film = z.infer<typeof filmSchema>;
