import { drawTexture } from '../felt/textures';
import { buildRect, CARD, type IllustrationSource } from '../toolkit';

/** A multiple of the size of every texture tile, so that the result is seamless. */
const TILE_SIZE = 360;

export default {
  viewBox: { x: 0, y: 0, width: TILE_SIZE, height: TILE_SIZE },
  pixelWidth: 512,
  // The fiber opacity suits the darkest card, so the tile works on every colour.
  draw: () => drawTexture(buildRect(0, 0, TILE_SIZE, TILE_SIZE, 0), CARD.navy),
} satisfies IllustrationSource;
