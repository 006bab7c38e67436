import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorPicker } from '../../../components/color/ColorPicker';
import { ColorSwatches } from '../../../components/color/ColorSwatches';
import { IconButton } from '../../../components/controls/IconButton';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { Sheet } from '../../../components/modal/Sheet';
import { useDrawContext, useToolSettings } from '../draw-context';
import { useRecentColors } from '../hooks/useRecentColors';
import { selectColor, selectTool } from '../tool-settings';

/** Skin, hair and nature colours, which the tool panel's swatches lack. */
const EXTRA_SWATCHES = [
  '#FFDFC4',
  '#E3A876',
  '#A5693C',
  '#5B3A29',
  '#D93A3A',
  '#6DBE5B',
  '#19BDF0',
  '#9A9AA5',
];

interface ColorSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ColorSheet({
  isVisible,
  onClose,
}: ColorSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { toolStore } = useDrawContext();
  const color = useToolSettings(settings => settings.color);
  const [recentColors] = useRecentColors();

  function changeColor(nextColor: string): void {
    toolStore.setState(settings => selectColor(settings, nextColor));
  }

  function startEyedropper(): void {
    toolStore.setState(selectTool('eyedropper'));
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('draw.color')}
      isBackdropDimmed={false}
      trailing={
        <IconButton
          icon={Pipette}
          label={t('draw.eyedropper')}
          onPress={startEyedropper}
        />
      }
      onClose={onClose}
    >
      <ColorPicker
        value={color}
        swatches={EXTRA_SWATCHES}
        onCommit={changeColor}
      />
      {recentColors.length > 0 && (
        <>
          <SectionHeading title={t('draw.recentColors')} />
          <View className="max-w-full self-start">
            <ColorSwatches
              swatches={recentColors}
              value={color}
              onChange={changeColor}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
