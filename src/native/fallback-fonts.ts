import type { FallbackFonts } from '../services/fallback-fonts';

/** Skia's native paragraph builder already falls back to the system font manager, glyph by glyph. */
export const fallbackFonts: FallbackFonts = { registerFonts: async () => [] };
