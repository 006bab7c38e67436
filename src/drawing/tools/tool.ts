import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../../geometry/point';
import type { FillOptions } from '../fill/fill-raster';
import type { FinishedStroke, StrokeStyle } from '../stroke/live-stroke';
import type { PointerSample } from '../stroke/stroke-path';
import type { SelectionFrame } from './selection-frame';

export type Tool =
  | { kind: 'brush'; style: StrokeStyle }
  | { kind: 'fill'; style: Omit<FillOptions, 'seed'> }
  | { kind: 'lasso' }
  | { kind: 'eyedropper' };

/** What the canvas, on the UI thread, reports to the JavaScript thread. */
export type CanvasEvent =
  | { type: 'stroke'; strokeId: number; stroke: FinishedStroke }
  | { type: 'fill'; options: FillOptions }
  | { type: 'select'; outline: Point[] }
  | { type: 'deselect' }
  | { type: 'transform'; frame: SelectionFrame }
  | { type: 'history'; direction: 'undo' | 'redo' }
  | { type: 'pickColor'; color: string; pixel: Point }
  | { type: 'zoom'; zoom: number }
  | { type: 'hiddenLayer' };

/** One use of a tool. A `begin` function creates it, and `endGesture` or `cancelGesture` is called once. */
export interface ToolGesture {
  /** `sample` is in canvas pixels. */
  updateGesture(sample: PointerSample): void;
  endGesture(): CanvasEvent | null;
  /** Leaves the drawing as it was before the gesture. */
  cancelGesture(): void;
  /** Draws onto the active layer, in canvas pixels. */
  drawOnLayer?(canvas: SkCanvas): void;
  /** Draws over everything, in screen points. */
  drawOverlay?(canvas: SkCanvas): void;
}
