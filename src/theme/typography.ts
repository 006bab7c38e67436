/** Each name is both the file name, which Android resolves, and the PostScript name, which iOS resolves. */
export const FONT_FAMILIES = {
  display: 'Fredoka-SemiBold',
  handwriting: 'PatrickHand-Regular',
};

export const TYPE_SCALE = {
  display: { fontSize: 28, lineHeight: 34 },
  wordmark: { fontSize: 24, lineHeight: 30 },
  title: { fontSize: 20, lineHeight: 25 },
  headline: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 20 },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  tool: { fontSize: 11, lineHeight: 14 },
};

/** The text enlargement that WCAG requires. iOS offers more, at which single words exceed a phone's width. */
export const MAX_FONT_SCALE = 2;

/** Caps the system text size in bars and editors, where text competes with the canvas. */
export const MAX_CHROME_FONT_SCALE = 1.3;
