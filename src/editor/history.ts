import { MAX_UNDO_STEP_COUNT } from '../project/limits';

/** Undo and redo stacks of immutable snapshots. The newest entry of each is last. */
export interface History<Snapshot> {
  undoStack: readonly Snapshot[];
  redoStack: readonly Snapshot[];
}

export const EMPTY_HISTORY: History<never> = { undoStack: [], redoStack: [] };

export interface HistoryStep<Snapshot> {
  history: History<Snapshot>;
  snapshot: Snapshot;
}

/** Records the state that an edit replaces. */
export function recordSnapshot<Snapshot>(
  history: History<Snapshot>,
  snapshot: Snapshot,
): History<Snapshot> {
  return {
    undoStack: [...history.undoStack, snapshot].slice(-MAX_UNDO_STEP_COUNT),
    redoStack: [],
  };
}

/** Returns null if there is nothing to undo. */
export function undoStep<Snapshot>(
  { undoStack, redoStack }: History<Snapshot>,
  current: Snapshot,
): HistoryStep<Snapshot> | null {
  if (undoStack.length === 0) {
    return null;
  }
  return {
    snapshot: undoStack[undoStack.length - 1],
    history: {
      undoStack: undoStack.slice(0, -1),
      redoStack: [...redoStack, current],
    },
  };
}

/** Returns null if there is nothing to redo. */
export function redoStep<Snapshot>(
  { undoStack, redoStack }: History<Snapshot>,
  current: Snapshot,
): HistoryStep<Snapshot> | null {
  if (redoStack.length === 0) {
    return null;
  }
  return {
    snapshot: redoStack[redoStack.length - 1],
    history: {
      undoStack: [...undoStack, current],
      redoStack: redoStack.slice(0, -1),
    },
  };
}
