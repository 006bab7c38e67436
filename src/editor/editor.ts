import { createStore, type StoreApi } from 'zustand/vanilla';
import { assertLimits } from '../project/assert-limits';
import {
  getScene,
  listScenes,
  updateScene,
} from '../project/cartoon-operations';
import { listCharacters } from '../project/node-operations';
import type { MediaReference } from '../project/schema/media';
import type { Project } from '../project/schema/project';
import type { Scene } from '../project/schema/scene';
import { getNextTimestamp } from '../project/timestamp';
import { Autosaver, type SaveStatus } from './autosaver';
import {
  EMPTY_HISTORY,
  type History,
  type HistoryStep,
  recordSnapshot,
  redoStep,
  undoStep,
} from './history';
import { Playhead } from './playhead';

interface Snapshot {
  project: Project;
  /** The active scene of `project`. */
  scene: Scene;
  selectedNodeId: string | null;
}

export interface EditorState extends Snapshot {
  history: History<Snapshot>;
  saveStatus: SaveStatus;
}

export interface EditOptions {
  /** Consecutive edits with the same `mergeId` are one undo step. */
  mergeId?: string;
}

function getDefaultNodeId(scene: Scene): string | null {
  return listCharacters(scene)[0]?.id ?? null;
}

/** One open project: its document, selection, undo history, playhead and autosave. */
export class Editor {
  readonly store: StoreApi<EditorState>;
  readonly playhead = new Playhead();
  /** For canvases, which need not redraw for the save status or the thumbnail. */
  readonly sceneChanges = {
    subscribe: (listener: () => void): (() => void) =>
      this.store.subscribe(({ scene, selectedNodeId }, previous) => {
        if (
          scene !== previous.scene ||
          selectedNodeId !== previous.selectedNodeId
        ) {
          listener();
        }
      }),
  };
  private readonly autosaver: Autosaver<Project>;
  private lastMergeId: string | undefined;

  constructor(
    project: Project,
    saveProject: (project: Project) => Promise<unknown>,
  ) {
    const [scene] = listScenes(project);
    this.store = createStore<EditorState>(() => ({
      project,
      scene,
      selectedNodeId: getDefaultNodeId(scene),
      history: EMPTY_HISTORY,
      saveStatus: 'saved',
    }));
    this.autosaver = new Autosaver(saveProject, saveStatus =>
      this.store.setState({ saveStatus }),
    );
  }

  /** Applies `edit` as one undo step. Throws `LimitExceededError`, and changes nothing, past a limit. */
  editProject(
    edit: (project: Project) => Project,
    { mergeId }: EditOptions = {},
  ): void {
    const { project, history } = this.store.getState();
    const editedProject = edit(project);
    if (editedProject === project) {
      return;
    }
    assertLimits(editedProject);
    const isMerged = mergeId !== undefined && mergeId === this.lastMergeId;
    this.applyStep({
      snapshot: { ...this.getSnapshot(), project: editedProject },
      history: isMerged ? history : recordSnapshot(history, this.getSnapshot()),
    });
    this.lastMergeId = mergeId;
  }

  /** Edits the active scene, as `editProject` does. */
  editScene(edit: (scene: Scene) => Scene, options?: EditOptions): void {
    const sceneId = this.store.getState().scene.id;
    this.editProject(project => updateScene(project, sceneId, edit), options);
  }

  undoEdit(): void {
    this.applyStep(undoStep(this.store.getState().history, this.getSnapshot()));
  }

  redoEdit(): void {
    this.applyStep(redoStep(this.store.getState().history, this.getSnapshot()));
  }

  selectScene(sceneId: string): void {
    const scene = getScene(this.store.getState().project, sceneId);
    this.playhead.seekFrame(0);
    this.store.setState({ scene, selectedNodeId: getDefaultNodeId(scene) });
  }

  selectNode(selectedNodeId: string | null): void {
    this.store.setState({ selectedNodeId });
  }

  /** The thumbnail is not an edit: it adds no undo step and leaves `updatedAt` unchanged. */
  setThumbnail(thumbnail: MediaReference): void {
    const project = { ...this.store.getState().project, thumbnail };
    this.store.setState({ project });
    this.autosaver.scheduleSave(project);
  }

  /** Resolves to whether every edit is on disk. */
  flushChanges(): Promise<boolean> {
    return this.autosaver.flushChanges();
  }

  private getSnapshot(): Snapshot {
    const { project, scene, selectedNodeId } = this.store.getState();
    return { project, scene, selectedNodeId };
  }

  /** Makes the step's project current, and repairs a selection or playhead that it invalidates. */
  private applyStep(step: HistoryStep<Snapshot> | null): void {
    if (step === null) {
      return;
    }
    const { snapshot, history } = step;
    const { thumbnail, updatedAt } = this.store.getState().project;
    const project = {
      ...snapshot.project,
      thumbnail,
      updatedAt: getNextTimestamp(updatedAt),
    };
    const scenes = listScenes(project);
    const scene =
      scenes.find(({ id }) => id === snapshot.scene.id) ?? scenes[0];
    const selectedNode = scene.nodes.find(
      ({ id }) => id === snapshot.selectedNodeId,
    );

    this.lastMergeId = undefined;
    this.playhead.seekFrame(
      Math.min(this.playhead.getFrame(), scene.durationFrames - 1),
    );
    this.store.setState({
      project,
      scene,
      selectedNodeId: selectedNode?.id ?? null,
      history,
    });
    this.autosaver.scheduleSave(project);
  }
}
