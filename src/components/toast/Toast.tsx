import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { Button } from '../controls/Button';
import { joinClassNames } from '../class-names';
import { Icon } from '../images/Icon';
import { IconButton } from '../controls/IconButton';
import { NAVIGATION_BAR_HEIGHT } from '../layout/NavigationBar';
import { useScreenInsets } from '../layout/useScreenInsets';

const KIND_ICONS = {
  info: { icon: Info, tone: 'accent' },
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: CircleAlert, tone: 'danger' },
} as const;

export interface ToastContent {
  message: string;
  kind?: keyof typeof KIND_ICONS;
  action?: { label: string; onPress: () => void };
  /** Keeps the toast until it is dismissed. */
  isPersistent?: boolean;
}

interface ToastProps extends ToastContent {
  onDismiss: () => void;
}

/** Lies under the navigation bar, clear of sheets, footers and the keyboard. */
export function Toast({
  message,
  kind = 'info',
  action,
  isPersistent = false,
  onDismiss,
}: ToastProps): React.JSX.Element {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const isInteractive = isPersistent || action !== undefined;
  return (
    <View
      role="alert"
      className={joinClassNames(
        'absolute min-h-[52px] w-[92%] max-w-[480px] flex-row items-center self-center rounded-canvas border border-separator bg-card pl-4 pr-1',
        !isInteractive && 'pointer-events-none',
      )}
      style={[styles.shadow, { top: insets.top + NAVIGATION_BAR_HEIGHT + 4 }]}
    >
      <Icon {...KIND_ICONS[kind]} size={20} />
      {/* A long action wraps under the message. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <AppText
          variant="footnote"
          weight="medium"
          tone="primary"
          className="min-w-[170px] flex-1 p-2.5"
        >
          {message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="small"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
      {isInteractive && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          variant="plain"
          tone="secondary"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)' },
});
