import { z } from 'zod';
import { mediaKeySchema, mediaReferenceSchema } from '../project/schema/media';
import { timestampSchema } from '../project/schema/primitives';
import { SCHEMA_VERSION, titleSchema } from '../project/schema/project';
import type { BlobReference } from './blob-store';

const fileExtensionSchema = z.string().regex(/^[a-z0-9]{1,8}$/);

/**
 * One revision of a project or film. The fields other than `content` are the envelope, which has
 * the same shape in every `schemaVersion`. Listing, garbage collection and sync read only that.
 */
export const manifestSchema = z.looseObject({
  schemaVersion: z.int().positive(),
  title: titleSchema,
  updatedAt: timestampSchema,
  thumbnail: mediaReferenceSchema.nullable(),
  durationMs: z.number().nonnegative(),
  /** Every blob that the revision refers to, directly or through a scene. */
  mediaKeys: z.record(
    mediaKeySchema,
    z.object({ type: fileExtensionSchema, byteLength: z.int().nonnegative() }),
  ),
  content: z.unknown(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function isTooNew(manifest: Manifest): boolean {
  return manifest.schemaVersion > SCHEMA_VERSION;
}

export function indexByMediaKey(
  references: readonly (BlobReference | null)[],
): Manifest['mediaKeys'] {
  const mediaKeys: Manifest['mediaKeys'] = {};
  for (const reference of references) {
    if (reference !== null) {
      mediaKeys[reference.mediaKey] = {
        type: reference.type,
        byteLength: reference.byteLength,
      };
    }
  }
  return mediaKeys;
}

export function listManifestBlobs(manifest: Manifest): BlobReference[] {
  return Object.entries(manifest.mediaKeys).map(([mediaKey, file]) => ({
    mediaKey,
    ...file,
  }));
}
