import { Mutex } from 'async-mutex';
import type { Project } from '../project/schema/project';
import { StorageFullError } from '../services/file-system';

const SAVE_DELAY_MS = 500;

export type SaveStatus = 'saved' | 'pending' | 'storageFull' | 'failed';

/** Saves the newest project shortly after an edit, one save at a time. */
export class Autosaver {
  private readonly saveLock = new Mutex();
  private unsavedProject: Project | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly saveProject: (project: Project) => Promise<unknown>,
    private readonly onStatusChange: (status: SaveStatus) => void,
  ) {}

  /** Later edits do not postpone the save. */
  scheduleSave(project: Project): void {
    this.unsavedProject = project;
    this.onStatusChange('pending');
    this.timer ??= setTimeout(() => this.flushChanges(), SAVE_DELAY_MS);
  }

  /** Resolves to whether every edit is on disk. After a failure the edits stay in memory for a retry. */
  flushChanges(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.saveLock.runExclusive(async () => {
      try {
        await this.saveUntilCurrent();
        this.onStatusChange('saved');
        return true;
      } catch (error) {
        this.onStatusChange(
          error instanceof StorageFullError ? 'storageFull' : 'failed',
        );
        return false;
      }
    });
  }

  private async saveUntilCurrent(): Promise<void> {
    while (this.unsavedProject !== null) {
      const project = this.unsavedProject;
      this.onStatusChange('pending');
      await this.saveProject(project);
      if (this.unsavedProject === project) {
        this.unsavedProject = null;
      }
    }
  }
}
