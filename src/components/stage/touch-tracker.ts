import { getDirectionAngle, normalizeAngle } from '../../geometry/angle';
import {
  getDistance,
  interpolatePoint,
  type Point,
} from '../../geometry/point';

/** Movement in logical pixels that turns a tap into a drag. */
const DRAG_THRESHOLD = 4;
const LONG_PRESS_MS = 400;

export interface Touch extends Point {
  id: number;
}

/** The change since the second finger landed. */
export interface Pinch {
  center: Point;
  scale: number;
  /** Degrees clockwise. It accumulates past ±180. */
  rotation: number;
}

/** A gesture in progress. Exactly one of `end` and `cancel` follows its updates. */
export interface Interaction<Input> {
  update(input: Input): void;
  end?(): void;
  cancel?(): void;
}

export interface TouchHandlers {
  onTap?(point: Point): void;
  /** `point` is where the finger crossed the drag threshold. Null ignores the drag. */
  beginDrag?(startPoint: Point, point: Point): Interaction<Point> | null;
  /** Null lets the touch continue as a tap or an ordinary drag. */
  beginLongPress?(point: Point): Interaction<Point> | null;
  beginPinch?(center: Point): Interaction<Pinch> | null;
}

type TrackerState =
  | { name: 'idle' }
  | { name: 'pointing'; startPoint: Point }
  | { name: 'dragging'; interaction: Interaction<Point> | null }
  | {
      name: 'pinching';
      interaction: Interaction<Pinch> | null;
      startDistance: number;
      angle: number;
      rotation: number;
    };

/** Turns raw touches into taps, drags, long presses and pinches. A second finger cancels a drag. */
export class TouchTracker {
  private readonly touches = new Map<number, Point>();
  private state: TrackerState = { name: 'idle' };
  private longPressTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly getHandlers: () => TouchHandlers) {}

  addTouches(touches: readonly Touch[]): void {
    this.storeTouches(touches);
    const [first, second] = this.touches.values();
    if (this.touches.size === 1) {
      this.state = { name: 'pointing', startPoint: first };
      this.longPressTimer = setTimeout(
        () => this.beginLongPress(first),
        LONG_PRESS_MS,
      );
    } else if (this.touches.size === 2) {
      this.resetState()?.cancel?.();
      this.state = {
        name: 'pinching',
        interaction:
          this.getHandlers().beginPinch?.(
            interpolatePoint(first, second, 0.5),
          ) ?? null,
        startDistance: Math.max(1, getDistance(first, second)),
        angle: getDirectionAngle(first, second),
        rotation: 0,
      };
    }
  }

  moveTouches(touches: readonly Touch[]): void {
    this.storeTouches(touches.filter(touch => this.touches.has(touch.id)));
    const [first, second] = this.touches.values();
    if (
      this.state.name === 'pointing' &&
      getDistance(this.state.startPoint, first) >= DRAG_THRESHOLD
    ) {
      clearTimeout(this.longPressTimer);
      const interaction =
        this.getHandlers().beginDrag?.(this.state.startPoint, first) ?? null;
      this.state = { name: 'dragging', interaction };
    }
    if (this.state.name === 'dragging') {
      this.state.interaction?.update(first);
    } else if (this.state.name === 'pinching') {
      const angle = getDirectionAngle(first, second);
      this.state.rotation += normalizeAngle(angle - this.state.angle);
      this.state.angle = angle;
      this.state.interaction?.update({
        center: interpolatePoint(first, second, 0.5),
        scale: getDistance(first, second) / this.state.startDistance,
        rotation: this.state.rotation,
      });
    }
  }

  removeTouches(touches: readonly Touch[]): void {
    touches.forEach(touch => this.touches.delete(touch.id));
    const { state } = this;
    this.resetState()?.end?.();
    if (state.name === 'pointing') {
      this.getHandlers().onTap?.(state.startPoint);
    }
  }

  cancelTouches(): void {
    this.touches.clear();
    this.resetState()?.cancel?.();
  }

  private storeTouches(touches: readonly Touch[]): void {
    touches.forEach(({ id, x, y }) => this.touches.set(id, { x, y }));
  }

  private beginLongPress(point: Point): void {
    const interaction = this.getHandlers().beginLongPress?.(point);
    if (interaction) {
      this.state = { name: 'dragging', interaction };
    }
  }

  /** Returns the interaction that was in progress. */
  private resetState(): Interaction<never> | null {
    const { state } = this;
    clearTimeout(this.longPressTimer);
    this.state = { name: 'idle' };
    return 'interaction' in state ? state.interaction : null;
  }
}
