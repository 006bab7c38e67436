import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { applyEasing } from '../../../animation/easing';
import { ControlText } from '../../../components/text/ControlText';
import { Grid } from '../../../components/layout/Grid';
import { Tile } from '../../../components/controls/Tile';
import { type Easing, EASINGS } from '../../../project/schema/track';
import { useColors } from '../../../theme/useColors';
import { useHasSideInspector } from '../hooks/useHasSideInspector';

const CURVE_WIDTH = 44;
const CURVE_HEIGHT = 26;
const CURVE_PADDING = 4;
const SEGMENT_COUNT = 16;
const VIEW_BOX = [
  -CURVE_PADDING,
  -CURVE_PADDING,
  CURVE_WIDTH + 2 * CURVE_PADDING,
  CURVE_HEIGHT + 2 * CURVE_PADDING,
];

function getCurvePoints(easing: Easing): string {
  return Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => index / SEGMENT_COUNT,
  )
    .map(
      t => `${t * CURVE_WIDTH},${(1 - applyEasing(easing, t)) * CURVE_HEIGHT}`,
    )
    .join(' ');
}

interface EasingPickerProps {
  /** Null when the selected keyframes differ. */
  value: Easing | null;
  onChange: (easing: Easing) => void;
}

export function EasingPicker({
  value,
  onChange,
}: EasingPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const hasSideInspector = useHasSideInspector();
  return (
    <View role="radiogroup" aria-label={t('keys.easing')}>
      <Grid columnCount={hasSideInspector ? 2 : 4} gap={8}>
        {EASINGS.map(easing => {
          const color = easing === value ? colors.accentText : colors.secondary;
          const label = t(`keys.easing.${easing}`);
          return (
            <Tile
              key={easing}
              label={label}
              isSelected={easing === value}
              className="grow items-center gap-0.5 px-1 py-1.5"
              onPress={() => onChange(easing)}
            >
              <View aria-hidden>
                <Svg
                  width={VIEW_BOX[2]}
                  height={VIEW_BOX[3]}
                  viewBox={VIEW_BOX.join(' ')}
                >
                  <Polyline
                    points={getCurvePoints(easing)}
                    fill="none"
                    stroke={color}
                    strokeWidth={2}
                  />
                  <Circle cx={0} cy={CURVE_HEIGHT} r={3.5} fill={color} />
                  <Circle cx={CURVE_WIDTH} cy={0} r={3.5} fill={color} />
                </Svg>
              </View>
              <ControlText
                numberOfLines={2}
                className="text-center"
                variant="tool"
                tone="primary"
                weight="semibold"
              >
                {label}
              </ControlText>
            </Tile>
          );
        })}
      </Grid>
    </View>
  );
}
