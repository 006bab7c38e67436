import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { useCallback, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { recordPicture, replacePicture } from '../../drawing/record-picture';

export type DrawFunction = (canvas: SkCanvas) => void;

interface PublishedPicture {
  picture: SharedValue<SkPicture>;
  publishPicture: (draw: DrawFunction) => void;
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
