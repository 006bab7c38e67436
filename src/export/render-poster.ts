import type { SkImage } from '@shopify/react-native-skia';
import { getPosterFrame } from '../animation/locate-cartoon-frame';
import type { Project } from '../project/schema/project';
import { createImage } from '../render/surface';
import {
  type FrameOptions,
  FrameRenderer,
  type RenderContext,
} from './frame-renderer';

/** Renders the frame that stands for `cartoon`. The caller disposes the image. */
export async function renderPoster(
  context: RenderContext,
  cartoon: Project,
  options: FrameOptions,
): Promise<SkImage> {
  const renderer = new FrameRenderer(context, cartoon, options);
  try {
    const rgba = await renderer.renderFrame(getPosterFrame(cartoon));
    return createImage(rgba, options.size);
  } finally {
    renderer.dispose();
  }
}
