import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinClassNames } from '../class-names';
import { ControlText } from '../text/ControlText';
import { Icon } from '../images/Icon';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';

export const NAVIGATION_BAR_HEIGHT = 54;

interface NavigationBarProps {
  title: string;
  subtitle?: string;
  /** A bar with more than one trailing control needs `leading`. */
  titleAlignment?: 'center' | 'leading';
  /** Shows a Back button. */
  onBack?: () => void;
  /** Shows a Close button. */
  onClose?: () => void;
  /** Makes the title a button, with a chevron after the subtitle. */
  onTitlePress?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  subtitle,
  titleAlignment = 'center',
  onBack,
  onClose,
  onTitlePress,
  leading,
  trailing,
}: NavigationBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const isCentered = titleAlignment === 'center';
  const sideClassName = joinClassNames(
    'flex-row items-center gap-2',
    isCentered && 'flex-1',
  );
  const titleClassName = joinClassNames(
    'min-h-11 justify-center',
    isCentered ? 'items-center' : 'flex-1',
    isCentered && (trailing ? 'max-w-[52%]' : 'max-w-[70%]'),
  );
  const titleContent = (
    <>
      <ControlText role="heading" variant="headline">
        {title}
      </ControlText>
      {subtitle ? (
        <View className="max-w-full flex-row items-center gap-0.5">
          <ControlText variant="caption" className="shrink">
            {subtitle}
          </ControlText>
          {onTitlePress && (
            <Icon icon={ChevronDown} size={14} tone="secondary" />
          )}
        </View>
      ) : null}
    </>
  );
  return (
    <View
      className="flex-row items-center gap-2 px-3 pb-1.5"
      style={{ minHeight: NAVIGATION_BAR_HEIGHT }}
    >
      <View className={sideClassName}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => onBack()}
          />
        )}
        {onClose && (
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={() => onClose()}
          />
        )}
        {leading}
      </View>
      {onTitlePress ? (
        <Touchable className={titleClassName} onPress={onTitlePress}>
          {titleContent}
        </Touchable>
      ) : (
        <View className={titleClassName}>{titleContent}</View>
      )}
      <View className={joinClassNames(sideClassName, 'justify-end')}>
        {trailing}
      </View>
    </View>
  );
}
