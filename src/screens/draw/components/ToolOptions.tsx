import Lasso from 'lucide-react-native/icons/lasso';
import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { ColorSwatches } from '../../../components/color/ColorSwatches';
import { Slider } from '../../../components/slider/Slider';
import { MAX_TOLERANCE } from '../../../drawing/fill/fill-raster';
import { useDrawContext, useDrawing, useToolSettings } from '../draw-context';
import { getTool, selectColor } from '../tool-settings';
import { BrushOptions } from './BrushOptions';
import { SelectionActions } from './SelectionActions';
import { ToolHint } from './ToolHint';

export function ToolOptions(): React.JSX.Element {
  const { t } = useTranslation();
  const { toolStore } = useDrawContext();
  const settings = useToolSettings(state => state);
  const hasSelection = useDrawing(drawing => drawing.selection !== null);
  const tool = getTool(settings);

  if (tool.kind === 'eyedropper') {
    return <ToolHint icon={Pipette} message={t('draw.eyedropperHint')} />;
  }
  if (tool.kind === 'lasso') {
    return hasSelection ? (
      <SelectionActions />
    ) : (
      <ToolHint icon={Lasso} message={t('draw.lassoHint')} />
    );
  }
  return (
    <>
      {tool.kind === 'brush' ? (
        <BrushOptions style={tool.style} />
      ) : (
        <Slider
          className="px-2"
          label={t('draw.tolerance')}
          value={settings.tolerance}
          min={0}
          max={MAX_TOLERANCE}
          onCommit={tolerance => toolStore.setState({ tolerance })}
        />
      )}
      <ColorSwatches
        value={settings.color}
        onChange={color => toolStore.setState(selectColor(settings, color))}
      />
    </>
  );
}
