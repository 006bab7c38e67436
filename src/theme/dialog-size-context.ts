import { createContext } from 'react';

/** The size of the tablet dialog that contains a screen, or null for a screen that fills the window. */
export const DialogSizeContext = createContext<{
  width: number;
  height: number;
} | null>(null);
