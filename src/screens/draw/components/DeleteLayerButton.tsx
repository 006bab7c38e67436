import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { IconButton } from '../../../components/controls/IconButton';
import { deleteLayer } from '../../../drawing/document/layer-edits';
import { wouldDeleteKeyframes } from '../../../drawing/document/layer-placement';
import { useDrawContext, useDrawing } from '../draw-context';

/** Deletes the active layer, and asks first if it has keyframes. */
export function DeleteLayerButton(): React.JSX.Element {
  const { t } = useTranslation();
  const { applyEdit } = useDrawContext();
  const canDelete = useDrawing(
    ({ layers, rasters }) => layers.length > 1 || rasters.size > 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function requestDeletion(): void {
    // The check runs in the edit queue, because an earlier edit can still change the active layer.
    applyEdit(drawing => {
      const needsConfirmation = wouldDeleteKeyframes(drawing);
      setIsConfirming(needsConfirmation);
      return needsConfirmation ? {} : deleteLayer(drawing);
    });
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('draw.deleteLayer')}
        isDisabled={!canDelete}
        onPress={requestDeletion}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('draw.delete.title')}
        message={t('draw.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          applyEdit(deleteLayer);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
