import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

/** Supplies the glyphs that the bundled fonts lack to Skia paragraphs. */
export interface FallbackFonts {
  /**
   * Registers the fonts that `text` needs with `provider`, each at most once. Returns the
   * families registered with it so far: list them in `fontFamilies` after the bundled family.
   */
  registerFonts(
    provider: SkTypefaceFontProvider,
    text: string,
  ): Promise<string[]>;
}
