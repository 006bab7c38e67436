import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ControlText } from '../../../components/text/ControlText';
import { IconButton } from '../../../components/controls/IconButton';
import { SurfaceContext } from '../../../components/surface';

interface InspectorPanelProps {
  title: string;
  subtitle?: string;
  /** Plain icon buttons before the Close button. */
  actions?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  onClose?: () => void;
  children: ReactNode;
}

/** The content of the editor's inspector area. The layout supplies its card and size. */
export function InspectorPanel({
  title,
  subtitle,
  actions,
  footer,
  onClose,
  children,
}: InspectorPanelProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SurfaceContext value="card">
      <View className="min-h-12 flex-row items-center pl-4 pr-1.5 pt-1">
        <View className="flex-1 flex-row items-baseline gap-2">
          <ControlText
            role="heading"
            variant="headline"
            className="max-w-full shrink-0"
          >
            {title}
          </ControlText>
          {subtitle ? (
            <ControlText variant="footnote" tone="secondary" className="shrink">
              {subtitle}
            </ControlText>
          ) : null}
        </View>
        {actions}
        {onClose && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
      </View>
      <ScrollView contentContainerClassName="gap-1 px-4 pb-2">
        {children}
      </ScrollView>
      {footer ? <View className="gap-2 px-4 pb-1.5 pt-1">{footer}</View> : null}
    </SurfaceContext>
  );
}
