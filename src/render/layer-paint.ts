'worklet';

import { BlendMode, Skia, type SkPaint } from '@shopify/react-native-skia';
import type { LayerBlend } from '../project/schema/layer';

const BLEND_MODES: Record<LayerBlend, BlendMode> = {
  normal: BlendMode.SrcOver,
  multiply: BlendMode.Multiply,
  screen: BlendMode.Screen,
  overlay: BlendMode.Overlay,
  add: BlendMode.Plus,
};

/** The caller disposes the paint. */
export function createLayerPaint(
  opacity: number,
  blend: LayerBlend = 'normal',
): SkPaint {
  const paint = Skia.Paint();
  paint.setAlphaf(opacity);
  paint.setBlendMode(BLEND_MODES[blend]);
  return paint;
}
