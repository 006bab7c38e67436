/** Turns a player's periodic reports into a continuous position that never decreases. */
export class PlaybackPosition {
  private reportedPositionMs: number;
  private reportTimeMs: number;
  private lastPositionMs: number;

  constructor(
    private readonly startMs: number,
    nowMs: number,
  ) {
    this.reportedPositionMs = startMs;
    this.lastPositionMs = startMs;
    this.reportTimeMs = nowMs;
  }

  addReport(positionMs: number, nowMs: number): void {
    // An earlier position was sampled before the initial seek completed.
    if (positionMs >= this.startMs) {
      this.reportedPositionMs = positionMs;
      this.reportTimeMs = nowMs;
    }
  }

  getPositionMs(nowMs: number): number {
    this.lastPositionMs = Math.max(
      this.lastPositionMs,
      this.reportedPositionMs + nowMs - this.reportTimeMs,
    );
    return this.lastPositionMs;
  }
}
