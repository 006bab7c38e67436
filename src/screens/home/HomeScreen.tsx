import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApplication } from '../../app/useApplication';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { useLayout } from '../../theme/useLayout';
import type { ScreenProps } from '../../types/routes';
import { AccountStatus } from './components/AccountStatus';
import { HomeHeader } from './components/HomeHeader';
import { HomeTabBar } from './components/HomeTabBar';
import { FilmsTab } from './films/FilmsTab';
import { ProjectsTab } from './projects/ProjectsTab';

export function HomeScreen({
  navigation,
  route,
}: ScreenProps<'Home'>): React.JSX.Element {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const hasProjects = useStore(
    useApplication().storage.projects.store,
    state => state.summaries.length > 0,
  );
  const tab = route.params?.tab ?? 'projects';

  const tabBar = (
    <HomeTabBar
      tab={tab}
      isInHeader={isLandscape}
      hasNewButton={hasProjects || tab === 'films'}
      onTabChange={selectedTab => navigation.setParams({ tab: selectedTab })}
      onNewProject={() => navigation.navigate('NewProject')}
    />
  );
  const header = (
    <HomeHeader status={<AccountStatus />}>
      {isLandscape && tabBar}
      <IconButton
        icon={Settings}
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HomeHeader>
  );
  return (
    <Screen header={header} footer={!isLandscape && tabBar}>
      {tab === 'projects' ? <ProjectsTab /> : <FilmsTab />}
    </Screen>
  );
}
