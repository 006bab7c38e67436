import type { Point } from '../../geometry/point';
import type { Rect } from '../../geometry/rect';
import type { Bone } from '../../project/schema/bone';
import { findMaskBounds } from '../mask/mask';
import {
  convertFromGrid,
  createSampleGrid,
  extractSilhouette,
  type SampledArtwork,
  type SampleGrid,
} from '../mask/silhouette';
import { createBipedBones } from './biped-bones';
import { fitBiped } from './fit-biped';
import { createChainBones, createQuadrupedBones } from './templates';

const LONG_SIDE_SAMPLE_COUNT = 200;

export const SKELETON_KINDS = ['biped', 'quadruped', 'chain'] as const;
export type SkeletonKind = (typeof SKELETON_KINDS)[number];

export interface FittedSkeleton {
  bones: Bone[];
  isUnfilledOutline: boolean;
}

export function createAutoRigGrid(bounds: Rect): SampleGrid {
  return createSampleGrid(
    bounds,
    Math.max(bounds.width, bounds.height) / LONG_SIDE_SAMPLE_COUNT,
  );
}

/** Fits a skeleton to the silhouette of `artwork`, sampled on an auto-rig grid. Returns null if it is blank. */
export function fitSkeleton(
  artwork: SampledArtwork,
  kind: SkeletonKind,
): FittedSkeleton | null {
  const { shape, isUnfilledOutline } = extractSilhouette(artwork);
  const bounds = findMaskBounds(shape);
  if (bounds === null) {
    return null;
  }
  const mapPoint = (point: Point): Point => convertFromGrid(artwork, point);
  switch (kind) {
    case 'biped':
      return {
        bones: createBipedBones(fitBiped(shape, bounds), mapPoint),
        isUnfilledOutline,
      };
    case 'quadruped':
      return {
        bones: createQuadrupedBones(shape, bounds, mapPoint),
        isUnfilledOutline,
      };
    case 'chain':
      return { bones: createChainBones(shape, mapPoint), isUnfilledOutline };
  }
}
