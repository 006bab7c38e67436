import { createContext, useContext } from 'react';

export type ThemeName = 'light' | 'dark';

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}
