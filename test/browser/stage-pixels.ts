import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getStage } from './editor-flows';

const SCENE_WIDTH = 1920;
const MIN_WARMTH = 90;

/**
 * Measures the orange and yellow artwork on a 16:9 stage with a black background.
 * The blue and white handles are ignored. Results are in scene units.
 */
export async function measureArtwork(
  page: Page,
): Promise<{ centerX: number; area: number }> {
  const screenshot = await (await getStage(page)).screenshot();
  const { data, info } = await sharp(screenshot)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  let pixelCount = 0;
  let sumX = 0;
  for (let index = 0; index < data.length / 3; index++) {
    if (data[3 * index] - data[3 * index + 2] > MIN_WARMTH) {
      pixelCount++;
      sumX += index % info.width;
    }
  }
  const scale = SCENE_WIDTH / info.width;
  return {
    centerX: (sumX / pixelCount) * scale,
    area: pixelCount * scale ** 2,
  };
}
