import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Switch } from '../../../components/controls/Switch';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow(props: SwitchRowProps): React.JSX.Element {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <AppText variant="footnote" tone="secondary" className="flex-1">
        {props.label}
      </AppText>
      <Switch {...props} />
    </View>
  );
}
