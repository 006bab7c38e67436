import { createContext, useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/typography';
import { joinClassNames } from '../class-names';
import { type Tone, useToneColor } from '../tone';

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};
type Weight = keyof typeof WEIGHT_CLASSES;

// The display font has one weight; Android substitutes the system font when asked for bold.
const VARIANTS = {
  display: {
    className: 'font-display text-display',
    weight: 'regular',
    tone: 'primary',
  },
  wordmark: {
    className: 'font-display text-wordmark',
    weight: 'regular',
    tone: 'primary',
  },
  displaySmall: {
    className: 'font-display text-title',
    weight: 'regular',
    tone: 'primary',
  },
  largeTitle: {
    className: 'text-display',
    weight: 'semibold',
    tone: 'primary',
  },
  title: { className: 'text-title', weight: 'bold', tone: 'primary' },
  headline: { className: 'text-headline', weight: 'semibold', tone: 'primary' },
  label: { className: 'text-body', weight: 'semibold', tone: 'primary' },
  body: { className: 'text-body', weight: 'regular', tone: 'primary' },
  footnote: {
    className: 'text-footnote',
    weight: 'regular',
    tone: 'secondary',
  },
  caption: { className: 'text-caption', weight: 'regular', tone: 'secondary' },
  tool: { className: 'text-tool', weight: 'medium', tone: 'secondary' },
} satisfies Record<string, { className: string; weight: Weight; tone: Tone }>;

/** The largest system text scale that a subtree follows. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: Weight;
  /** Uses tabular figures, so a changing number keeps its width. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  tone = VARIANTS[variant].tone,
  weight = VARIANTS[variant].weight,
  isNumeric = false,
  className,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const color = useToneColor(tone);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      // Display text is large already.
      maxFontSizeMultiplier={
        variant === 'display' || variant === 'wordmark'
          ? MAX_CHROME_FONT_SCALE
          : maxFontScale
      }
      className={joinClassNames(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        className,
      )}
      style={[{ color }, isNumeric && styles.numeric, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
