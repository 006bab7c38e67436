import type { ComponentProps } from 'react';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';

/** One line of text inside a control or bar whose size is constrained. */
export function ControlText(
  props: ComponentProps<typeof AppText>,
): React.JSX.Element {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      {...props}
    />
  );
}
