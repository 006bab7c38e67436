import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { CappedFontScale } from '../text/CappedFontScale';
import { Footer } from './Footer';
import { Screen } from './Screen';

interface SplitScreenProps {
  header?: ReactNode;
  /** Above the form, or beside it in landscape. */
  artwork: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A form with a picture. */
export function SplitScreen({
  header,
  artwork,
  footer,
  children,
}: SplitScreenProps): React.JSX.Element {
  const { isLandscape, margin } = useLayout();
  if (!isLandscape) {
    return (
      <Screen variant="form" header={header} footer={footer}>
        {artwork}
        {children}
      </Screen>
    );
  }
  return (
    <Screen>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {header}
          <View
            className="flex-1 justify-center"
            style={{ paddingHorizontal: margin }}
          >
            <CappedFontScale>{artwork}</CappedFontScale>
          </View>
        </View>
        <View className="flex-1" style={{ paddingHorizontal: margin }}>
          <ScrollView contentContainerClassName="grow justify-center pb-1">
            {children}
          </ScrollView>
          <Footer>{footer}</Footer>
        </View>
      </View>
    </Screen>
  );
}
