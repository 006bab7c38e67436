import {
  loadTensorflowModel,
  type TfliteModel,
} from 'react-native-fast-tflite';
import { scheduleOnRN } from 'react-native-worklets';
import {
  createPoseTracker,
  prepareInput,
  readOutputs,
} from '../capture/pose-tracker';
import type { AssetModule } from '../services/bundled-assets';
import type { FrameProcessor } from '../services/camera';
import type {
  DetectionListener,
  PoseDetector,
} from '../services/pose-detector';
import type { Services } from '../services/services';
import { createTemporaryPath } from '../storage/temporary-files';
import { convertPathToUrl } from './file-url';

type ModelServices = Pick<Services, 'bundledAssets' | 'fileSystem'>;

/** fast-tflite reads only URLs, and an asset of an Android release has none. Inference uses the CPU. */
async function loadModel(
  asset: AssetModule,
  { bundledAssets, fileSystem }: ModelServices,
): Promise<TfliteModel> {
  const path = createTemporaryPath(fileSystem, 'tflite');
  try {
    await bundledAssets.copyToFile(asset, path);
    return await loadTensorflowModel({ url: convertPathToUrl(path) }, []);
  } finally {
    await fileSystem.deletePath(path);
  }
}

/** The camera thread gets its own copy of `tracker` with the worklet, and keeps it between frames. */
function createFrameProcessor(
  model: TfliteModel,
  { onLandmarks, onError }: DetectionListener,
): FrameProcessor {
  const tracker = createPoseTracker();
  return frame => {
    'worklet';
    try {
      const buffers = model.runSync([prepareInput(tracker, frame).buffer]);
      const outputs = buffers.map(buffer => new Float32Array(buffer));
      scheduleOnRN(onLandmarks, readOutputs(tracker, frame, outputs));
    } catch (error) {
      scheduleOnRN(onError, String(error));
    }
  };
}

export function createPoseDetector(services: ModelServices): PoseDetector {
  return {
    async startDetection(asset, listener) {
      let activeListener: DetectionListener | null = listener;
      return {
        processFrame: createFrameProcessor(await loadModel(asset, services), {
          onLandmarks: frame => activeListener?.onLandmarks(frame),
          onError: message => activeListener?.onError(message),
        }),
        // The model is freed with the worklet. Disposing it here could interrupt a running inference.
        stopDetection() {
          activeListener = null;
        },
      };
    },
  };
}
