import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../project/create-id';
import { SceneSerializer } from '../project/scene-serializer';
import { type Project, titleSchema } from '../project/schema/project';
import { getNextTimestamp } from '../project/timestamp';
import { listManifestBlobs, type Manifest } from './manifest';
import {
  getEditableManifest,
  type LoadedProject,
  ProjectLoader,
  type Recovery,
} from './project-loader';
import { buildProjectManifest } from './project-manifest';
import { listProjects, type ProjectLists } from './project-summary';
import {
  getRestoreDeadline,
  type StoredRecord,
  UNSYNCED_STATE,
} from './record-state';
import type { RecordStore } from './record-store';
import type { RepositoryContext } from './repository-context';

const KEPT_OPENING_COUNT = 3;

export interface OpenedProject {
  project: Project;
  recovery: Recovery;
}

function renameManifest(record: StoredRecord, title: string): Manifest {
  const manifest = getEditableManifest(record);
  return {
    ...manifest,
    title: titleSchema.parse(title),
    updatedAt: getNextTimestamp(manifest.updatedAt),
  };
}

/** Each method takes the storage lock, so calls take effect in the order in which they are made. */
export class ProjectRepository {
  readonly store: StoreApi<ProjectLists>;
  private readonly sessions = new Map<
    string,
    Pick<LoadedProject, 'revision' | 'sceneFiles'> & {
      serializer: SceneSerializer;
    }
  >();

  constructor(
    readonly records: RecordStore,
    private readonly context: RepositoryContext,
  ) {
    this.store = createStore(() => listProjects(records.listRecords()));
    records.changes.subscribe(() =>
      this.store.setState(listProjects(records.listRecords())),
    );
  }

  /** Stores a new project without opening it. */
  createProject(project: Project): Promise<void> {
    return this.context.lock.runExclusive(async () => {
      const manifest = await buildProjectManifest(
        project,
        this.context.blobs,
        new WeakMap(),
      );
      await this.records.createRecord(project.id, manifest, {
        ownerId: this.context.getOwnerId(),
      });
    });
  }

  /**
   * Until `closeProject`, sync does not replace the project and garbage collection does not run.
   * Throws `RecordNotFoundError`, `ProjectTooNewError` or `ProjectDamagedError`.
   */
  openProject(id: string): Promise<OpenedProject> {
    return this.context.lock.runExclusive(async () => {
      const { project, recovery, revision, sceneFiles } =
        await this.loadProject(id);
      if (recovery === 'partial') {
        await this.records.updateState(id, {
          isPartial: true,
          remoteVersion: 0,
          baseUpdatedAt: null,
        });
      }
      await this.detachIfOutdated(id, revision);
      this.sessions.set(id, {
        revision,
        sceneFiles,
        serializer: new SceneSerializer(),
      });
      this.records.setTransientFields(id, { isOpen: true });
      return { project, recovery };
    });
  }

  /** Writes the scenes whose object identity has changed, then the next manifest. */
  saveProject(project: Project): Promise<void> {
    return this.context.lock.runExclusive(async () => {
      const session = this.sessions.get(project.id);
      if (session === undefined) {
        throw new Error(`project ${project.id} is not open`);
      }
      const manifest = await buildProjectManifest(
        project,
        this.context.blobs,
        session.sceneFiles,
        session.serializer,
      );
      await this.pinOpenedRevision(project.id, session.revision);
      await this.records.appendManifest(project.id, manifest);
    });
  }

  closeProject(id: string): Promise<void> {
    return this.context.lock.runExclusive(() => {
      if (this.sessions.delete(id)) {
        this.records.setTransientFields(id, { isOpen: false });
      }
    });
  }

  readProject(id: string): Promise<Project> {
    return this.context.lock.runExclusive(
      async () => (await this.loadProject(id)).project,
    );
  }

  /** For a closed project; an open one is renamed by an edit. */
  renameProject(id: string, title: string): Promise<void> {
    return this.context.lock.runExclusive(async () => {
      const record = this.records.getRecord(id);
      const manifest = renameManifest(record, title);
      await this.detachIfOutdated(id, record.revision);
      await this.records.appendManifest(id, manifest);
    });
  }

  /** Resolves to the id of the copy, which has the same owner. */
  duplicateProject(id: string, title: string): Promise<string> {
    return this.context.lock.runExclusive(async () => {
      const record = this.records.getRecord(id);
      const copyId = createId();
      await this.records.createRecord(copyId, renameManifest(record, title), {
        ownerId: record.state.ownerId,
      });
      return copyId;
    });
  }

  deleteProject(id: string): Promise<void> {
    return this.context.lock.runExclusive(async () => {
      if (!this.records.getRecord(id).state.deleted) {
        await this.records.markDeleted(id, getRestoreDeadline());
      }
    });
  }

  /** Resolves to the project's new id. The old one may be a tombstone on the server. */
  restoreProject(id: string): Promise<string> {
    return this.context.lock.runExclusive(async () => {
      const { manifest, state } = this.records.getRecord(id);
      if (manifest === null || state.restorableUntil === null) {
        throw new Error(`project ${id} is not restorable`);
      }
      const restoredId = createId();
      const completeManifest = await this.findCompleteManifest(id);
      await this.records.createRecord(
        restoredId,
        completeManifest ?? manifest,
        {
          ownerId: state.ownerId,
        },
      );
      await this.records.markDeleted(id, null);
      return restoredId;
    });
  }

  /** Ends the restorable period of a deleted project. Garbage collection then frees its space. */
  purgeProject(id: string): Promise<void> {
    return this.context.lock.runExclusive(async () => {
      // An edit from another device may have revived the project since it was listed.
      if (this.records.findRecord(id)?.state.restorableUntil) {
        await this.records.markDeleted(id, null);
      }
    });
  }

  acknowledgeConflict(id: string): Promise<void> {
    return this.context.lock.runExclusive(() =>
      this.records.updateState(id, { hasConflict: false }),
    );
  }

  private loadProject(id: string): Promise<LoadedProject> {
    return new ProjectLoader(
      this.records,
      this.context.blobs,
      id,
    ).loadProject();
  }

  /** Returns the newest revision that has all its blobs. A thumbnail is not the user's work. */
  private async findCompleteManifest(
    id: string,
  ): Promise<Manifest | undefined> {
    for (const manifest of await this.records.readManifests(id)) {
      const missingBlobs = await this.context.blobs.listMissingBlobs(
        listManifestBlobs(manifest),
      );
      if (
        missingBlobs.every(
          blob => blob.mediaKey === manifest.thumbnail?.mediaKey,
        )
      ) {
        return manifest;
      }
    }
    return undefined;
  }

  /** Edits to a revision older than the uploaded one must conflict with the server's copy, not replace it. */
  private async detachIfOutdated(id: string, revision: number): Promise<void> {
    const { state, revision: newestRevision } = this.records.getRecord(id);
    if (revision < (state.upload?.revision ?? state.syncedRevision)) {
      await this.records.updateState(id, {
        ...UNSYNCED_STATE,
        // The next save may reuse the number of a revision whose file is missing.
        syncedRevision: Math.min(state.syncedRevision, newestRevision),
      });
    }
  }

  /** Runs at a session's first save, so that a project opens on a full disk. */
  private async pinOpenedRevision(id: string, revision: number): Promise<void> {
    const { openedRevisions } = this.records.getRecord(id).state;
    if (!openedRevisions.includes(revision)) {
      await this.records.updateState(id, {
        openedRevisions: [revision, ...openedRevisions].slice(
          0,
          KEPT_OPENING_COUNT,
        ),
        hasConflict: false,
      });
    }
  }
}
