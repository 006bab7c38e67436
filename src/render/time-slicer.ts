const SLICE_MS = 50;

/** Splits long work on the JavaScript thread, so that the screen can show progress. */
export class TimeSlicer {
  private sliceStartMs = Date.now();

  isSliceOver(): boolean {
    return Date.now() - this.sliceStartMs >= SLICE_MS;
  }

  async yieldThread(): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    this.sliceStartMs = Date.now();
  }

  async visitRows(
    rowCount: number,
    visitRow: (y: number) => void,
  ): Promise<void> {
    for (let y = 0; y < rowCount; y++) {
      visitRow(y);
      if (this.isSliceOver()) {
        await this.yieldThread();
      }
    }
  }
}
