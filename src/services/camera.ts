import type { ComponentType } from 'react';
import type { CameraFrame } from '../capture/crop-frame';

export type CameraFacing = 'front' | 'back';

/** On a phone this is a worklet that runs on the camera thread. The pixels are valid only during the call. */
export type FrameProcessor = (frame: CameraFrame) => void;

export interface CameraPreviewProps {
  facing: CameraFacing;
  /** Frames that arrive while it runs are dropped. */
  onFrame: FrameProcessor;
  /** The system has paused the camera, for example for a call. It resumes by itself. */
  onInterruption: () => void;
  onError: () => void;
}

export interface Camera {
  /** Resolves to an empty list on a device without a camera. */
  listFacings(): Promise<CameraFacing[]>;
  /** Runs the camera while mounted. Fits the whole image into its parent, mirrored for the front camera. */
  Preview: ComponentType<CameraPreviewProps>;
}
