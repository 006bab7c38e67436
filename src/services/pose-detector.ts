import type { LandmarkFrame } from '../capture/landmarks';
import type { AssetModule } from './bundled-assets';
import type { FrameProcessor } from './camera';

/** Both are called on the JavaScript thread. */
export interface DetectionListener {
  onLandmarks: (frame: LandmarkFrame) => void;
  onError: (message: string) => void;
}

export interface Detection {
  /** Keeps no pixels: only landmarks reach the listener. */
  processFrame: FrameProcessor;
  /** The listener is not called afterwards. */
  stopDetection(): void;
}

export interface PoseDetector {
  /** Rejects if `model`, one of `POSE_MODELS`, cannot be loaded. */
  startDetection(
    model: AssetModule,
    listener: DetectionListener,
  ): Promise<Detection>;
}
