// Synthetic photos of a drawing on paper.
import sharp from 'sharp';

export const PHOTO_SIZE = { width: 600, height: 800 };
const FIGURE_PATH =
  'M265 270A85 85 0 1 1 335 270L370 300L500 390L480 425L365 370L365 480L410 680L355 690L300 530L245 690L190 680L235 480L235 370L120 425L100 390L230 300Z';
const FULL_RECT = 'width="600" height="800"';

export const PAPER = `<rect ${FULL_RECT} fill="#E8E2D4"/>`;
export const SHEET_ON_TABLE = `<rect ${FULL_RECT} fill="#6B4A2F"/><path d="M50 40L560 60L570 770L30 750Z" fill="#E8E2D4"/>`;
export const SHEET_ON_LIGHT_TABLE = `${PAPER}<path d="M50 40L560 60L570 770L30 750Z" fill="none" stroke="#A9A498" stroke-width="3"/>`;
export const SHEET_BESIDE_TABLE = `${PAPER}<path d="M0 0H70L40 800H0Z" fill="#3A3028"/>`;
export const SOFT_SHADOW = `<linearGradient id="light" y2="1"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.65"/></linearGradient><rect ${FULL_RECT} fill="url(#light)"/>`;
export const HARD_SHADOW =
  '<path d="M0 500L330 430L420 800H0Z" opacity="0.35"/>';
export const SIGNATURE =
  '<path d="M470 740q20-40 30 0t30-10t30 0" fill="none" stroke="#333" stroke-width="3"/>';

/** `attributes` override the SVG attributes of a dark, unfilled outline. */
export function buildFigureMarkup(attributes = '') {
  return `<g fill="none" stroke="#2B2540" stroke-width="5" stroke-linejoin="round"><path d="${FIGURE_PATH}" ${attributes}/></g>`;
}

/** Renders SVG elements, back to front. */
export function renderPhoto(...elements: string[]) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" ${FULL_RECT}>${elements.join('')}</svg>`,
    ),
  );
}
