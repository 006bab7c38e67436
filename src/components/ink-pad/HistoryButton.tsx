import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { DrawingEditor } from '../../drawing/document/drawing-editor';
import { IconButton } from '../controls/IconButton';
import { useDrawingActions } from './useDrawingActions';

interface HistoryButtonProps {
  drawingEditor: DrawingEditor;
  direction: 'undo' | 'redo';
}

export function HistoryButton({
  drawingEditor,
  direction,
}: HistoryButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const { applyEvent } = useDrawingActions(drawingEditor);
  const hasStep = useStore(
    drawingEditor.store,
    state => state[`${direction}Count`] > 0,
  );
  return (
    <IconButton
      icon={direction === 'undo' ? Undo2 : Redo2}
      variant="plain"
      label={t(`common.${direction}`)}
      isDisabled={!hasStep}
      onPress={() => applyEvent({ type: 'history', direction })}
    />
  );
}
