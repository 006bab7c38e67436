import { z } from 'zod';
import { getCartoonFrameCount } from '../project/cartoon-duration';
import { listSceneMedia } from '../project/media-references';
import { SceneSerializer } from '../project/scene-serializer';
import {
  type MediaReference,
  mediaReferenceSchema,
} from '../project/schema/media';
import { idSchema } from '../project/schema/primitives';
import {
  type Project,
  projectSchema,
  SCHEMA_VERSION,
  titleCardSchema,
  titleSchema,
  transitionSchema,
} from '../project/schema/project';
import type { Scene } from '../project/schema/scene';
import type { BlobStore } from './blob-store';
import { indexByMediaKey, type Manifest } from './manifest';

const sceneReferenceSchema = z.object({
  kind: z.literal('scene'),
  id: idSchema,
  file: mediaReferenceSchema,
});
export type SceneReference = z.infer<typeof sceneReferenceSchema>;

/** A project without its id and its envelope fields, and with each scene in a blob of its own. */
export const projectContentSchema = projectSchema
  .omit({ id: true, title: true, updatedAt: true, thumbnail: true })
  .extend({
    items: z
      .array(
        z.object({
          content: z.discriminatedUnion('kind', [
            sceneReferenceSchema,
            titleCardSchema,
          ]),
          transition: transitionSchema,
        }),
      )
      .refine(items => items.some(item => item.content.kind === 'scene')),
  });
export type ProjectContent = z.infer<typeof projectContentSchema>;

/** The blob that holds each scene object that has been read or written. */
export type SceneFiles = WeakMap<Scene, MediaReference>;

/** Stores the scenes that `sceneFiles` lacks, and returns the manifest that refers to them. */
export async function buildProjectManifest(
  project: Project,
  blobs: BlobStore,
  sceneFiles: SceneFiles,
  serializer = new SceneSerializer(),
): Promise<Manifest> {
  const { title, updatedAt, thumbnail, aspect, fps, createdAt, soundtrack } =
    project;
  const references = [thumbnail];
  const items: ProjectContent['items'] = [];
  for (const { content, transition } of project.items) {
    if (content.kind === 'scene') {
      const file =
        sceneFiles.get(content) ??
        (await blobs.putText(serializer.serializeScene(content), 'json'));
      sceneFiles.set(content, file);
      references.push(file, ...listSceneMedia(content));
      items.push({
        content: { kind: 'scene', id: content.id, file },
        transition,
      });
    } else {
      items.push({ content, transition });
    }
  }
  return {
    schemaVersion: SCHEMA_VERSION,
    title: titleSchema.parse(title),
    updatedAt,
    thumbnail,
    durationMs: Math.round((getCartoonFrameCount(project) * 1000) / fps),
    mediaKeys: indexByMediaKey(references),
    content: {
      aspect,
      fps,
      createdAt,
      soundtrack,
      items,
    } satisfies ProjectContent,
  };
}
