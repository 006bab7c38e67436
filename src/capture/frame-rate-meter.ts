const WINDOW_MS = 2000;
/** A longer interval is a pause of the camera, not slow inference. */
const MAX_INTERVAL_MS = 1000;

export class FrameRateMeter {
  private startMs = 0;
  private previousMs = -Infinity;
  private intervalCount = 0;

  /** Returns frames per second for the frame that completes a window of 2 s, and otherwise null. */
  measureFrame(timestampMs: number): number | null {
    const intervalMs = timestampMs - this.previousMs;
    this.previousMs = timestampMs;
    if (intervalMs < 0 || intervalMs > MAX_INTERVAL_MS) {
      this.startWindow(timestampMs);
      return null;
    }
    this.intervalCount++;
    const elapsedMs = timestampMs - this.startMs;
    if (elapsedMs < WINDOW_MS) {
      return null;
    }
    const fps = (1000 * this.intervalCount) / elapsedMs;
    this.startWindow(timestampMs);
    return fps;
  }

  private startWindow(timestampMs: number): void {
    this.startMs = timestampMs;
    this.intervalCount = 0;
  }
}
