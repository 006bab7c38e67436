import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../text/AppText';
import { IconButton } from '../controls/IconButton';
import type { Tone } from '../tone';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Controls between the title and the Close button. */
  trailing?: ReactNode;
  hasGrabber?: boolean;
  onClose?: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  subtitleTone,
  trailing,
  hasGrabber = false,
  onClose,
}: SheetHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="px-4 py-1.5">
      {hasGrabber && (
        <View className="h-[5px] w-9 self-center rounded-full bg-inactive" />
      )}
      <View className="min-h-[52px] flex-row items-center gap-2">
        <View className="flex-1 py-1">
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone={subtitleTone}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
        {onClose && (
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={() => onClose()}
          />
        )}
      </View>
    </View>
  );
}
