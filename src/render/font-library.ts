import {
  type SkParagraph,
  type SkParagraphBuilder,
  Skia,
  type SkTypefaceFontProvider,
  TextAlign,
} from '@shopify/react-native-skia';
import type { AssetModule } from '../services/bundled-assets';
import type { FallbackFonts } from '../services/fallback-fonts';
import type { Services } from '../services/services';

type FontName = 'display' | 'handwriting';

const FONT_ASSETS: Record<FontName, AssetModule> = {
  display: require('../../assets/fonts/Fredoka-SemiBold.ttf'),
  handwriting: require('../../assets/fonts/PatrickHand-Regular.ttf'),
};

export interface TextStyle {
  fontName: FontName;
  fontSize: number;
  color: string;
  textAlign?: TextAlign;
  /** Line height as a multiple of `fontSize`. */
  lineHeight?: number;
  /** Truncates the text with an ellipsis instead of wrapping it. */
  isSingleLine?: boolean;
}

/** Lays out text in the bundled fonts, with system fallback for other scripts and emoji. */
export class FontLibrary {
  private readonly builders = new Map<string, SkParagraphBuilder>();
  private fallbackFamilies: string[] = [];

  constructor(
    private readonly provider: SkTypefaceFontProvider,
    private readonly fallbackFonts: FallbackFonts,
  ) {}

  /** Loads the fallback fonts that `text` needs. Await it before drawing a user's text. */
  async prepareText(text: string): Promise<void> {
    const families = await this.fallbackFonts.registerFonts(
      this.provider,
      text,
    );
    this.fallbackFamilies = [
      ...new Set([...this.fallbackFamilies, ...families]),
    ];
  }

  /** Returns a paragraph laid out at `width`. The caller disposes it. */
  createParagraph(text: string, width: number, style: TextStyle): SkParagraph {
    const { fontName, fontSize, color, lineHeight = 1.2 } = style;
    const builder = this.getBuilder(style);
    const paragraph = builder
      .pushStyle({
        color: Skia.Color(color),
        fontFamilies: [fontName, ...this.fallbackFamilies],
        fontSize,
        heightMultiplier: lineHeight,
        halfLeading: true,
      })
      .addText(text)
      .build();
    builder.reset();
    paragraph.layout(width);
    return paragraph;
  }

  /** Builders are reused because the native binding cannot dispose one. */
  private getBuilder({
    textAlign = TextAlign.Left,
    isSingleLine = false,
  }: TextStyle): SkParagraphBuilder {
    const styleKey = `${textAlign}:${isSingleLine}`;
    const builder =
      this.builders.get(styleKey) ??
      Skia.ParagraphBuilder.Make(
        { textAlign, ...(isSingleLine && { maxLines: 1, ellipsis: '…' }) },
        this.provider,
      );
    this.builders.set(styleKey, builder);
    return builder;
  }
}

export async function loadFontLibrary({
  bundledAssets,
  fallbackFonts,
}: Pick<Services, 'bundledAssets' | 'fallbackFonts'>): Promise<FontLibrary> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [fontName, asset] of Object.entries(FONT_ASSETS)) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      await bundledAssets.loadData(asset),
    );
    if (typeface === null) {
      throw new Error(`bundled font ${fontName} is not a valid typeface`);
    }
    provider.registerFont(typeface, fontName);
  }
  return new FontLibrary(provider, fallbackFonts);
}
