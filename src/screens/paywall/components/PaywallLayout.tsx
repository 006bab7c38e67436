import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { joinClassNames } from '../../../components/class-names';
import { IconButton } from '../../../components/controls/IconButton';
import { Illustration } from '../../../components/images/Illustration';
import { Screen } from '../../../components/layout/Screen';
import { SplitScreen } from '../../../components/layout/SplitScreen';
import { useScreenInsets } from '../../../components/layout/useScreenInsets';
import { ThemeScope } from '../../../theme/ThemeScope';
import { useLayout } from '../../../theme/useLayout';
import { Benefits } from './Benefits';

const MIN_HERO_HEIGHT = 120;

interface PaywallLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/** On a phone the hero takes the height that the benefits, plans and footer leave. */
export function PaywallLayout({
  footer,
  children,
}: PaywallLayoutProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useScreenInsets();
  const { isCompact, isLandscape, margin } = useLayout();
  const hero = (
    <>
      <Illustration
        source={ILLUSTRATIONS.paywallHero}
        resizeMode="cover"
        // A short hero crops the sky and keeps the faces.
        className={joinClassNames(
          'absolute inset-x-0 bottom-0',
          isCompact ? '-top-[24%]' : 'top-0',
        )}
      />
      <ThemeScope theme="dark" className="self-start px-3 py-1.5">
        <IconButton
          icon={X}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </ThemeScope>
    </>
  );

  if (isLandscape) {
    return (
      <SplitScreen
        artwork={
          <>
            <View className="flex-1 overflow-hidden rounded-sheet pt-1.5">
              {hero}
            </View>
            <Benefits />
          </>
        }
        footer={footer}
      >
        {children}
      </SplitScreen>
    );
  }
  return (
    <Screen variant="form" hasTopInset={false} footer={footer}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        className="grow overflow-hidden rounded-b-sheet"
        style={{
          marginHorizontal: -margin,
          minHeight: insets.top + MIN_HERO_HEIGHT,
          paddingTop: insets.top,
        }}
      >
        {hero}
      </View>
      <Benefits />
      {children}
    </Screen>
  );
}
