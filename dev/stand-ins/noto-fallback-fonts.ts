import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { FallbackFonts } from '../../src/services/fallback-fonts';

const SCRIPTS_WITH_OWN_FAMILY = [
  'Arabic',
  'Armenian',
  'Bengali',
  'Devanagari',
  'Ethiopic',
  'Georgian',
  'Hebrew',
  'Tamil',
  'Telugu',
  'Thai',
];

const CHARACTERS_BY_FAMILY: [family: string, characters: RegExp][] = [
  ['Noto Sans', /[^\s -ÿ]/u],
  ...SCRIPTS_WITH_OWN_FAMILY.map((script): [string, RegExp] => [
    `Noto Sans ${script}`,
    new RegExp(`\\p{Script=${script}}`, 'u'),
  ]),
  ['Noto Sans CJK JP', /[\u2e80-\ud7ff\uff00-\uffef]/u],
  [
    'Noto Color Emoji',
    /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u,
  ],
];

/** CanvasKit has no system fonts. `readFont` returns the font file of an installed family. */
export function createNotoFallbackFonts(
  readFont: (family: string) => Promise<Uint8Array>,
): FallbackFonts {
  const registrationsByProvider = new WeakMap<
    SkTypefaceFontProvider,
    Map<string, Promise<string>>
  >();

  async function registerFamily(
    provider: SkTypefaceFontProvider,
    family: string,
  ): Promise<string> {
    const data = Skia.Data.fromBytes(await readFont(family));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (typeface) {
      provider.registerFont(typeface, family);
    }
    return family;
  }

  return {
    registerFonts(provider, text) {
      const registrations =
        registrationsByProvider.get(provider) ??
        new Map<string, Promise<string>>();
      registrationsByProvider.set(provider, registrations);
      for (const [family, characters] of CHARACTERS_BY_FAMILY) {
        if (!registrations.has(family) && characters.test(text)) {
          registrations.set(family, registerFamily(provider, family));
        }
      }
      return Promise.all(registrations.values());
    },
  };
}
