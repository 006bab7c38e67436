import Copy from 'lucide-react-native/icons/copy';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToolButton } from '../../../components/controls/ToolButton';
import type { EditFunction } from '../../../drawing/document/drawing-editor';
import {
  cutSelectionToLayer,
  deleteSelection,
  duplicateSelection,
  flipSelection,
} from '../../../drawing/document/selection-edits';
import { getDefaultName } from '../default-names';
import { useDrawContext } from '../draw-context';

export function SelectionActions(): React.JSX.Element {
  const { t } = useTranslation();
  const { applyEdit } = useDrawContext();
  const actions: { label: string; icon: typeof Copy; edit: EditFunction }[] = [
    {
      label: t('draw.cutToLayer'),
      icon: Scissors,
      edit: drawing =>
        cutSelectionToLayer(
          drawing,
          getDefaultName(t, 'layer', drawing.layers),
        ),
    },
    { label: t('common.duplicate'), icon: Copy, edit: duplicateSelection },
    {
      label: t('draw.flipHorizontal'),
      icon: FlipVertical2,
      edit: drawing => flipSelection(drawing, 'horizontal'),
    },
    {
      label: t('draw.flipVertical'),
      icon: FlipHorizontal2,
      edit: drawing => flipSelection(drawing, 'vertical'),
    },
    { label: t('common.delete'), icon: Trash2, edit: deleteSelection },
  ];
  return (
    <View className="flex-row">
      {actions.map(({ label, icon, edit }) => (
        <ToolButton
          key={label}
          className="grow"
          variant="pill"
          icon={icon}
          label={label}
          onPress={() => applyEdit(edit)}
        />
      ))}
    </View>
  );
}
