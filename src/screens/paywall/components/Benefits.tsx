import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Drama from 'lucide-react-native/icons/drama';
import Music from 'lucide-react-native/icons/music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/images/Icon';
import { useThemeName } from '../../../theme/theme-context';
import { useLayout } from '../../../theme/useLayout';

const BENEFITS = [
  { name: 'puppets', icon: Drama },
  { name: 'music', icon: Music },
  { name: 'resolution', icon: Sparkles },
  { name: 'watermark', icon: BadgeCheck },
] as const;

export function Benefits(): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  // The Pro yellow has too little contrast on a light background.
  const iconTone = useThemeName() === 'dark' ? 'pro' : 'warning';
  return (
    <View
      className={
        isCompact
          ? 'items-center gap-1.5 py-2.5'
          : 'items-center gap-3 py-[18px]'
      }
    >
      <AppText
        role="heading"
        variant={isCompact ? 'wordmark' : 'display'}
        className="text-center"
      >
        {t('paywall.title')}
      </AppText>
      <View className={isCompact ? 'max-w-full gap-1' : 'max-w-full gap-3'}>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <Icon icon={icon} size={20} tone={iconTone} />
            <AppText weight="medium" className="shrink">
              {t(`paywall.benefit.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
