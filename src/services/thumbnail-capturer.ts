import type { View } from 'react-native';
import type { Size } from '../geometry/rect';

export interface ThumbnailCapturer {
  /** Captures a mounted view that contains one Skia canvas. Returns the path of a temporary JPEG. */
  captureView(view: View, size: Size): Promise<string>;
}
