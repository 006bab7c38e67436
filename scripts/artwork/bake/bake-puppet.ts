import type { Puppet, PuppetPart } from '../../../src/catalog/artwork-types';
import { drawSheet } from '../motifs/landscape';
import { drawFigure, drawStandingFigure } from '../rig/draw-figure';
import { POSES } from '../rig/poses';
import { createBones, createSegments, type Segment } from '../rig/skeleton';
import {
  applyMatrix,
  applyTransform,
  mapValues,
  type Markup,
  type PuppetParts,
  type PuppetSource,
} from '../toolkit';
import {
  ALPHA_THRESHOLD,
  bakeBitmap,
  bakeSprite,
  bakeStateSprites,
  bakeThumbnail,
  measureBounds,
  type Baked,
  type BitmapFile,
} from './bitmaps';
import type { RenderPng } from './rasterizer';

const THUMBNAIL_PIXEL_WIDTH = 512;
const PORTRAIT_PIXEL_WIDTH = 256;
const PORTRAIT_VIEW_BOX = { x: 0, y: 0, width: 320, height: 320 };
/** The position of the neck joint in the portrait. */
const PORTRAIT_NECK = { x: 160, y: 272 };

function bakePortrait(
  renderPng: RenderPng,
  source: PuppetSource,
): Promise<BitmapFile> {
  const pelvis = {
    x: PORTRAIT_NECK.x,
    y: PORTRAIT_NECK.y - source.proportions.neck.y,
  };
  return bakeBitmap(renderPng, {
    name: 'portrait',
    content: [
      drawSheet(PORTRAIT_VIEW_BOX, source.cardColor),
      applyTransform(pelvis, drawFigure(source, 'rest')),
    ],
    viewBox: PORTRAIT_VIEW_BOX,
    pixelWidth: PORTRAIT_PIXEL_WIDTH,
  });
}

async function bakeParts(
  renderPng: RenderPng,
  segments: readonly Segment[],
  { eyes, mouths }: PuppetParts,
): Promise<Baked<PuppetPart>[]> {
  const parts: Baked<PuppetPart>[] = [];
  for (const { id: boneId, matrix, artwork } of segments) {
    const applyRestPose = (content: Markup): Markup =>
      applyMatrix(matrix, content);
    parts.push({
      kind: 'body',
      boneId,
      sprite: await bakeSprite(renderPng, boneId, applyRestPose(artwork)),
    });
    if (boneId === 'head') {
      parts.push(
        {
          kind: 'eyes',
          boneId,
          sprites: await bakeStateSprites(
            renderPng,
            'eyes',
            mapValues(eyes, applyRestPose),
          ),
        },
        {
          kind: 'mouth',
          boneId,
          sprites: await bakeStateSprites(
            renderPng,
            'mouth',
            mapValues(mouths, applyRestPose),
          ),
        },
      );
    }
  }
  return parts;
}

export async function bakePuppet(
  renderPng: RenderPng,
  source: PuppetSource,
  id: string,
): Promise<Baked<Puppet>> {
  const { name, species, proOnly, cardColor } = source;
  const parts = source.drawParts();
  const segments = createSegments(parts, source.proportions, POSES.rest);
  return {
    id,
    name,
    species,
    proOnly,
    cardColor,
    thumbnail: await bakeThumbnail(
      renderPng,
      drawStandingFigure(source, source.thumbnailPose),
      THUMBNAIL_PIXEL_WIDTH,
    ),
    portrait: await bakePortrait(renderPng, source),
    bounds: await measureBounds(
      renderPng,
      drawFigure(source, 'rest'),
      ALPHA_THRESHOLD.solid,
    ),
    bones: createBones(segments),
    parts: await bakeParts(renderPng, segments, parts),
  };
}
