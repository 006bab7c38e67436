import { useCallback, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';
import { locateCartoonFrame } from '../../animation/locate-cartoon-frame';
import type { Playhead } from '../../editor/playhead';
import type { Size } from '../../geometry/rect';
import { getSceneSize } from '../../project/scene-size';
import type { Project } from '../../project/schema/project';
import {
  drawCartoon,
  type FrameStyle,
  getItemText,
  listItemImages,
} from '../../render/draw-cartoon';
import { PictureCanvas } from '../stage/PictureCanvas';
import { useImages } from '../stage/useImages';
import { usePreparedFonts } from '../stage/usePreparedFonts';
import type { DrawFunction } from '../stage/usePublishedPicture';

interface CartoonCanvasProps extends FrameStyle {
  cartoon: Project;
  size: Size;
  playhead: Playhead;
}

/** Follows `playhead` with one React render per item. It holds the images of the current and the next item. */
export function CartoonCanvas({
  cartoon,
  size: { width, height },
  playhead,
  isTransparent,
  hasWatermark,
}: CartoonCanvasProps): React.JSX.Element {
  const itemIndex = useStore(
    playhead.store,
    ({ frame }) => locateCartoonFrame(cartoon, frame).itemIndex,
  );
  const items = cartoon.items.slice(itemIndex, itemIndex + 2);
  const scale = width / getSceneSize(cartoon.aspect).width;
  const images = useImages(
    listItemImages(items, cartoon.aspect, scale * PixelRatio.get()),
  );
  const preparedFonts = usePreparedFonts(getItemText(items));
  const stores = useMemo(() => [playhead.store], [playhead]);

  const drawFrame = useCallback<DrawFunction>(
    canvas => {
      if (images !== null) {
        canvas.scale(scale, scale);
        drawCartoon(
          canvas,
          cartoon,
          locateCartoonFrame(cartoon, playhead.getFrame()),
          { images, ...preparedFonts },
          { isTransparent, hasWatermark },
        );
      }
    },
    [
      cartoon,
      hasWatermark,
      images,
      isTransparent,
      playhead,
      preparedFonts,
      scale,
    ],
  );

  return (
    <PictureCanvas
      width={width}
      height={height}
      onDraw={drawFrame}
      stores={stores}
    />
  );
}
