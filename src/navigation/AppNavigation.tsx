import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors } from '../theme/useColors';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): React.JSX.Element {
  const { background } = useColors();
  // The navigator draws no headers, so only its background shows, during transitions.
  const theme = useMemo<Theme>(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
