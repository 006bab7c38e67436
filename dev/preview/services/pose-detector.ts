import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import type { CameraFrame } from '../../../src/capture/crop-frame';
import {
  createPoseTracker,
  prepareInput,
  readOutputs,
} from '../../../src/capture/pose-tracker';
import { POSE_MODELS } from '../../../src/catalog/pose-models';
import type { PoseDetector } from '../../../src/services/pose-detector';
import { compileModel } from '../../stand-ins/litert-model';
import { fetchAsset } from './bundled-assets';

const MODEL_ASSETS = Object.values(POSE_MODELS);

let modelFilesPromise: Promise<Uint8Array[]> | undefined;

/** Fetches both models at once, so that the switch to the lite model works offline, as on a phone. */
async function loadModelFiles(): Promise<Uint8Array[]> {
  const files = await Promise.all(MODEL_ASSETS.map(fetchAsset));
  await loadLiteRt('/vendor/litert/');
  return files;
}

export function createPoseDetector(): PoseDetector {
  return {
    async startDetection(asset, { onLandmarks, onError }) {
      modelFilesPromise ??= loadModelFiles().catch(error => {
        modelFilesPromise = undefined;
        throw error;
      });
      const files = await modelFilesPromise;
      const model = await compileModel(
        { loadAndCompile, Tensor },
        files[MODEL_ASSETS.indexOf(asset)],
      );
      const tracker = createPoseTracker();
      let isStopped = false;

      // WebAssembly inference settles before the next task, so no frame or stop can overlap it.
      async function detectLandmarks(frame: CameraFrame): Promise<void> {
        const outputs = await model.runInference(prepareInput(tracker, frame));
        onLandmarks(readOutputs(tracker, frame, outputs));
      }
      return {
        processFrame(frame) {
          if (!isStopped) {
            detectLandmarks(frame).catch(error => onError(String(error)));
          }
        },
        stopDetection() {
          isStopped = true;
          model.deleteModel();
        },
      };
    },
  };
}
