// The preview resolves class names with CSS. These tests use the runtime that phones use.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Button } from '../../src/components/controls/Button';
import { Card } from '../../src/components/layout/Card';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { renderComponent } from './render-component';

const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: 'pipe',
});

/** Lists the words of each literal className attribute, and of each other string that consists of classes. */
function listClassNames(generatedNames: string[]) {
  const source = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.tsx'))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('\n')
    // The style values 'tabular-nums' and 'ease-out' are also names of classes.
    .replace(/(fontVariant|transitionTimingFunction): .*/g, '');
  const splitMatches = (pattern: RegExp) =>
    [...source.matchAll(pattern)].map(match => match[1].split(' '));
  const classLists = splitMatches(/'([^'\n]*-[^'\n]*)'/g).filter(words =>
    words.some(word => word.includes('-') && generatedNames.includes(word)),
  );
  return [
    ...new Set(
      [...splitMatches(/[cC]lassName="([^"]+)"/g), ...classLists].flat(),
    ),
  ];
}

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

test('every class name in use has a native style', () => {
  const { rules = {} } = cssToReactNativeRuntime(css);
  const unresolvedNames = listClassNames(Object.keys(rules)).filter(
    name => !rules[name]?.n?.some(rule => rule.d?.length),
  );
  expect(unresolvedNames).toEqual([]);
});

test('a colour class follows a change of theme', () => {
  const card = <Card testID="card" />;
  renderComponent(<ThemeProvider preference="dark">{card}</ThemeProvider>);
  screen.rerender(<ThemeProvider preference="light">{card}</ThemeProvider>);
  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.card,
  });
});

test('a button combines its class names with its animated style', () => {
  renderComponent(
    <ThemeProvider preference="dark">
      <Button label="Save" />
    </ThemeProvider>,
  );
  expect(screen.getByRole('button')).toHaveStyle({
    minHeight: 52,
    backgroundColor: DARK_COLORS.accentFill,
    transform: [{ scale: 1 }],
  });
});
