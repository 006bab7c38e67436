import { type CSSProperties, useEffect, useEffectEvent, useState } from 'react';
import type {
  CameraPreviewProps,
  FrameProcessor,
} from '../../../src/services/camera';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};
const MIRRORED_VIDEO_STYLE: CSSProperties = {
  ...VIDEO_STYLE,
  transform: 'scaleX(-1)',
};

/** Returns a function that ends the subscription. */
function subscribeToFrames(
  video: HTMLVideoElement,
  onFrame: FrameProcessor,
): () => void {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const readFrame: VideoFrameRequestCallback = (
    nowMs,
    { width, height, captureTime = nowMs },
  ) => {
    Object.assign(canvas, { width, height });
    context.drawImage(video, 0, 0);
    const pixels = new Uint8Array(
      context.getImageData(0, 0, width, height).data.buffer,
    );
    onFrame({
      timestampMs: captureTime,
      width,
      height,
      pixels,
      bytesPerRow: 4 * width,
      channelOrder: 'rgba',
      isMirrored: false,
    });
    requestId = video.requestVideoFrameCallback(readFrame);
  };
  let requestId = video.requestVideoFrameCallback(readFrame);
  return () => video.cancelVideoFrameCallback(requestId);
}

export function CameraPreview({
  facing,
  onFrame,
  onInterruption,
  onError,
}: CameraPreviewProps): React.JSX.Element {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const notifyInterruption = useEffectEvent(onInterruption);
  const notifyError = useEffectEvent(onError);

  useEffect(() => {
    if (video === null) {
      return;
    }
    const trackPromise = navigator.mediaDevices
      .getUserMedia({
        video: { facingMode: facing === 'front' ? 'user' : 'environment' },
      })
      .then(
        stream => {
          const [track] = stream.getVideoTracks();
          track.onmute = () => notifyInterruption();
          track.onended = () => notifyError();
          video.srcObject = stream;
          return track;
        },
        () => notifyError(),
      );
    return () => {
      trackPromise.then(track => track?.stop());
    };
  }, [video, facing]);
  useEffect(
    () => (video === null ? undefined : subscribeToFrames(video, onFrame)),
    [video, onFrame],
  );

  return (
    <video
      ref={setVideo}
      style={facing === 'front' ? MIRRORED_VIDEO_STYLE : VIDEO_STYLE}
      autoPlay
      muted
      playsInline
    />
  );
}
