import type { Camera } from '../../../src/services/camera';
import { CameraPreview } from './CameraPreview';

export function createCamera(): Camera {
  return {
    /** A single webcam stands in for both cameras. */
    async listFacings() {
      const devices = await navigator.mediaDevices.enumerateDevices();
      return devices.some(({ kind }) => kind === 'videoinput')
        ? ['front', 'back']
        : [];
    },
    Preview: CameraPreview,
  };
}
