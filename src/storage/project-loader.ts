import { createScene } from '../project/create-project';
import { listSceneMedia } from '../project/media-references';
import { removeSceneMedia } from '../project/remove-scene-media';
import type { Project } from '../project/schema/project';
import {
  type Background,
  type Scene,
  sceneSchema,
} from '../project/schema/scene';
import type { BlobStore } from './blob-store';
import { isTooNew, type Manifest } from './manifest';
import { parseJson } from './parse-json';
import {
  type ProjectContent,
  projectContentSchema,
  type SceneFiles,
  type SceneReference,
} from './project-manifest';
import type { StoredRecord } from './record-state';
import { RecordNotFoundError, type RecordStore } from './record-store';

const BLANK_BACKGROUND: Background = { kind: 'color', color: '#FFFFFF' };

export class ProjectTooNewError extends Error {}
export class ProjectDamagedError extends Error {}

export type Recovery = 'none' | 'previousRevision' | 'partial';

export interface LoadedProject {
  project: Project;
  recovery: Recovery;
  revision: number;
  sceneFiles: SceneFiles;
}

interface ProjectRevision {
  revision: number;
  manifest: Manifest;
  content: ProjectContent;
}

/** Returns the newest readable manifest, or throws if this version of the app may not rewrite it. */
export function getEditableManifest({
  id,
  manifest,
  state,
}: StoredRecord): Manifest {
  if (state.deleted) {
    throw new RecordNotFoundError(`project ${id} is deleted`);
  }
  if (manifest === null) {
    throw new ProjectDamagedError(`project ${id} has no readable manifest`);
  }
  if (isTooNew(manifest)) {
    throw new ProjectTooNewError(
      `project ${id} has schemaVersion ${manifest.schemaVersion}`,
    );
  }
  return manifest;
}

/** Reads one project. Missing or invalid data causes a fallback; an I/O error rejects. */
export class ProjectLoader {
  private readonly sceneFiles: SceneFiles = new WeakMap();

  constructor(
    private readonly records: RecordStore,
    private readonly blobs: BlobStore,
    private readonly id: string,
  ) {}

  /** Returns the newest complete revision or, if there is none, whatever is readable. */
  async loadProject(): Promise<LoadedProject> {
    const { records, id, sceneFiles } = this;
    getEditableManifest(records.getRecord(id));
    const incompleteRevisions: ProjectRevision[] = [];
    for (const [index, revision] of records.listRevisions(id).entries()) {
      const candidate = await this.readRevision(revision);
      if (candidate === undefined) {
        continue;
      }
      const project = await this.assembleProject(candidate, scene =>
        this.readCompleteScene(scene),
      );
      if (project !== undefined) {
        return {
          project,
          revision,
          sceneFiles,
          recovery: index === 0 ? 'none' : 'previousRevision',
        };
      }
      incompleteRevisions.push(candidate);
    }
    const [newest] = incompleteRevisions;
    const project =
      newest &&
      (await this.assembleProject(newest, scene =>
        this.recoverScene(scene.id, incompleteRevisions),
      ));
    if (project === undefined) {
      throw new ProjectDamagedError(
        `project ${id} has no revision with valid content`,
      );
    }
    return {
      project,
      revision: newest.revision,
      sceneFiles,
      recovery: 'partial',
    };
  }

  private async readRevision(
    revision: number,
  ): Promise<ProjectRevision | undefined> {
    const manifest = await this.records.readManifest(this.id, revision);
    const content = projectContentSchema.safeParse(manifest?.content).data;
    return manifest && content && { revision, manifest, content };
  }

  /** Resolves to undefined if `loadScene` does. A missing thumbnail is dropped, since it is not the user's work. */
  private async assembleProject(
    { manifest, content }: ProjectRevision,
    loadScene: (reference: SceneReference) => Promise<Scene | undefined>,
  ): Promise<Project | undefined> {
    const items = await Promise.all(
      content.items.map(async item => {
        const loadedContent =
          item.content.kind === 'scene'
            ? await loadScene(item.content)
            : item.content;
        return loadedContent && { ...item, content: loadedContent };
      }),
    );
    if (!items.every(item => item !== undefined)) {
      return undefined;
    }
    const { title, updatedAt, thumbnail } = manifest;
    const hasThumbnail =
      thumbnail !== null && (await this.blobs.hasBlob(thumbnail));
    return {
      ...content,
      id: this.id,
      title,
      updatedAt,
      thumbnail: hasThumbnail ? thumbnail : null,
      items,
    };
  }

  private async readScene({
    file,
  }: SceneReference): Promise<Scene | undefined> {
    return (await this.blobs.hasBlob(file))
      ? parseJson(await this.blobs.readText(file), sceneSchema)
      : undefined;
  }

  private async listMissingKeys(scene: Scene): Promise<string[]> {
    const missingBlobs = await this.blobs.listMissingBlobs(
      listSceneMedia(scene),
    );
    return missingBlobs.map(blob => blob.mediaKey);
  }

  private async readCompleteScene(
    reference: SceneReference,
  ): Promise<Scene | undefined> {
    const scene = await this.readScene(reference);
    if (scene === undefined || (await this.listMissingKeys(scene)).length > 0) {
      return undefined;
    }
    this.sceneFiles.set(scene, reference.file);
    return scene;
  }

  /** Returns the scene's newest readable version without its missing media, or else a blank scene. */
  private async recoverScene(
    sceneId: string,
    revisions: readonly ProjectRevision[],
  ): Promise<Scene> {
    const references = revisions
      .flatMap(({ content }) => content.items.map(item => item.content))
      .filter(content => content.kind === 'scene')
      .filter(reference => reference.id === sceneId);
    for (const reference of references) {
      const scene = await this.readScene(reference);
      if (scene !== undefined) {
        return removeSceneMedia(scene, await this.listMissingKeys(scene));
      }
    }
    return {
      ...createScene(revisions[0].content.fps, BLANK_BACKGROUND),
      id: sceneId,
    };
  }
}
