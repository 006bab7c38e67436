import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { useEditorContext } from '../editor-context';
import { moveSpan, type Span } from '../timeline/timeline-spans';
import type { Tool } from './ToolRow';

/** Returns the tools that move a span by one frame. */
export function useNudgeTools(span: Span): Tool[] {
  const { t } = useTranslation();
  const { editScene } = useEditorContext();
  const { startFrame } = span.range;
  return [
    {
      label: t('keys.earlier'),
      icon: ArrowLeft,
      isDisabled: startFrame === 0,
      onPress: () => editScene(scene => moveSpan(scene, span, startFrame - 1)),
    },
    {
      label: t('keys.later'),
      icon: ArrowRight,
      onPress: () => editScene(scene => moveSpan(scene, span, startFrame + 1)),
    },
  ];
}
