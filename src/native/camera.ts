import { getDefaultCameraDevice } from 'react-native-vision-camera';
import type { Camera, CameraFacing } from '../services/camera';
import { NativeCameraPreview } from './NativeCameraPreview';

const FACINGS: CameraFacing[] = ['front', 'back'];

export const camera: Camera = {
  async listFacings() {
    const devices = await Promise.all(
      FACINGS.map(facing => getDefaultCameraDevice(facing)),
    );
    return FACINGS.filter((_, index) => devices[index] !== undefined);
  },
  Preview: NativeCameraPreview,
};
