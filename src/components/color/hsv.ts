import { clampNumber } from '../../geometry/scalar';

export interface HsvColor {
  /** Degrees in [0, 360]. */
  hue: number;
  /** Percent. */
  saturation: number;
  /** Percent. */
  brightness: number;
}

/** `hex` is `#RRGGBB`. A grey has hue 0. */
export function convertHexToHsv(hex: string): HsvColor {
  const channels = [1, 3, 5].map(
    offset => parseInt(hex.slice(offset, offset + 2), 16) / 255,
  );
  const max = Math.max(...channels);
  const chroma = max - Math.min(...channels);
  if (chroma === 0) {
    return { hue: 0, saturation: 0, brightness: max * 100 };
  }
  const maxIndex = channels.indexOf(max);
  const hueOffset =
    (60 * (channels[(maxIndex + 1) % 3] - channels[(maxIndex + 2) % 3])) /
    chroma;
  return {
    hue: (maxIndex * 120 + hueOffset + 360) % 360,
    saturation: (chroma / max) * 100,
    brightness: max * 100,
  };
}

/** Returns uppercase `#RRGGBB`. */
export function convertHsvToHex({
  hue,
  saturation,
  brightness,
}: HsvColor): string {
  const channels = [5, 3, 1].map(sectorOffset => {
    const sector = (sectorOffset + hue / 60) % 6;
    const attenuation =
      (saturation / 100) * clampNumber(Math.min(sector, 4 - sector), 0, 1);
    return Math.round((255 * brightness * (1 - attenuation)) / 100);
  });
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}
