import { memoizeByReference } from '../project/memoize-by-reference';
import { type Film, filmSchema } from '../project/schema/film';
import { SCHEMA_VERSION } from '../project/schema/project';
import { indexByMediaKey, type Manifest } from './manifest';
import type { StoredRecord } from './record-state';

const filmContentSchema = filmSchema.omit({ id: true });

export function buildFilmManifest(film: Film): Manifest {
  return {
    schemaVersion: SCHEMA_VERSION,
    title: film.title,
    updatedAt: film.createdAt,
    thumbnail: film.thumbnail,
    durationMs: film.durationMs,
    mediaKeys: indexByMediaKey([film.thumbnail, film.file]),
    content: filmContentSchema.parse(film),
  };
}

const parseContent = memoizeByReference(
  (manifest: Manifest) =>
    filmContentSchema.safeParse(manifest.content).data ?? null,
);

/** Returns null for a damaged film, and for one in a format that this version does not know. */
export function parseFilm({ id, manifest }: StoredRecord): Film | null {
  const content = manifest && parseContent(manifest);
  return content && { ...content, id };
}
