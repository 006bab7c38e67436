import { Mutex } from 'async-mutex';
import type { Recovery } from '../storage/project-loader';
import type { ProjectRepository } from '../storage/project-repository';
import { Editor } from './editor';

/** Holds the editor of the one open project. */
export class Workspace {
  private editor: Editor | null = null;
  private readonly lock = new Mutex();

  constructor(private readonly projects: ProjectRepository) {}

  getEditor(): Editor {
    if (this.editor === null) {
      throw new Error('getEditor requires an open project');
    }
    return this.editor;
  }

  /** Closes any other project first. Reopening the open project keeps its unsaved edits. */
  openProject(projectId: string): Promise<Recovery> {
    return this.lock.runExclusive(async () => {
      if (this.editor?.store.getState().project.id === projectId) {
        return 'none';
      }
      await this.closeEditor();
      const { project, recovery } = await this.projects.openProject(projectId);
      this.editor = new Editor(project, editedProject =>
        this.projects.saveProject(editedProject),
      );
      return recovery;
    });
  }

  /** Resolves to whether every edit is on disk. */
  async flushChanges(): Promise<boolean> {
    return this.editor === null || this.editor.flushChanges();
  }

  /** Saves, and closes only if that succeeded. Resolves to whether it did. */
  async closeSavedProject(): Promise<boolean> {
    const isSaved = await this.flushChanges();
    if (isSaved) {
      await this.closeProject();
    }
    return isSaved;
  }

  /** Saves and closes, dropping the edits that cannot be saved. */
  closeProject(): Promise<void> {
    return this.lock.runExclusive(() => this.closeEditor());
  }

  private async closeEditor(): Promise<void> {
    if (this.editor !== null) {
      const projectId = this.editor.store.getState().project.id;
      this.editor.playhead.pausePlayback();
      await this.editor.flushChanges();
      this.editor = null;
      await this.projects.closeProject(projectId);
    }
  }
}
