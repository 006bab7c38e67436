import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { recordPicture, replacePicture } from '../../drawing/record-picture';

export type DrawFunction = (canvas: SkCanvas) => void;

interface PublishedPicture {
  picture: SharedValue<SkPicture>;
  publishPicture: (draw: DrawFunction) => void;
}

function createEmptyPicture(): SkPicture {
  return recordPicture(() => {});
}

/** Disposal lags by one picture, because a mounting canvas reads the current one on the JavaScript thread. */
function presentPicture(
  picture: SharedValue<SkPicture>,
  previousPicture: SharedValue<SkPicture>,
  nextPicture: SkPicture,
): void {
  'worklet';
  replacePicture(previousPicture, picture.get());
  picture.set(nextPicture);
}

/** Sends drawings to a Skia `Picture` element without a React render. */
export function usePublishedPicture(): PublishedPicture {
  const picture = useSharedValue(createEmptyPicture);
  const previousPicture = useSharedValue(createEmptyPicture);
  const publishPicture = useCallback(
    (draw: DrawFunction) =>
      scheduleOnUI(
        presentPicture,
        picture,
        previousPicture,
        recordPicture(draw),
      ),
    [picture, previousPicture],
  );
  return { picture, publishPicture };
}
