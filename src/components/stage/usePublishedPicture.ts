import {
  type SkCanvas,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

export type DrawFunction = (canvas: SkCanvas) => void;

interface PublishedPicture {
  picture: SharedValue<SkPicture>;
  publishPicture: (draw: DrawFunction) => void;
}

function recordPicture(draw: DrawFunction): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** The UI thread owns a published picture: disposing it from the JavaScript thread would crash a draw. */
function replacePicture(
  picture: SharedValue<SkPicture>,
  nextPicture: SkPicture,
): void {
  'worklet';
  const previousPicture = picture.get();
  picture.set(nextPicture);
  previousPicture.dispose();
}

/** Sends drawings to a Skia `Picture` element without a React render. */
export function usePublishedPicture(): PublishedPicture {
  const [emptyPicture] = useState(() => recordPicture(() => {}));
  const picture = useSharedValue(emptyPicture);
  const publishPicture = useCallback(
    (draw: DrawFunction) =>
      scheduleOnUI(replacePicture, picture, recordPicture(draw)),
    [picture],
  );
  return { picture, publishPicture };
}
