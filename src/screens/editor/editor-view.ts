import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_ZOOM, type Zoom } from '../../components/stage/zoom-interactions';
import type { Scene } from '../../project/schema/scene';
import type { FrameRange } from '../../project/schema/track';
import type { PoseHandle } from '../../rig/pose-handles';
import type { TrackClipboard } from './inspectors/track-clipboard';

export type StageMode = 'pose' | 'move' | 'camera';

/** What the inspector shows. `node` is the selected node, or the camera in Camera mode. */
export type Selection =
  | { kind: 'keyframes'; rowId: string; range: FrameRange }
  | { kind: 'span'; spanId: string }
  | { kind: 'node' }
  | { kind: 'joint' };

export interface ViewState {
  mode: StageMode;
  selection: Selection | null;
  /** The joint that was last touched, with the character that it belongs to. */
  activeJoint: { characterId: string; handle: PoseHandle } | null;
  /** Replaces the timeline while the stage stays live. */
  panel: 'motions' | 'puppetry' | null;
  sheet: 'add' | 'props' | 'background' | 'sounds' | 'scenes' | null;
  clipboard: TrackClipboard | null;
  isLooping: boolean;
  hasOnionSkin: boolean;
  isFullScreen: boolean;
}

/** Overrides of the document and the playhead, for a gesture or preview that is not yet an edit. */
export interface Draft {
  scene: Scene | null;
  frame: number | null;
}

export interface TimelineViewport {
  pixelsPerSecond: number;
  scrollX: number;
  scrollY: number;
  /** The range under a selecting drag. */
  marquee: { rowId: string; range: FrameRange } | null;
}

/** The editor screen's state. Only canvases read `draft`, `stageZoom` and `timelineViewport`, which change per frame. */
export interface EditorView {
  store: StoreApi<ViewState>;
  draft: StoreApi<Draft>;
  /** The magnification of the stage, apart from the scene's camera. */
  stageZoom: StoreApi<Zoom>;
  timelineViewport: StoreApi<TimelineViewport>;
}

export const NO_DRAFT: Draft = { scene: null, frame: null };

export function createEditorView(pixelsPerSecond: number): EditorView {
  return {
    store: createStore<ViewState>(() => ({
      mode: 'pose',
      selection: null,
      activeJoint: null,
      panel: null,
      sheet: null,
      clipboard: null,
      isLooping: true,
      hasOnionSkin: false,
      isFullScreen: false,
    })),
    draft: createStore(() => NO_DRAFT),
    stageZoom: createStore(() => NO_ZOOM),
    timelineViewport: createStore<TimelineViewport>(() => ({
      pixelsPerSecond,
      scrollX: 0,
      scrollY: 0,
      marquee: null,
    })),
  };
}
