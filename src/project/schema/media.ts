import { z } from 'zod';

/** The SHA-256 digest of a blob, in lowercase hexadecimal. */
export const mediaKeySchema = z.string().regex(/^[0-9a-f]{64}$/);

/** Also the blob's file extension. */
const mediaTypeSchema = z.enum([
  'json',
  'png',
  'jpg',
  'wav',
  'm4a',
  'mp4',
  'gif',
  'zip',
]);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const mediaReferenceSchema = z.object({
  mediaKey: mediaKeySchema,
  type: mediaTypeSchema,
  byteLength: z.int().nonnegative(),
});
export type MediaReference = z.infer<typeof mediaReferenceSchema>;
