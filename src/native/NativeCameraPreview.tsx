import { useCallback } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  type Frame,
  useFrameOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../services/camera';

/** AVFoundation reports seconds and CameraX nanoseconds. */
const MS_PER_TIMESTAMP_UNIT = Platform.OS === 'ios' ? 1e3 : 1e-6;

/** Inference may be slower than the camera. Without a handler, each dropped frame logs a warning. */
function ignoreDroppedFrame(): void {}

export function NativeCameraPreview({
  facing,
  onFrame,
  onInterruption,
  onError,
}: CameraPreviewProps): React.JSX.Element {
  const isPreviewMirrored = facing === 'front';
  const handleFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        onFrame({
          timestampMs: frame.timestamp * MS_PER_TIMESTAMP_UNIT,
          width: frame.width,
          height: frame.height,
          pixels: new Uint8Array(frame.getPixelBuffer()),
          bytesPerRow: frame.bytesPerRow,
          channelOrder:
            frame.pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba',
          // frame.isMirrored means that the pixels differ from mirrorMode: iOS applies the mode, Android does not.
          isMirrored: isPreviewMirrored !== frame.isMirrored,
        });
      } finally {
        frame.dispose();
      }
    },
    [onFrame, isPreviewMirrored],
  );
  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame: handleFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
  return (
    <Camera
      isActive
      device={facing}
      outputs={[frameOutput]}
      // Otherwise the preview output chooses the format, whose aspect ratio may differ from the frames'.
      constraints={[{ resolutionBias: frameOutput }]}
      mirrorMode={isPreviewMirrored ? 'on' : 'off'}
      orientationSource="interface"
      resizeMode="contain"
      // Android's default SurfaceView ignores rounded corners.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      onInterruptionStarted={onInterruption}
      onError={onError}
    />
  );
}
