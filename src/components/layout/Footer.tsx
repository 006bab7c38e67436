import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CappedFontScale } from '../text/CappedFontScale';

interface FooterProps {
  children: ReactNode;
}

/** A bar pinned under scrolling content. Its text size is capped to leave the content room. */
export function Footer({ children }: FooterProps): React.JSX.Element {
  return (
    <CappedFontScale>
      <View className="gap-2 pb-1.5 pt-2">{children}</View>
    </CappedFontScale>
  );
}
