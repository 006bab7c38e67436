import { createContext, useContext } from 'react';

/** What a control lies on. Controls choose a fill that contrasts with it. */
export type Surface = 'background' | 'card' | 'tint';

export const SurfaceContext = createContext<Surface>('background');

const CONTROL_FILLS: Record<Surface, string> = {
  background: 'bg-card',
  card: 'bg-control',
  tint: 'bg-control-on-tint',
};

/** Returns the background class of an unselected control on the enclosing surface. */
export function useControlFill(): string {
  return CONTROL_FILLS[useContext(SurfaceContext)];
}
