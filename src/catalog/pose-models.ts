import type { AssetModule } from '../services/bundled-assets';

/** The BlazePose landmark models. They have the same tensors; `lite` is faster and less accurate. */
export const POSE_MODELS: Readonly<Record<'full' | 'lite', AssetModule>> = {
  full: require('@mediapipe/pose/pose_landmark_full.tflite'),
  lite: require('@mediapipe/pose/pose_landmark_lite.tflite'),
};
