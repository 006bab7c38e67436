import { useTranslation } from 'react-i18next';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../types/routes';
import { AboutSection } from './sections/AboutSection';
import { AccountSection } from './sections/AccountSection';
import { LeaveAccountSection } from './sections/LeaveAccountSection';
import { PreferencesSection } from './sections/PreferencesSection';
import { StorageSection } from './sections/StorageSection';
import { SubscriptionSection } from './sections/SubscriptionSection';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen
      variant="form"
      header={
        <NavigationBar title={t('settings.title')} onBack={navigation.goBack} />
      }
    >
      <AccountSection />
      <SubscriptionSection />
      <PreferencesSection />
      <StorageSection />
      <LeaveAccountSection />
      <AboutSection />
    </Screen>
  );
}
