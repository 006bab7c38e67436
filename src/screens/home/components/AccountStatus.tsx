import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlText } from '../../../components/ControlText';
import { StatusDot } from '../../../components/StatusDot';

export function AccountStatus(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-[5px] pt-[3px]">
      <StatusDot tone="secondary" />
      <ControlText variant="footnote" weight="medium" tone="secondary">
        {t('home.status.guest')}
      </ControlText>
    </View>
  );
}
