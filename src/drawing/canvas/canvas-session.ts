'worklet';

// The state of a drawing canvas. It lives on the UI thread, which alone reads and modifies it.
import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import type { LayerStyle } from '../raster/paint-raster';
import type { SelectionFrame } from '../tools/selection-frame';
import type { CanvasEvent, Tool } from '../tools/tool';
import type { InputMode, TrackedPointer } from './pointer-input';
import { getZoom, type Viewport } from './viewport';

/** The drawing as pictures in canvas pixels. The session that receives it owns them. */
export interface CanvasContent {
  pictures: Record<
    | 'background'
    | 'lowerLayers'
    | 'activeLayer'
    | 'selection'
    | 'upperLayers'
    | 'guides',
    SkPicture
  >;
  activeStyle: LayerStyle;
  isActiveVisible: boolean;
  /** Whether the layers are composited before they meet the background. */
  isIsolated: boolean;
  selectionFrame: SelectionFrame | null;
  lastStrokeId: number;
}

export interface CanvasSettings {
  tool: Tool;
  /** Whether fingers only navigate. */
  isStylusOnly: boolean;
}

export interface CanvasSession {
  settings: CanvasSettings;
  viewport: Viewport;
  content: CanvasContent | null;
  /** Finished strokes that `content` does not include yet. */
  pendingStrokes: { strokeId: number; picture: SkPicture }[];
  lastStrokeId: number;
  paperGrain: SkImage | null;
  pointers: TrackedPointer[];
  input: InputMode;
  /** Events that have not been sent to the JavaScript thread yet. */
  events: CanvasEvent[];
}

export function createCanvasSession(
  settings: CanvasSettings,
  viewport: Viewport,
): CanvasSession {
  return {
    settings,
    viewport,
    content: null,
    pendingStrokes: [],
    lastStrokeId: 0,
    paperGrain: null,
    pointers: [],
    input: { kind: 'idle' },
    events: [],
  };
}

function disposeContent(session: CanvasSession, lastStrokeId: number): void {
  Object.values(session.content?.pictures ?? {}).forEach(picture =>
    picture.dispose(),
  );
  session.content = null;
  while (
    session.pendingStrokes.length > 0 &&
    session.pendingStrokes[0].strokeId <= lastStrokeId
  ) {
    session.pendingStrokes.shift()?.picture.dispose();
  }
}

export function setContent(
  session: CanvasSession,
  content: CanvasContent,
): void {
  disposeContent(session, content.lastStrokeId);
  session.content = content;
  session.lastStrokeId = Math.max(session.lastStrokeId, content.lastStrokeId);
}

export function setSettings(
  session: CanvasSession,
  settings: CanvasSettings,
): void {
  session.settings = settings;
}

export function setViewport(session: CanvasSession, viewport: Viewport): void {
  session.viewport = viewport;
  session.events.push({ type: 'zoom', zoom: getZoom(viewport) });
}

/** Frees every Skia object. The session is usable again after `setContent`. */
export function releaseSession(session: CanvasSession): void {
  if (session.input.kind === 'tool') {
    session.input.gesture.cancelGesture();
  }
  session.input = { kind: 'idle' };
  disposeContent(session, Infinity);
  session.paperGrain?.dispose();
  session.paperGrain = null;
}
