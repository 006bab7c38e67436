import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { ControlText } from '../../../components/text/ControlText';
import { Illustration } from '../../../components/images/Illustration';
import { NAVIGATION_BAR_HEIGHT } from '../../../components/layout/NavigationBar';
import { useLayout } from '../../../theme/useLayout';

interface HomeHeaderProps {
  status?: ReactNode;
  /** The trailing controls. */
  children?: ReactNode;
}

export function HomeHeader({
  status,
  children,
}: HomeHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const { margin } = useLayout();
  return (
    <View
      className="flex-row items-center gap-2.5 pb-1.5"
      style={{ minHeight: NAVIGATION_BAR_HEIGHT, paddingHorizontal: margin }}
    >
      <Illustration
        source={ILLUSTRATIONS.mascotAvatar}
        className="h-11 w-11 rounded-full"
      />
      <ControlText role="heading" variant="wordmark">
        {t('home.wordmark')}
      </ControlText>
      <View className="grow">{status}</View>
      {children}
    </View>
  );
}
