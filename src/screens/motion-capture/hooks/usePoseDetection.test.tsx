import { act, renderHook } from '@testing-library/react-native';
import { buildPerformer } from '../../../../test/builders/performer';
import { createFakePoseDetector } from '../../../../test/fakes/fake-pose-detector';
import { POSE_MODELS } from '../../../catalog/pose-models';
import { usePoseDetection } from './usePoseDetection';

jest.useFakeTimers();

async function runDetection(fps: number) {
  const detector = createFakePoseDetector([buildPerformer()]);
  detector.intervalMs = 1000 / fps;
  const { unmount } = renderHook(() =>
    usePoseDetection(detector, true, {
      onLandmarks: jest.fn(),
      onError: jest.fn(),
    }),
  );
  await act(() => jest.advanceTimersByTimeAsync(3000));
  return { detector, unmount };
}

test('keeps the full model at 16 fps', async () => {
  const { detector } = await runDetection(16);
  expect(detector.loadedModels).toEqual([POSE_MODELS.full]);
});

test('changes to the lite model at 14 fps', async () => {
  const { detector } = await runDetection(14);
  expect(detector.loadedModels).toEqual([POSE_MODELS.full, POSE_MODELS.lite]);
});

test('stops both detections by the time it unmounts', async () => {
  const { detector, unmount } = await runDetection(14);
  unmount();
  expect(detector.activeDetectionCount).toBe(0);
});
