// The mesh's vertices are samples of the artwork. A cell is the square between four
// samples, and a block is a square of cells; both are named by their top-left sample.
import type { Point } from '../../geometry/point';
import type { Rect } from '../../geometry/rect';
import type { Bone } from '../../project/schema/bone';
import { findBestIndex } from '../find-best';
import { getRestTip } from '../forward-kinematics';
import { dilateMask } from '../mask/distance-field';
import { createAlphaMask, getPixelPosition, type Mask } from '../mask/mask';
import {
  convertFromGrid,
  convertToGrid,
  createSampleGrid,
  extractSilhouette,
  type SampledArtwork,
  type SampleGrid,
} from '../mask/silhouette';
import { computeSkinWeights, type Influence } from './skin-weights';

const LONG_SIDE_SAMPLE_COUNT = 160;
/** In character units: one pixel of the smallest size that a bitmap is decoded at. */
const MIN_SAMPLE_SIZE = 8;
/** Cells per side of a block. */
const BLOCK_SIZE = 3;
/** Neighbouring samples that share less weight than this belong to different body parts. */
const MIN_SHARED_WEIGHT = 0.6;

export interface SkinMesh {
  /** In character space. They are also the texture coordinates. */
  restPositions: Point[];
  /** Per vertex, strongest first. The weights sum to 1. */
  influences: Influence[][];
  /** Three vertex indices per triangle, back to front. */
  triangleIndices: number[];
}

/** A convex polygon of samples. */
interface Face {
  sampleIndices: number[];
  /** If set, the face is detached from its neighbours and moves rigidly with this sample. */
  anchorIndex?: number;
}

/** The grid depends only on `bounds`, so the mesh does not depend on the resolution of the decoded images. */
export function createSkinGrid(bounds: Rect): SampleGrid {
  const longSide = Math.max(bounds.width, bounds.height);
  return createSampleGrid(
    bounds,
    Math.max(MIN_SAMPLE_SIZE, longSide / LONG_SIDE_SAMPLE_COUNT),
  );
}

function getSharedWeight(
  first: readonly Influence[],
  second: readonly Influence[],
): number {
  return first.reduce(
    (sum, { boneIndex, weight }) =>
      sum +
      Math.min(
        weight,
        second.find(other => other.boneIndex === boneIndex)?.weight ?? 0,
      ),
    0,
  );
}

/** Lists the samples around a square of `size` cells, clockwise from `topLeftIndex`. */
function listPerimeter(
  topLeftIndex: number,
  size: number,
  gridWidth: number,
): number[] {
  const sampleIndices: number[] = [];
  let sampleIndex = topLeftIndex;
  for (const stride of [1, gridWidth, -1, -gridWidth]) {
    for (let step = 0; step < size; step++) {
      sampleIndices.push(sampleIndex);
      sampleIndex += stride;
    }
  }
  return sampleIndices;
}

/** Lists the cells of each block that touches `coverage`. */
function listCoveredBlocks({ width, height, values }: Mask): number[][] {
  const cellOffsets = Array.from(
    { length: BLOCK_SIZE ** 2 },
    (_, index) => Math.floor(index / BLOCK_SIZE) * width + (index % BLOCK_SIZE),
  );
  const blocks: number[][] = [];
  for (let y = 0; y + BLOCK_SIZE < height; y += BLOCK_SIZE) {
    for (let x = 0; x + BLOCK_SIZE < width; x += BLOCK_SIZE) {
      blocks.push(cellOffsets.map(offset => y * width + x + offset));
    }
  }
  return blocks.filter(cells => cells.some(cell => values[cell] === 1));
}

/**
 * A block is one face, unless a gap between two body parts runs through it. Then each
 * of its cells is a face, and those in the gap are detached so that nothing stretches across.
 */
function listFaces(
  artwork: SampledArtwork,
  coverage: Mask,
  shape: Mask,
  weights: Influence[][],
): Face[] {
  const createCellFace = (cell: number): Face => {
    const sampleIndices = listPerimeter(cell, 1, shape.width);
    const anchorIndex =
      sampleIndices[
        findBestIndex(sampleIndices, index => artwork.bytes[index * 4 + 3])
      ];
    const isInGap =
      sampleIndices.some(index => shape.values[index] === 0) &&
      sampleIndices.some(
        index =>
          getSharedWeight(weights[index], weights[anchorIndex]) <
          MIN_SHARED_WEIGHT,
      );
    return isInGap ? { sampleIndices, anchorIndex } : { sampleIndices };
  };

  const cellFaces: Face[] = [];
  const wholeBlocks: number[] = [];
  for (const cells of listCoveredBlocks(coverage)) {
    const faces = cells.map(createCellFace);
    if (faces.some(face => face.anchorIndex !== undefined)) {
      cellFaces.push(...faces);
    } else {
      wholeBlocks.push(cells[0]);
    }
  }

  // A block shares every vertex that a neighbouring cell has on its edge, or the edge would crack.
  const cellVertices = new Set(cellFaces.flatMap(face => face.sampleIndices));
  const blockFaces = wholeBlocks.map(block => ({
    sampleIndices: listPerimeter(block, BLOCK_SIZE, shape.width).filter(
      (sampleIndex, step) =>
        step % BLOCK_SIZE === 0 || cellVertices.has(sampleIndex),
    ),
  }));
  return [...blockFaces, ...cellFaces];
}

/** Faces of later bones are drawn in front. */
function triangulateFaces(
  faces: Face[],
  grid: SampleGrid,
  weights: Influence[][],
): SkinMesh {
  const mesh: SkinMesh = {
    restPositions: [],
    influences: [],
    triangleIndices: [],
  };
  const vertexIndices = new Map<number, number>();
  const getVertexIndex = (sampleIndex: number, weightIndex: number): number => {
    const vertexId = sampleIndex * weights.length + weightIndex;
    let vertexIndex = vertexIndices.get(vertexId);
    if (vertexIndex === undefined) {
      vertexIndex = vertexIndices.size;
      vertexIndices.set(vertexId, vertexIndex);
      mesh.restPositions.push(
        convertFromGrid(grid, getPixelPosition(grid, sampleIndex)),
      );
      mesh.influences.push(weights[weightIndex]);
    }
    return vertexIndex;
  };
  const getDepth = (face: Face): number =>
    weights[face.anchorIndex ?? face.sampleIndices[0]][0].boneIndex;

  for (const { sampleIndices, anchorIndex } of faces.sort(
    (first, second) => getDepth(first) - getDepth(second),
  )) {
    const corners = sampleIndices.map(index =>
      getVertexIndex(index, anchorIndex ?? index),
    );
    for (let corner = 2; corner < corners.length; corner++) {
      mesh.triangleIndices.push(
        corners[0],
        corners[corner - 1],
        corners[corner],
      );
    }
  }
  return mesh;
}

/** Meshes `artwork`, sampled on a skin grid, and binds it to `bones`. Returns null if either is empty. */
export function createSkinMesh(
  artwork: SampledArtwork,
  bones: readonly Bone[],
): SkinMesh | null {
  const coverage = dilateMask(createAlphaMask(artwork, 1), 1.5);
  if (bones.length === 0 || !coverage.values.includes(1)) {
    return null;
  }
  const silhouette = extractSilhouette(artwork).shape;
  const shape = silhouette.values.includes(1) ? silhouette : coverage;
  const weights = computeSkinWeights(
    shape,
    bones.map(bone => ({
      joint: convertToGrid(artwork, bone),
      tip: convertToGrid(artwork, getRestTip(bone)),
    })),
  );
  return triangulateFaces(
    listFaces(artwork, coverage, shape, weights),
    artwork,
    weights,
  );
}
