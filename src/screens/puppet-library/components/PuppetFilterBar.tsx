import Bone from 'lucide-react-native/icons/bone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ControlText } from '../../../components/ControlText';
import { Icon } from '../../../components/Icon';
import { useLayout } from '../../../theme/useLayout';

const FILTERS = ['all', 'free', 'pro'] as const;
export type PuppetFilter = (typeof FILTERS)[number];

interface PuppetFilterBarProps {
  value: PuppetFilter;
  onChange: (filter: PuppetFilter) => void;
}

export function PuppetFilterBar({
  value,
  onChange,
}: PuppetFilterBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { margin } = useLayout();
  return (
    <View
      className="flex-row items-center gap-2 pb-1.5"
      style={{ paddingHorizontal: margin }}
    >
      {FILTERS.map(filter => (
        <View key={filter} className="min-w-[60px]">
          <Chip
            label={t(`puppetLibrary.filter.${filter}`)}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        </View>
      ))}
      <View className="flex-1 flex-row items-center justify-end gap-1">
        <Icon icon={Bone} size={14} tone="secondary" />
        <ControlText variant="caption" className="shrink">
          {t('puppetLibrary.rigged')}
        </ControlText>
      </View>
    </View>
  );
}
