import Film from 'lucide-react-native/icons/film';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { joinClassNames } from '../../../components/class-names';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';

type HomeTab = 'projects' | 'films';

interface HomeTabBarProps {
  tab: HomeTab;
  isInHeader: boolean;
  hasNewButton: boolean;
  onTabChange: (tab: HomeTab) => void;
  onNewProject: () => void;
}

export function HomeTabBar({
  tab,
  isInHeader,
  hasNewButton,
  onTabChange,
  onNewProject,
}: HomeTabBarProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View
      className={joinClassNames(
        'flex-row items-center gap-3',
        isInHeader ? 'shrink' : 'w-full max-w-[480px] self-center',
      )}
    >
      <SegmentedControl<HomeTab>
        label={t('home.tabs')}
        size={isInHeader ? 'regular' : 'large'}
        className={isInHeader ? 'shrink' : 'shrink grow'}
        options={[
          {
            value: 'projects',
            label: t('home.tab.projects'),
            icon: LayoutGrid,
          },
          { value: 'films', label: t('home.tab.films'), icon: Film },
        ]}
        value={tab}
        onChange={onTabChange}
      />
      {hasNewButton && (
        <Button
          label={t('home.new')}
          aria-label={t('home.newProject')}
          icon={Plus}
          size={isInHeader ? 'compact' : 'regular'}
          onPress={onNewProject}
        />
      )}
    </View>
  );
}
