import type { SkParagraph } from '@shopify/react-native-skia';
import type { Size } from '../geometry/rect';
import type { FontLibrary, TextStyle } from './font-library';

const SHRINK_FACTOR = 0.9;
/** A lower bound of the area that one character covers, over the square of the font size. */
const MIN_CHARACTER_AREA = 0.42;
/** Below this fraction of the maximum size, a long word is broken instead. */
const MIN_UNBROKEN_FRACTION = 0.35;

/**
 * Lays out `text` at the largest size up to `style.fontSize` at which it fits
 * without breaking a word. The caller disposes the paragraph.
 */
export function fitParagraph(
  fonts: FontLibrary,
  text: string,
  { width, height }: Size,
  style: TextStyle,
): SkParagraph {
  let fontSize = Math.min(
    style.fontSize,
    Math.sqrt((width * height) / (MIN_CHARACTER_AREA * text.length)),
  );
  while (true) {
    const paragraph = fonts.createParagraph(text, width, {
      ...style,
      fontSize,
    });
    const isWrapAccepted =
      paragraph.getMinIntrinsicWidth() <= width ||
      fontSize < style.fontSize * MIN_UNBROKEN_FRACTION;
    if ((paragraph.getHeight() <= height && isWrapAccepted) || fontSize < 1) {
      return paragraph;
    }
    paragraph.dispose();
    fontSize *= SHRINK_FACTOR;
  }
}
