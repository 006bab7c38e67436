import type { Easing } from '../project/schema/track';

/** Maps `t` in [0, 1] to eased progress in [0, 1]. The curves are quadratic. */
export function applyEasing(easing: Easing, t: number): number {
  switch (easing) {
    case 'linear':
      return t;
    case 'easeIn':
      return t * t;
    case 'easeOut':
      return t * (2 - t);
    case 'easeInOut':
      return t < 0.5 ? 2 * t * t : 1 - 2 * (1 - t) ** 2;
  }
}
