import type { ReactNode } from 'react';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';
import { MaxFontScaleContext } from './AppText';

interface CappedFontScaleProps {
  children: ReactNode;
}

/** Caps the system text size in a subtree whose text has no room to wrap. */
export function CappedFontScale({
  children,
}: CappedFontScaleProps): React.JSX.Element {
  return (
    <MaxFontScaleContext value={MAX_CHROME_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
