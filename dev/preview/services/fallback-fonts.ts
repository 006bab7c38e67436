import { createNotoFallbackFonts } from '../../stand-ins/noto-fallback-fonts';

export const fallbackFonts = createNotoFallbackFonts(async family => {
  const response = await fetch(
    `/system-font?${new URLSearchParams({ family })}`,
  );
  return new Uint8Array(await response.arrayBuffer());
});
