import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/images/Icon';
import { Sheet } from '../../../components/modal/Sheet';
import { Slider } from '../../../components/slider/Slider';
import { Touchable } from '../../../components/controls/Touchable';
import type { StrokeStyle } from '../../../drawing/stroke/live-stroke';
import { useLayout } from '../../../theme/useLayout';
import { useDrawContext } from '../draw-context';
import { BrushPreview } from './BrushPreview';
import { BrushSettings } from './BrushSettings';

/** The slider's steps, in canvas pixels. Small sizes need the finest control. */
const SIZES = [
  2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 18, 20, 22, 24, 28, 32, 36, 40, 48, 56,
  64, 72, 80, 96, 112, 128, 160, 200, 240,
];

interface BrushOptionsProps {
  style: StrokeStyle;
}

/** Size and preview. The other settings follow in landscape, which has room for them, and are otherwise in a sheet. */
export function BrushOptions({ style }: BrushOptionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { toolStore } = useDrawContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const preview = <BrushPreview style={style} />;
  const settings = <BrushSettings style={style} />;
  return (
    <>
      <View className="flex-row items-center gap-2 pl-2 pr-1.5">
        <Slider
          className="flex-1"
          label={t('draw.size')}
          value={SIZES.indexOf(style.size)}
          min={0}
          max={SIZES.length - 1}
          formatValue={index => t('draw.pixels', { size: SIZES[index] })}
          onChange={index =>
            toolStore.setState(({ sizes }) => ({
              sizes: { ...sizes, [style.brushName]: SIZES[index] },
            }))
          }
        />
        {isLandscape ? (
          preview
        ) : (
          <Touchable
            aria-label={t('draw.brushSettings')}
            className="h-11 justify-center"
            onPress={() => setIsSheetVisible(true)}
          >
            <View className="flex-row items-center gap-1 rounded-full bg-control pr-2">
              {preview}
              <Icon icon={SlidersHorizontal} size={15} />
            </View>
          </Touchable>
        )}
      </View>
      {isLandscape ? (
        <View className="px-2">{settings}</View>
      ) : (
        <Sheet
          isVisible={isSheetVisible}
          title={t(`draw.tool.${style.brushName}`)}
          trailing={preview}
          onClose={() => setIsSheetVisible(false)}
        >
          {settings}
        </Sheet>
      )}
    </>
  );
}
