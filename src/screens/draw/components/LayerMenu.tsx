import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../../app/useEditor';
import { ActionSheet } from '../../../components/modal/ActionSheet';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { IconButton } from '../../../components/controls/IconButton';
import { PromptDialog } from '../../../components/modal/PromptDialog';
import { getActiveLayer } from '../../../drawing/document/drawing-document';
import {
  canAddLayer,
  canMergeDown,
  duplicateLayer,
  mergeLayerDown,
  updateLayer,
} from '../../../drawing/document/layer-edits';
import {
  findMergeConflict,
  type MergeConflict,
} from '../../../drawing/document/layer-placement';
import { MAX_NAME_LENGTH } from '../../../project/limits';
import { appendSuffix } from '../../../project/text';
import { useDrawContext, useDrawing } from '../draw-context';

/** Rename, duplicate and merge down, for the active layer. */
export function LayerMenu(): React.JSX.Element {
  const { t } = useTranslation();
  const editor = useEditor();
  const { applyEdit } = useDrawContext();
  const layer = useDrawing(getActiveLayer);
  const canDuplicate = useDrawing(canAddLayer);
  const canMerge = useDrawing(canMergeDown);
  const [overlay, setOverlay] = useState<'menu' | 'rename' | null>(null);
  const [mergeConflict, setMergeConflict] = useState<MergeConflict | null>(
    null,
  );

  function requestMerge(): void {
    applyEdit((drawing, rasterStore) => {
      const conflict = findMergeConflict(
        drawing,
        editor.store.getState().scene.nodes,
      );
      setMergeConflict(conflict);
      return conflict === null ? mergeLayerDown(drawing, rasterStore) : {};
    });
  }

  const actions = [
    {
      label: t('common.rename'),
      icon: Pencil,
      onPress: () => setOverlay('rename'),
    },
    {
      label: t('common.duplicate'),
      detail: canDuplicate ? undefined : t('draw.layerLimit'),
      icon: Copy,
      isDisabled: !canDuplicate,
      onPress: () =>
        applyEdit(drawing =>
          duplicateLayer(
            drawing,
            appendSuffix(layer.name, t('draw.copySuffix'), MAX_NAME_LENGTH),
          ),
        ),
    },
    {
      label: t('draw.mergeDown'),
      detail: canMerge ? undefined : t('draw.mergeDownUnavailable'),
      icon: ArrowDownToLine,
      isDisabled: !canMerge,
      onPress: requestMerge,
    },
  ];
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('draw.layerMenu')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isVisible={overlay === 'menu'}
        title={layer.name}
        actions={actions}
        onClose={() => setOverlay(null)}
      />
      <PromptDialog
        isVisible={overlay === 'rename'}
        title={t('draw.renameLayer')}
        label={t('draw.layerName')}
        initialValue={layer.name}
        maxLength={MAX_NAME_LENGTH}
        onConfirm={name => {
          setOverlay(null);
          applyEdit(drawing => updateLayer(drawing, layer.id, { name }));
        }}
        onCancel={() => setOverlay(null)}
      />
      <ConfirmDialog
        isVisible={mergeConflict !== null}
        title={t('draw.merge.title')}
        message={mergeConflict ? t(`draw.merge.${mergeConflict}`) : undefined}
        confirmLabel={t('draw.merge.confirm')}
        isDestructive={mergeConflict === 'keyframes'}
        onConfirm={() => {
          setMergeConflict(null);
          applyEdit(mergeLayerDown);
        }}
        onCancel={() => setMergeConflict(null)}
      />
    </>
  );
}
