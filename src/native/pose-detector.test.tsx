import { render } from '@testing-library/react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { useFrameOutput } from 'react-native-vision-camera';
import {
  buildMarkerFrame,
  detectMarkers,
} from '../../test/builders/marker-frames';
import { buildPerformer } from '../../test/builders/performer';
import { createFakeServices } from '../../test/fakes/create-fake-services';
import { copyToRuntime } from '../../test/native/worklet-runtime';
import { measureAngles } from '../capture/measure-angles';
import { POSE_MODELS } from '../catalog/pose-models';
import type { CameraFacing } from '../services/camera';
import { resetTemporaryDirectory } from '../storage/temporary-files';
import { convertUrlToPath } from './file-url';
import { NativeCameraPreview } from './NativeCameraPreview';
import { createPoseDetector } from './pose-detector';

jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useFrameOutput: jest.fn(),
}));
jest.mock('react-native-worklets', () =>
  require('../../test/native/worklet-runtime'),
);

class MarkerModel {
  runSync([input]: ArrayBuffer[]) {
    return detectMarkers(new Float32Array(input)).map(({ buffer }) => buffer);
  }
}

function buildNativeFrame({
  channelOrder = 'bgra',
  arePixelsMirrored = true,
  isMirrored = false,
} = {}) {
  const { pixels, ...layout } = buildMarkerFrame(
    buildPerformer({ leftUpperArm: -30 }),
    { channelOrder, rowPadding: 64, isMirrored: arePixelsMirrored },
  );
  return {
    ...layout,
    timestamp: 2.5,
    pixelFormat: `rgb-${channelOrder}-8-bit`,
    isMirrored,
    getPixelBuffer: () => pixels.buffer,
    dispose: jest.fn(),
  };
}

async function startCamera(facing: CameraFacing = 'front') {
  const { bundledAssets, fileSystem } = createFakeServices();
  await resetTemporaryDirectory(fileSystem);
  jest.mocked(loadTensorflowModel).mockImplementation(async ({ url }) => {
    await fileSystem.readBytes(convertUrlToPath(url));
    return new MarkerModel();
  });
  const listener = { onLandmarks: jest.fn(), onError: jest.fn() };
  const detection = await createPoseDetector({
    bundledAssets,
    fileSystem,
  }).startDetection(POSE_MODELS.lite, listener);
  render(
    <NativeCameraPreview
      facing={facing}
      onFrame={detection.processFrame}
      onInterruption={jest.fn()}
      onError={jest.fn()}
    />,
  );
  const deliverFrame = copyToRuntime(
    jest.mocked(useFrameOutput).mock.lastCall![0].onFrame,
  );
  return { ...listener, detection, deliverFrame, fileSystem };
}

test.each([
  [
    'iOS',
    'front',
    { channelOrder: 'bgra', arePixelsMirrored: true, isMirrored: false },
  ],
  [
    'iOS',
    'back',
    { channelOrder: 'bgra', arePixelsMirrored: false, isMirrored: false },
  ],
  [
    'Android',
    'front',
    { channelOrder: 'rgba', arePixelsMirrored: false, isMirrored: true },
  ],
  [
    'Android',
    'back',
    { channelOrder: 'rgba', arePixelsMirrored: false, isMirrored: false },
  ],
] as const)(
  'C2: the camera thread reports unmirrored angles for a frame of the %s %s camera',
  async (_, facing, layout) => {
    const { deliverFrame, onLandmarks } = await startCamera(facing);
    deliverFrame(buildNativeFrame(layout));
    expect(
      measureAngles(onLandmarks.mock.lastCall[0]).leftUpperArm,
    ).toBeCloseTo(-30, -0.5);
  },
);

test('converts an iOS timestamp to milliseconds', async () => {
  const { deliverFrame, onLandmarks } = await startCamera();
  deliverFrame(buildNativeFrame());
  expect(onLandmarks.mock.lastCall[0].timestampMs).toBe(2500);
});

test('reports and disposes a frame that cannot be processed', async () => {
  const { deliverFrame, onError } = await startCamera();
  const frame = { ...buildNativeFrame(), bytesPerRow: 0 };
  deliverFrame(frame);
  expect(onError).toHaveBeenCalledWith(
    expect.stringContaining('bytesPerRow 0'),
  );
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

test('reports nothing after the detection has stopped', async () => {
  const { deliverFrame, detection, onLandmarks } = await startCamera();
  detection.stopDetection();
  deliverFrame(buildNativeFrame());
  expect(onLandmarks).not.toHaveBeenCalled();
});

test('leaves no file behind', async () => {
  const { deliverFrame, fileSystem } = await startCamera();
  deliverFrame(buildNativeFrame());
  expect(fileSystem.listFilePaths()).toEqual([]);
});
