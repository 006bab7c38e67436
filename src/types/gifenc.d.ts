declare module 'gifenc' {
  /** Each colour is [red, green, blue]. */
  type Palette = number[][];

  export function quantize(
    rgba: Uint8Array,
    maxColorCount: number,
    options?: { format?: 'rgb565' | 'rgb444'; useSqrt?: boolean },
  ): Palette;
  export function applyPalette(rgba: Uint8Array, palette: Palette): Uint8Array;
  export function nearestColorIndex(palette: Palette, color: number[]): number;
  export function GIFEncoder(): {
    writeFrame(
      indices: Uint8Array,
      width: number,
      height: number,
      options: { palette?: Palette; delay: number },
    ): void;
    finish(): void;
    bytes(): Uint8Array;
  };
}
