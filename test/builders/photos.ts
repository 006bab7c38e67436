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
export const HAND_SHADOW =
  '<filter id="blur"><feGaussianBlur stdDeviation="5"/></filter><path d="M380 800L330 500M420 800V480M460 800L510 500" stroke="#000" stroke-width="32" opacity="0.45" filter="url(#blur)"/>';
export const SHEET_PAST_BORDER = `<rect ${FULL_RECT} fill="#6B4A2F"/><path d="M70 -15L580 50L540 780L20 730Z" fill="#E8E2D4"/>`;
export const MARGIN_LINE =
  '<path d="M135 0L93 800" stroke="#D89098" stroke-width="2"/>';

/** Parallel printed lines, turned by `angle` degrees from the horizontal. */
export function buildRulingMarkup(angle: number) {
  const lines = Array.from(
    { length: 36 },
    (_, index) => `M-200 ${index * 28 - 100}H800`,
  );
  return `<path d="${lines.join('')}" stroke="#9DB0D0" stroke-width="1.5" transform="rotate(${angle} 300 400)"/>`;
}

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
