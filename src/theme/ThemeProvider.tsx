import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { ThemeName } from './theme-context';
import { ThemeScope } from './ThemeScope';

interface ThemeProviderProps {
  preference: ThemeName | 'system';
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): React.JSX.Element {
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = preference === 'system' ? systemTheme : preference;
  return (
    <ThemeScope theme={theme} className="flex-1 bg-background">
      <StatusBar
        barStyle={theme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeScope>
  );
}
