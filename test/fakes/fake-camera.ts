import { createElement } from 'react';
import type { Camera } from '../../src/services/camera';

/** Its preview is a host element with the test id `camera-preview`, and delivers no frames. */
export function createFakeCamera(): Camera {
  return {
    listFacings: async () => ['front', 'back'],
    Preview: props =>
      createElement('CameraPreview', { ...props, testID: 'camera-preview' }),
  };
}
