import type { SkCanvas } from '@shopify/react-native-skia';
import { evaluateScene } from '../animation/evaluate-scene';
import type { CartoonPosition } from '../animation/locate-cartoon-frame';
import { getSceneSize } from '../project/scene-size';
import type {
  Aspect,
  CartoonContent,
  CartoonItem,
  Project,
} from '../project/schema/project';
import { drawScene } from './draw-scene';
import { drawTitleCard, FELT_TEXTURE } from './draw-title-card';
import { drawTransition } from './draw-transition';
import { drawWatermark, WATERMARK_AVATAR } from './draw-watermark';
import { type ImageRequest, listSceneImages } from './list-image-requests';
import type { RenderResources } from './render-resources';
import { getSceneText } from './scene-text';

export interface FrameStyle {
  /** Omits scene backgrounds. */
  isTransparent?: boolean;
  hasWatermark?: boolean;
}

/** Lists the images that `drawCartoon` needs for `items`, in any style. */
export function listItemImages(
  items: readonly CartoonItem[],
  aspect: Aspect,
  pixelsPerUnit: number,
): ImageRequest[] {
  return [
    WATERMARK_AVATAR,
    ...items.flatMap(({ content }) =>
      content.kind === 'scene'
        ? listSceneImages(content, aspect, pixelsPerUnit)
        : [FELT_TEXTURE],
    ),
  ];
}

/** Returns all text that drawing `items` lays out, for `FontLibrary.prepareText`. */
export function getItemText(items: readonly CartoonItem[]): string {
  return items
    .map(({ content }) =>
      content.kind === 'scene' ? getSceneText(content) : content.text,
    )
    .join('');
}

/** Draws one frame of the cartoon into the rectangle from the origin to the scene's size. */
export function drawCartoon(
  canvas: SkCanvas,
  project: Project,
  { itemIndex, contentFrame, transitionProgress }: CartoonPosition,
  resources: RenderResources,
  { isTransparent, hasWatermark }: FrameStyle = {},
): void {
  const size = getSceneSize(project.aspect);
  const item = project.items[itemIndex];

  function drawContent(content: CartoonContent, frame: number): void {
    if (content.kind === 'titleCard') {
      drawTitleCard(canvas, content, size, resources);
    } else {
      const scene = evaluateScene(content, frame, project);
      const background = isTransparent ? null : scene.background;
      drawScene(canvas, { ...scene, background }, resources);
    }
  }

  if (transitionProgress === null) {
    drawContent(item.content, contentFrame);
  } else {
    drawTransition(canvas, {
      type: item.transition.type,
      progress: transitionProgress,
      size,
      drawOutgoing: () => drawContent(item.content, contentFrame),
      drawIncoming: () => drawContent(project.items[itemIndex + 1].content, 0),
    });
  }
  if (hasWatermark) {
    drawWatermark(canvas, size, resources);
  }
}
