import { useTranslation } from 'react-i18next';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { InlineSheet } from '../../../components/modal/InlineSheet';
import { ReorderableList } from '../../../components/reorder/ReorderableList';
import { canAddLayer, moveLayer } from '../../../drawing/document/layer-edits';
import { useDrawContext, useDrawing } from '../draw-context';
import { LayerPanelHeader } from './LayerPanelHeader';
import { LayerRow } from './LayerRow';

interface LayerPanelProps {
  className: string;
  /** Shows a grabber, and is called when the header is dragged down. */
  onClose?: () => void;
}

export function LayerPanel({
  className,
  onClose,
}: LayerPanelProps): React.JSX.Element {
  const { t } = useTranslation();
  const { applyEdit } = useDrawContext();
  const isFull = useDrawing(drawing => !canAddLayer(drawing));
  const frontToBackLayers = [
    ...useDrawing(drawing => drawing.layers),
  ].reverse();
  return (
    <InlineSheet isScrollable={false} className={className}>
      <LayerPanelHeader onClose={onClose} />
      {isFull && (
        <InlineMessage
          tone="warning"
          message={t('draw.layerLimit')}
          className="px-4 pb-2"
        />
      )}
      <ReorderableList
        className="flex-1"
        contentContainerClassName="px-2"
        items={frontToBackLayers}
        getKey={layer => layer.id}
        getLabel={layer => layer.name}
        renderItem={(layer, _index, dragHandle) => (
          <LayerRow layer={layer} dragHandle={dragHandle} />
        )}
        onReorder={(fromIndex, toIndex) =>
          applyEdit(drawing =>
            moveLayer(
              drawing,
              frontToBackLayers[fromIndex].id,
              frontToBackLayers.length - 1 - toIndex,
            ),
          )
        }
      />
    </InlineSheet>
  );
}
