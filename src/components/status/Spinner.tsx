import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type Tone, useToneColor } from '../tone';

interface SpinnerProps {
  size?: 'small' | 'large';
  tone?: Tone;
  label?: string;
}

export function Spinner({
  size = 'small',
  tone = 'secondary',
  label,
}: SpinnerProps): React.JSX.Element {
  const { t } = useTranslation();
  const color = useToneColor(tone);
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      size={size}
      color={color}
    />
  );
}
