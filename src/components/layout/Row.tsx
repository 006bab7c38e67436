import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { AppText } from '../text/AppText';
import { joinClassNames } from '../class-names';
import { Icon } from '../images/Icon';
import type { Tone } from '../tone';

interface RowProps extends Omit<ViewProps, 'children'> {
  title: string;
  subtitle?: string;
  tone?: Tone;
  subtitleTone?: Tone;
  icon?: LucideIcon;
  /** Puts the icon, in white, on a rounded square of this colour. */
  iconBackground?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** One line of a grouped card. With `onPress` the whole row is a button. */
export function Row({
  title,
  subtitle,
  tone = 'primary',
  subtitleTone,
  icon,
  iconBackground,
  leading,
  trailing,
  hasChevron = false,
  isDisabled = false,
  onPress,
  className,
  ...viewProps
}: RowProps): React.JSX.Element {
  const rowClassName = joinClassNames(
    'min-h-[52px] flex-row items-center gap-3 px-4',
    isDisabled && 'opacity-35',
    className,
  );
  const content = (
    <>
      {leading}
      {icon && (
        <View
          className="h-[30px] w-[30px] items-center justify-center rounded-thumbnail"
          style={{ backgroundColor: iconBackground }}
        >
          <Icon
            icon={icon}
            size={iconBackground ? 18 : 20}
            tone={iconBackground ? 'onFill' : tone}
          />
        </View>
      )}
      <View className="flex-1 py-2">
        <AppText weight="medium" tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone={subtitleTone}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="secondary" />}
    </>
  );
  if (!onPress) {
    return (
      <View className={rowClassName} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className={joinClassNames(rowClassName, 'active:bg-control')}
      onPress={onPress}
      {...viewProps}
    >
      {content}
    </Pressable>
  );
}
