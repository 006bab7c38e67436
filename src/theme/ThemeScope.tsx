import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import {
  type Colors,
  DARK_COLORS,
  getColorVariable,
  LIGHT_COLORS,
} from './colors';
import { ThemeContext, type ThemeName } from './theme-context';

function createVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, value]) => [
        getColorVariable(name),
        value,
      ]),
    ),
  );
}

const THEME_VARIABLES = {
  dark: createVariables(DARK_COLORS),
  light: createVariables(LIGHT_COLORS),
};

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  theme: ThemeName;
}

/** A view whose subtree resolves class names and `useColors` in `theme`. */
export function ThemeScope({
  theme,
  ...viewProps
}: ThemeScopeProps): React.JSX.Element {
  return (
    <ThemeContext value={theme}>
      <View {...viewProps} style={THEME_VARIABLES[theme]} />
    </ThemeContext>
  );
}
