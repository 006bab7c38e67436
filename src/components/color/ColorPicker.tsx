import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../text/AppText';
import { Badge } from '../status/Badge';
import { GradientTrack } from './GradientTrack';
import { convertHexToHsv, convertHsvToHex, type HsvColor } from './hsv';
import { ColorSwatches } from './ColorSwatches';
import { Slider } from '../slider/Slider';

const CHANNELS = [
  { name: 'hue', max: 360, unit: '°' },
  { name: 'saturation', max: 100, unit: '%' },
  { name: 'brightness', max: 100, unit: '%' },
] as const;
const HUE_GRADIENT = [0, 60, 120, 180, 240, 300, 360].map(hue =>
  convertHsvToHex({ hue, saturation: 100, brightness: 100 }),
);

function getChannelGradient(
  color: HsvColor,
  channel: keyof HsvColor,
): string[] {
  return channel === 'hue'
    ? HUE_GRADIENT
    : [0, 100].map(percent =>
        convertHsvToHex({ ...color, [channel]: percent }),
      );
}

interface ColorPickerProps {
  /** Colours are `#RRGGBB`. */
  value: string;
  swatches?: readonly string[];
  /** Called for each new colour, also during a drag. */
  onChange?: (color: string) => void;
  /** Called once per completed choice. */
  onCommit?: (color: string) => void;
}

export function ColorPicker({
  value,
  swatches,
  onChange,
  onCommit,
}: ColorPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  // The HSV colour is state because a grey or black `value` has no hue to derive.
  const [color, setColor] = useState(() => convertHexToHsv(value));
  const [previousValue, setPreviousValue] = useState(value);
  const hex = convertHsvToHex(color);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value.toUpperCase() !== hex) {
      setColor(convertHexToHsv(value));
    }
  }

  function changeColor(changedColor: HsvColor): void {
    setColor(changedColor);
    onChange?.(convertHsvToHex(changedColor));
  }

  function selectSwatch(swatch: string): void {
    changeColor(convertHexToHsv(swatch));
    onCommit?.(swatch);
  }

  return (
    <View className="gap-2">
      <View
        className="h-14 items-end justify-end rounded-card border border-separator p-2"
        style={{ backgroundColor: hex }}
      >
        <Badge label={hex} />
      </View>
      <ColorSwatches swatches={swatches} value={hex} onChange={selectSwatch} />
      {CHANNELS.map(({ name, max, unit }) => (
        <View key={name} className="px-1">
          <AppText aria-hidden variant="footnote">
            {t(`color.${name}`)}
          </AppText>
          <Slider
            label={t(`color.${name}`)}
            isTextHidden
            value={color[name]}
            min={0}
            max={max}
            formatValue={amount => `${Math.round(amount)}${unit}`}
            track={<GradientTrack colors={getChannelGradient(color, name)} />}
            onChange={amount => changeColor({ ...color, [name]: amount })}
            onCommit={amount =>
              onCommit?.(convertHsvToHex({ ...color, [name]: amount }))
            }
          />
        </View>
      ))}
    </View>
  );
}
