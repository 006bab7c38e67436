import { Skia } from '@shopify/react-native-skia';
import { createNotoFallbackFonts } from './noto-fallback-fonts';
import { readSystemFont } from './system-font';

test('loads no font for Latin text', async () => {
  const readFont = jest.fn(readSystemFont);
  await createNotoFallbackFonts(readFont).registerFonts(
    Skia.TypefaceFontProvider.Make(),
    'Grüße!\n',
  );
  expect(readFont).not.toHaveBeenCalled();
});

test.each([
  ['مرحبا', 'Noto Sans Arabic'],
  ['こんにちは', 'Noto Sans CJK JP'],
  ['🧵', 'Noto Color Emoji'],
])('returns a family for %s', async (text, expectedFamily) => {
  const families = await createNotoFallbackFonts(readSystemFont).registerFonts(
    Skia.TypefaceFontProvider.Make(),
    text,
  );
  expect(families).toContain(expectedFamily);
});

test('registers a family once per provider', async () => {
  const readFont = jest.fn(readSystemFont);
  const fallbackFonts = createNotoFallbackFonts(readFont);
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    ['да', 'нет'].map(text => fallbackFonts.registerFonts(provider, text)),
  );
  expect(readFont).toHaveBeenCalledTimes(1);
});
