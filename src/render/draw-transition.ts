import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { applyEasing } from '../animation/easing';
import type { Size } from '../geometry/rect';
import type { TransitionType } from '../project/schema/project';
import { createLayerPaint } from './layer-paint';

interface TransitionFrame {
  type: TransitionType;
  /** In [0, 1]. */
  progress: number;
  size: Size;
  /** Each draws an opaque frame of `size` at the origin. */
  drawOutgoing: () => void;
  drawIncoming: () => void;
}

/** A slide pushes the outgoing frame to the left; a wipe uncovers the incoming one from the left. */
export function drawTransition(
  canvas: SkCanvas,
  { type, progress, size, drawOutgoing, drawIncoming }: TransitionFrame,
): void {
  const offset = size.width * applyEasing('easeInOut', progress);
  const saveCount = canvas.save();
  switch (type) {
    case 'cut':
      break;
    case 'fade': {
      drawOutgoing();
      const paint = createLayerPaint(progress);
      canvas.saveLayer(paint);
      paint.dispose();
      break;
    }
    case 'slide':
      canvas.translate(-offset, 0);
      drawOutgoing();
      canvas.translate(size.width, 0);
      break;
    case 'wipe':
      drawOutgoing();
      canvas.clipRect(
        { x: 0, y: 0, width: offset, height: size.height },
        ClipOp.Intersect,
        false,
      );
      break;
  }
  drawIncoming();
  canvas.restoreToCount(saveCount);
}
