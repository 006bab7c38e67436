import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { joinClassNames } from '../class-names';
import { getBasicColorName } from './color-name';
import { Touchable } from '../controls/Touchable';

export const DEFAULT_SWATCHES = [
  '#2A2440',
  '#FFFBF2',
  '#FF6B62',
  '#F28A35',
  '#FFC45C',
  '#45B8B0',
  '#8272DC',
  '#FF4FA3',
];

interface ColorSwatchesProps {
  /** Colours are `#RRGGBB`. */
  swatches?: readonly string[];
  value: string;
  onChange: (color: string) => void;
}

/** One row of colours, which scrolls where it does not fit. */
export function ColorSwatches({
  swatches = DEFAULT_SWATCHES,
  value,
  onChange,
}: ColorSwatchesProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('color.swatches')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-between"
      >
        {swatches.map(color => {
          const isSelected = color.toUpperCase() === value.toUpperCase();
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={t(`color.${getBasicColorName(color)}`)}
              aria-checked={isSelected}
              className="h-11 w-11 items-center justify-center"
              onPress={() => onChange(color)}
            >
              <View
                className={joinClassNames(
                  'rounded-full border-2 p-[3px]',
                  isSelected ? 'border-primary' : 'border-transparent',
                )}
              >
                <View
                  className="h-7 w-7 rounded-full border border-inactive"
                  style={{ backgroundColor: color }}
                />
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
