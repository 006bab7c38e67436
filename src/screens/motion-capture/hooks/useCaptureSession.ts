import { useEffect, useMemo, useState } from 'react';
import { sampleTransform } from '../../../animation/sample-transform';
import { getFacing } from '../../../animation/scene-matrices';
import { useApplication } from '../../../app/useApplication';
import type { Character } from '../../../project/schema/character';
import type { CameraFacing, FrameProcessor } from '../../../services/camera';
import { LiveMotion } from '../live-motion';
import { usePoseDetection } from './usePoseDetection';
import { type TakeControls, useTakeRecorder } from './useTakeRecorder';

type CaptureFailure = 'cameraFailed' | 'modelFailed';

export interface CaptureOptions {
  /** Has a bone with a role. */
  character: Character;
  /** Not empty. */
  facings: readonly CameraFacing[];
}

export interface CaptureSession extends TakeControls {
  character: Character;
  facing: CameraFacing;
  canFlipCamera: boolean;
  motion: LiveMotion;
  /** Null while the model loads. */
  processFrame: FrameProcessor | null;
  failure: CaptureFailure | null;
  flipCamera: () => void;
  reportFailure: (failure: CaptureFailure) => void;
  clearFailure: () => void;
}

export function useCaptureSession({
  character,
  facings,
}: CaptureOptions): CaptureSession {
  const { keepAwake, poseDetector } = useApplication().services;
  const takeControls = useTakeRecorder();
  const [facing, setFacing] = useState(facings[0]);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);
  const { bones, transformTrack } = character;
  const startTransform = sampleTransform(
    transformTrack,
    takeControls.recorder.options.startFrame,
  );
  const isCharacterMirrored = getFacing(character, startTransform) === -1;
  const motion = useMemo(
    () =>
      new LiveMotion({
        bones,
        isCharacterMirrored,
        isPreviewMirrored: facing === 'front',
      }),
    [bones, isCharacterMirrored, facing],
  );

  function reportFailure(reportedFailure: CaptureFailure): void {
    takeControls.recorder.stopRecording('interruption');
    setFailure(reportedFailure);
  }

  const processFrame = usePoseDetection(poseDetector, failure === null, {
    onLandmarks: frame => motion.addFrame(frame),
    onError: () => reportFailure('modelFailed'),
  });

  // The user stands out of reach of the screen.
  useEffect(() => {
    keepAwake.setKeepAwake(true);
    return () => keepAwake.setKeepAwake(false);
  }, [keepAwake]);

  return {
    ...takeControls,
    character,
    facing,
    canFlipCamera: facings.length > 1,
    motion,
    processFrame,
    failure,
    flipCamera: () => setFacing(facing === 'front' ? 'back' : 'front'),
    reportFailure,
    clearFailure: () => setFailure(null),
  };
}
