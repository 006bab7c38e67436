'worklet';

import {
  type SkCanvas,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { SharedValue } from 'react-native-reanimated';

/** The picture keeps its own references to the images that it draws. The caller disposes it. */
export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Runs on the UI thread, which owns a published picture: disposing it elsewhere would crash a draw. */
export function replacePicture(
  picture: SharedValue<SkPicture>,
  nextPicture: SkPicture,
): void {
  const previousPicture = picture.get();
  picture.set(nextPicture);
  previousPicture.dispose();
}
