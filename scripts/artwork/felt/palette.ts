import { interpolateNumber } from '../../../src/geometry/scalar';

export const FELT = {
  white: '#FFFBF2',
  cream: '#FBEFD9',
  oat: '#E9CFA2',
  lemon: '#FBCB48',
  mustard: '#F7BC3C',
  orange: '#EE7A30',
  coral: '#F2665A',
  red: '#D23F3C',
  blush: '#F7A199',
  lilac: '#B7A0E4',
  plum: '#7455AE',
  navy: '#252B5E',
  denim: '#3E74C4',
  sky: '#9BD4EA',
  teal: '#23989A',
  mint: '#A6DCC4',
  leaf: '#7DBB57',
  pine: '#3D8A58',
  toffee: '#B57846',
  bark: '#93603C',
  cocoa: '#4D302B',
} as const;

export const THREAD = {
  tan: '#C99A68',
  amber: '#B9701C',
  ice: '#8FC2DA',
  dark: '#452421',
} as const;

/** Backgrounds of puppet cards. */
export const CARD = {
  mint: '#B5E0CF',
  sky: '#A9D8EE',
  butter: '#FBE2A2',
  blush: '#F9C9BC',
  lilac: '#D3C6F0',
  navy: '#343A80',
} as const;

export const SHADOW_COLOR = '#24100C';

function parseColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

export function mixColors(from: string, to: string, ratio: number): string {
  const target = parseColor(to);
  const channels = parseColor(from).map((channel, index) =>
    Math.round(interpolateNumber(channel, target[index], ratio)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Returns a value in [0, 255]. */
export function getLuma(color: string): number {
  const [red, green, blue] = parseColor(color);
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

export function getTonalThread(feltColor: string): string {
  return mixColors(feltColor, '#FFF8EA', 0.68);
}
