import { Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useEditorState, useProjectFormat } from '../../../app/useEditor';
import { getBackdrop } from '../../../catalog/backdrops';
import { useImages } from '../../../components/stage/useImages';
import type { CanvasDecoration } from '../../../drawing/canvas/content-recorder';
import { getSceneSize } from '../../../project/scene-size';
import { drawBackground } from '../../../render/draw-background';
import { listArtworkImages } from '../../../render/list-image-requests';
import { useColors } from '../../../theme/useColors';
import { useDrawContext, useToolSettings } from '../draw-context';
import { drawBodyOutline, drawSymmetryAxis } from '../draw-guides';

/** A character is drawn on paper, and a scene layer over the scene's background. */
export function useCanvasDecoration(): CanvasDecoration {
  const { paper } = useColors();
  const { aspect } = useProjectFormat();
  const { target } = useDrawContext();
  const { canvasSize } = target.initialDrawing;
  const isSymmetric = useToolSettings(settings => settings.isSymmetric);
  const hasBodyOutline = useToolSettings(settings => settings.hasBodyOutline);
  const background = useEditorState(state =>
    target.characterId === null ? state.scene.background : null,
  );
  const backdrop =
    background?.kind === 'backdrop'
      ? getBackdrop(background.backdropId).sprites[aspect]
      : null;
  const images = useImages(listArtworkImages([backdrop], 1));

  return useMemo(
    () => ({
      drawBackground: canvas => {
        canvas.drawColor(Skia.Color(paper));
        if (hasBodyOutline) {
          drawBodyOutline(canvas);
        }
        if (background !== null && images !== null) {
          const scale = canvasSize.width / getSceneSize(aspect).width;
          canvas.scale(scale, scale);
          drawBackground(canvas, background, aspect, images);
        }
      },
      drawGuides: isSymmetric
        ? canvas => drawSymmetryAxis(canvas, canvasSize)
        : undefined,
      blendsWithBackground: background !== null,
    }),
    [
      paper,
      hasBodyOutline,
      background,
      images,
      canvasSize,
      aspect,
      isSymmetric,
    ],
  );
}
