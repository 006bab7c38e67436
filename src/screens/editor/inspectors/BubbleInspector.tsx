import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { removeBubble } from '../../../project/bubble-operations';
import { InspectorPanel } from '../components/InspectorPanel';
import { useEditorContext } from '../editor-context';
import type { Span } from '../timeline/timeline-spans';
import { DeleteButton } from './DeleteButton';
import { formatRange } from './format-range';
import { ToolRow } from './ToolRow';
import { useNudgeTools } from './useNudgeTools';

interface BubbleInspectorProps {
  span: Span & { kind: 'bubble' };
  onClose: () => void;
}

export function BubbleInspector({
  span,
  onClose,
}: BubbleInspectorProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { format } = useEditorContext();
  const nudgeTools = useNudgeTools(span);
  const editTool = {
    label: t('editor.edit'),
    icon: Pencil,
    onPress: (): void => navigation.navigate('Bubble', { bubbleId: span.id }),
  };
  return (
    <InspectorPanel
      title={t(
        span.bubble.style === 'text'
          ? 'editor.action.text.short'
          : 'bubble.shaped.title',
      )}
      subtitle={formatRange(span.range, format.fps)}
      actions={
        <DeleteButton deleteSelection={scene => removeBubble(scene, span.id)} />
      }
      onClose={onClose}
    >
      <ToolRow tools={[editTool, ...nudgeTools]} />
    </InspectorPanel>
  );
}
