import { useEffect, useEffectEvent, useState } from 'react';
import { FrameRateMeter } from '../../../capture/frame-rate-meter';
import { POSE_MODELS } from '../../../catalog/pose-models';
import type { FrameProcessor } from '../../../services/camera';
import type {
  Detection,
  DetectionListener,
  PoseDetector,
} from '../../../services/pose-detector';

const MIN_FULL_MODEL_FPS = 15;

/** Returns null while the first model loads. A slow device changes to the lite model without a gap in the landmarks. */
export function usePoseDetection(
  poseDetector: PoseDetector,
  isEnabled: boolean,
  { onLandmarks, onError }: DetectionListener,
): FrameProcessor | null {
  const [model, setModel] = useState(POSE_MODELS.full);
  const [detection, setDetection] = useState<Detection | null>(null);
  const notifyLandmarks = useEffectEvent(onLandmarks);
  const notifyError = useEffectEvent(onError);

  useEffect(() => {
    if (!isEnabled) {
      setDetection(null);
      return;
    }
    let isCancelled = false;
    const meter = new FrameRateMeter();
    poseDetector
      .startDetection(model, {
        onLandmarks(frame) {
          notifyLandmarks(frame);
          const fps = meter.measureFrame(frame.timestampMs);
          if (fps !== null && fps < MIN_FULL_MODEL_FPS) {
            setModel(POSE_MODELS.lite);
          }
        },
        onError: message => notifyError(message),
      })
      .then(
        startedDetection =>
          isCancelled
            ? startedDetection.stopDetection()
            : setDetection(startedDetection),
        error => notifyError(String(error)),
      );
    return () => {
      isCancelled = true;
    };
  }, [isEnabled, model, poseDetector]);
  useEffect(() => () => detection?.stopDetection(), [detection]);

  return detection?.processFrame ?? null;
}
