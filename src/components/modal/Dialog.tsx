import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../text/AppText';
import { Button } from '../controls/Button';
import { FormScrollView } from '../layout/FormScrollView';
import { useScreenInsets } from '../layout/useScreenInsets';

export interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** The card of ConfirmDialog and PromptDialog. Buttons that do not fit side by side are stacked. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: DialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  return (
    <View
      className="w-[88%] max-w-[380px] shrink self-center rounded-sheet bg-card"
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
    >
      <FormScrollView contentClassName="gap-3 p-5">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {message ? <AppText tone="secondary">{message}</AppText> : null}
        {children}
        <View className="flex-row flex-wrap-reverse gap-2 pt-2">
          <View className="min-w-[45%] max-w-full grow">
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              size="compact"
              onPress={() => onCancel()}
            />
          </View>
          <View className="min-w-[45%] max-w-full grow">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              size="compact"
              isDisabled={isConfirmDisabled}
              isLoading={isLoading}
              onPress={() => onConfirm()}
            />
          </View>
        </View>
      </FormScrollView>
    </View>
  );
}
