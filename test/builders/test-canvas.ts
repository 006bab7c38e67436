import { Skia } from '@shopify/react-native-skia';
import { applyCanvasEvent } from '../../src/drawing/canvas/apply-canvas-event';
import {
  type CanvasSession,
  createCanvasSession,
  setContent,
} from '../../src/drawing/canvas/canvas-session';
import { ContentRecorder } from '../../src/drawing/canvas/content-recorder';
import { drawSession } from '../../src/drawing/canvas/draw-session';
import {
  handlePointerDown,
  handlePointerMove,
  handlePointerUp,
  handleStylusPressure,
} from '../../src/drawing/canvas/pointer-input';
import { fitViewport } from '../../src/drawing/canvas/viewport';
import {
  type DrawingDocument,
  getRaster,
} from '../../src/drawing/document/drawing-document';
import { DrawingEditor } from '../../src/drawing/document/drawing-editor';
import { DrawingHistory } from '../../src/drawing/document/drawing-history';
import { LAYER_BUDGET_BYTES } from '../../src/drawing/document/layer-memory';
import type { Raster } from '../../src/drawing/raster/raster';
import type { StrokeStyle } from '../../src/drawing/stroke/live-stroke';
import type { CanvasEvent, Tool } from '../../src/drawing/tools/tool';
import type { Point } from '../../src/geometry/point';
import { convertToRect } from '../../src/geometry/rect';
import {
  buildDrawing,
  buildRasterStore,
  INK_STYLE,
  renderRaster,
} from './drawings';

/** A drawing canvas without React: touches go in, and real pixels come out. One screen point is one canvas pixel. */
export class TestCanvas {
  readonly editor: DrawingEditor;
  readonly session: CanvasSession;
  /** The time between pointer events. */
  intervalMs = 16;
  private timeMs = 0;

  constructor(
    drawing: DrawingDocument = buildDrawing([null]),
    backgroundColor = 'transparent',
    {
      rasterStore = buildRasterStore(),
      layerBudgetBytes = LAYER_BUDGET_BYTES,
    } = {},
  ) {
    this.editor = new DrawingEditor(
      drawing,
      rasterStore,
      new DrawingHistory(rasterStore),
      layerBudgetBytes,
    );
    this.session = createCanvasSession(
      { tool: { kind: 'brush', style: INK_STYLE }, isStylusOnly: false },
      fitViewport(drawing.canvasSize, drawing.canvasSize),
    );
    const recorder = new ContentRecorder();
    const sendContent = () =>
      setContent(
        this.session,
        recorder.recordContent(this.editor.getDrawing(), {
          drawBackground: canvas =>
            canvas.drawColor(Skia.Color(backgroundColor)),
          blendsWithBackground: false,
        }),
      );
    sendContent();
    this.editor.store.subscribe(sendContent);
  }

  setTool(tool: Tool) {
    this.session.settings = { ...this.session.settings, tool };
  }

  setBrush(style: Partial<StrokeStyle>) {
    this.setTool({ kind: 'brush', style: { ...INK_STYLE, ...style } });
  }

  pressPointer(id: number, point: Point, pressure?: number) {
    this.sendPointer(handlePointerDown, id, point, pressure);
  }

  movePointer(id: number, point: Point, pressure?: number) {
    this.sendPointer(handlePointerMove, id, point, pressure);
  }

  /** Lifts the pointers, applies the events that the session reports, and returns them. */
  async liftPointers(...ids: number[]): Promise<CanvasEvent[]> {
    ids.forEach(id => this.sendPointer(handlePointerUp, id, { x: 0, y: 0 }));
    const events = this.session.events.splice(0);
    await Promise.all(
      events.map(event => applyCanvasEvent(this.editor, event)),
    );
    return events;
  }

  /** One point is a tap. With `pressure`, the pointer is a stylus. */
  dragPointer([start, ...points]: Point[], pressure?: number) {
    this.pressPointer(0, start, pressure);
    points.forEach(point => this.movePointer(0, point, pressure));
    return this.liftPointers(0);
  }

  getRaster() {
    return getRaster(this.editor.getDrawing());
  }

  getUndoCount() {
    return this.editor.store.getState().undoCount;
  }

  renderFrame(): Raster {
    return renderRaster(
      canvas => drawSession(canvas, this.session),
      convertToRect(this.session.viewport.viewSize),
    );
  }

  private sendPointer(
    handlePointer: typeof handlePointerDown,
    id: number,
    { x, y }: Point,
    pressure?: number,
  ) {
    this.timeMs += this.intervalMs;
    handlePointer(this.session, { id, x, y, timeMs: this.timeMs });
    if (pressure !== undefined) {
      handleStylusPressure(this.session, pressure, this.timeMs);
    }
  }
}
