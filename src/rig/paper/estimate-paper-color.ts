import type { Point } from '../../geometry/point';
import { getPixelPosition, type Mask, type RgbaImage } from '../mask/mask';

const GRID_SIZE = { width: 16, height: 16 };

interface PaperCell extends Point {
  pixelCount: number;
  /** Red, green and blue. */
  channelSums: number[];
}

function sumPaperCells(
  { width, height, bytes }: RgbaImage,
  paper: Mask,
): PaperCell[] {
  const cells = Array.from(
    { length: GRID_SIZE.width * GRID_SIZE.height },
    (_, index) => ({
      ...getPixelPosition(GRID_SIZE, index),
      pixelCount: 0,
      channelSums: [0, 0, 0],
    }),
  );
  for (let y = 0; y < height; y += 2) {
    const rowOffset =
      Math.floor((y * GRID_SIZE.height) / height) * GRID_SIZE.width;
    for (let x = 0; x < width; x += 2) {
      const pixelIndex = y * width + x;
      if (paper.values[pixelIndex] === 1) {
        const cell =
          cells[rowOffset + Math.floor((x * GRID_SIZE.width) / width)];
        cell.pixelCount++;
        for (let channel = 0; channel < 3; channel++) {
          cell.channelSums[channel] += bytes[pixelIndex * 4 + channel];
        }
      }
    }
  }
  return cells;
}

/**
 * Returns a small image, spanning the photo, of how the paper would look without the
 * drawing. Cells that `paper` does not reach are interpolated by inverse distance.
 */
export function estimatePaperColor(photo: RgbaImage, paper: Mask): RgbaImage {
  const cells = sumPaperCells(photo, paper);
  const bytes = new Uint8Array(cells.length * 4).fill(255);
  cells.forEach(({ x, y }, cellIndex) => {
    const sums = [0, 0, 0];
    let totalWeight = 0;
    for (const source of cells) {
      const weight =
        1 / ((source.x - x) ** 2 + (source.y - y) ** 2 + 0.25) ** 2;
      totalWeight += weight * source.pixelCount;
      for (let channel = 0; channel < 3; channel++) {
        sums[channel] += weight * source.channelSums[channel];
      }
    }
    if (totalWeight > 0) {
      bytes.set(
        sums.map(sum => sum / totalWeight),
        cellIndex * 4,
      );
    }
  });
  return { ...GRID_SIZE, bytes };
}
