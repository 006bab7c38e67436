import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ThumbnailCapturer } from '../services/thumbnail-capturer';
import { convertUrlToPath } from './file-url';

export const thumbnailCapturer: ThumbnailCapturer = {
  async captureView(view, { width, height }) {
    // The library takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const url = await captureRef(view, {
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
      format: 'jpg',
      quality: 0.85,
      handleGLSurfaceViewOnAndroid: true,
    });
    return convertUrlToPath(url);
  },
};
