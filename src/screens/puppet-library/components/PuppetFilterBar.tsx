import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { useLayout } from '../../../theme/useLayout';

const FILTERS = ['all', 'free', 'pro', 'mine'] as const;
export type PuppetFilter = (typeof FILTERS)[number];

export interface PuppetFilterBarProps {
  filter: PuppetFilter;
  onFilterChange: (filter: PuppetFilter) => void;
}

export function PuppetFilterBar({
  filter,
  onFilterChange,
}: PuppetFilterBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { margin } = useLayout();
  return (
    <View
      className="flex-row flex-wrap gap-x-2 pb-1.5"
      style={{ paddingHorizontal: margin }}
    >
      {FILTERS.map(option => (
        <View key={option} className="min-w-14">
          <Chip
            label={t(`puppetLibrary.filter.${option}`)}
            isSelected={option === filter}
            onPress={() => onFilterChange(option)}
          />
        </View>
      ))}
    </View>
  );
}
