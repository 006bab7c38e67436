import Lasso from 'lucide-react-native/icons/lasso';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import {
  BRUSH_ICONS,
  BRUSH_NAMES,
} from '../../../components/ink-pad/brush-presets';
import { ToolButton } from '../../../components/controls/ToolButton';
import { useDrawContext, useToolSettings } from '../draw-context';
import { selectTool } from '../tool-settings';
import { ColorWheelIcon } from './ColorWheelIcon';

const TOOL_NAMES = [...BRUSH_NAMES, 'lasso', 'fill'] as const;
const TOOL_ICONS = { ...BRUSH_ICONS, lasso: Lasso, fill: PaintBucket };

interface ToolbarProps {
  className?: string;
  onColorPress: () => void;
}

export function Toolbar({
  className,
  onColorPress,
}: ToolbarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { toolStore } = useDrawContext();
  const toolName = useToolSettings(settings => settings.toolName);
  const color = useToolSettings(settings => settings.color);
  return (
    <View className={joinClassNames('flex-row gap-0.5 px-3 pt-2', className)}>
      {TOOL_NAMES.map(name => (
        <ToolButton
          key={name}
          className="shrink grow"
          icon={TOOL_ICONS[name]}
          label={t(`draw.tool.${name}`)}
          isSelected={name === toolName}
          onPress={() => toolStore.setState(selectTool(name))}
        />
      ))}
      <ToolButton
        className="shrink grow"
        label={t('draw.color')}
        isSelected={toolName === 'eyedropper'}
        onPress={onColorPress}
      >
        <ColorWheelIcon color={color} />
      </ToolButton>
    </View>
  );
}
