import type { LandmarkFrame } from '../../src/capture/landmarks';
import type { AssetModule } from '../../src/services/bundled-assets';
import type { PoseDetector } from '../../src/services/pose-detector';

export interface FakePoseDetector extends PoseDetector {
  /** A sequence at 30 fps, which is replayed in a loop. */
  frames: LandmarkFrame[];
  /** A longer interval skips frames, as slow inference does. */
  intervalMs: number;
  shouldFailLoading: boolean;
  loadedModels: AssetModule[];
  activeDetectionCount: number;
}

/** Ignores the camera. It uses no imported value, so browser tests can evaluate its source in the page. */
export function createFakePoseDetector(
  frames: LandmarkFrame[] = [],
): FakePoseDetector {
  return {
    frames,
    intervalMs: 33,
    shouldFailLoading: false,
    loadedModels: [],
    activeDetectionCount: 0,
    async startDetection(model, { onLandmarks }) {
      if (this.shouldFailLoading) {
        throw new Error(`cannot load model ${model}`);
      }
      this.loadedModels.push(model);
      this.activeDetectionCount++;
      const timer = setInterval(() => {
        const timestampMs = performance.now();
        const frame =
          this.frames[
            Math.floor((timestampMs * 30) / 1000) % this.frames.length
          ];
        if (frame !== undefined) {
          onLandmarks({ ...frame, timestampMs });
        }
      }, this.intervalMs);
      return {
        processFrame: () => {},
        stopDetection: () => {
          this.activeDetectionCount--;
          clearInterval(timer);
        },
      };
    },
  };
}
