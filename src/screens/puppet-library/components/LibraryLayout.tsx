import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { Screen } from '../../../components/layout/Screen';
import { useLayout } from '../../../theme/useLayout';

interface LibraryAction {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

interface LibraryLayoutProps {
  /** In the footer, or in the navigation bar of a landscape phone. */
  action?: LibraryAction;
  children: ReactNode;
}

export function LibraryLayout({
  action,
  children,
}: LibraryLayoutProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLandscape } = useLayout();
  const button = action && (
    <Button
      size={isLandscape ? 'compact' : 'regular'}
      className={isLandscape ? 'max-w-60' : 'w-full max-w-[480px] self-center'}
      {...action}
    />
  );
  return (
    <Screen
      header={
        <NavigationBar
          title={t('puppetLibrary.title')}
          subtitle={t('puppetLibrary.rigged')}
          trailing={isLandscape && button}
          onBack={navigation.goBack}
        />
      }
      footer={!isLandscape && button}
    >
      {children}
    </Screen>
  );
}
