import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { getSceneSize } from '../../project/scene-size';
import type { Aspect } from '../../project/schema/project';
import type { Scene } from '../../project/schema/scene';
import {
  type ImageRequest,
  listSceneImages,
} from '../../render/list-image-requests';
import type { RenderResources } from '../../render/render-resources';
import { getSceneText } from '../../render/scene-text';
import { useImages } from './useImages';
import { usePreparedFonts } from './usePreparedFonts';

export function listCanvasImages(
  scene: Scene,
  aspect: Aspect,
  width: number,
): ImageRequest[] {
  return listSceneImages(
    scene,
    aspect,
    (width * PixelRatio.get()) / getSceneSize(aspect).width,
  );
}

/** Loads what `drawScene` needs to show `scene` at `width` logical pixels. Null until the first load. */
export function useSceneResources(
  scene: Scene,
  aspect: Aspect,
  width: number,
): RenderResources | null {
  const requests = useMemo(
    () => listCanvasImages(scene, aspect, width),
    [scene, aspect, width],
  );
  const images = useImages(requests);
  const preparedFonts = usePreparedFonts(getSceneText(scene));
  return useMemo(
    () => images && { images, ...preparedFonts },
    [images, preparedFonts],
  );
}
