'worklet';

// A pixel is premultiplied RGBA, packed as 0xAABBGGRR.

/** Converts `#RRGGBB` to an opaque pixel. */
export function convertToPixel(color: string): number {
  const rgb = parseInt(color.slice(1), 16);
  return (
    (0xff000000 | ((rgb & 0xff) << 16) | (rgb & 0xff00) | (rgb >> 16)) >>> 0
  );
}

/** Converts an opaque pixel to `#RRGGBB`. */
export function convertToHexColor(pixel: number): string {
  const channels = [0, 8, 16].map(shift =>
    ((pixel >>> shift) & 0xff).toString(16).padStart(2, '0'),
  );
  return `#${channels.join('').toUpperCase()}`;
}

/** Returns the greatest difference of any channel, from 0 to 255. */
export function getPixelDifference(first: number, second: number): number {
  return Math.max(
    Math.abs((first & 0xff) - (second & 0xff)),
    Math.abs(((first >>> 8) & 0xff) - ((second >>> 8) & 0xff)),
    Math.abs(((first >>> 16) & 0xff) - ((second >>> 16) & 0xff)),
    Math.abs((first >>> 24) - (second >>> 24)),
  );
}
