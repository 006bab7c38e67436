import { useEffect } from 'react';
import type { Size } from '../../geometry/rect';
import { PictureView } from './PictureView';
import { type DrawFunction, usePublishedPicture } from './usePublishedPicture';

interface Subscribable {
  subscribe(listener: () => void): () => void;
}

const NO_STORES: Subscribable[] = [];

interface PictureCanvasProps extends Size {
  /** Draws in logical pixels. The canvas redraws when the function changes. */
  onDraw: DrawFunction;
  /** Stores that `onDraw` reads. A change redraws the canvas without a React render. */
  stores?: readonly Subscribable[];
}

export function PictureCanvas({
  width,
  height,
  onDraw,
  stores = NO_STORES,
}: PictureCanvasProps): React.JSX.Element {
  const { picture, publishPicture } = usePublishedPicture();

  useEffect(() => {
    let frameRequestId: number | null = null;
    const requestRedraw = (): void => {
      frameRequestId ??= requestAnimationFrame(() => {
        frameRequestId = null;
        publishPicture(onDraw);
      });
    };
    publishPicture(onDraw);
    const unsubscribeFunctions = stores.map(store =>
      store.subscribe(requestRedraw),
    );
    return () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      if (frameRequestId !== null) {
        cancelAnimationFrame(frameRequestId);
      }
    };
  }, [onDraw, stores, publishPicture]);

  return <PictureView picture={picture} width={width} height={height} />;
}
