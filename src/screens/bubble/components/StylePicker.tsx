import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import { ControlText } from '../../../components/text/ControlText';
import { Grid } from '../../../components/layout/Grid';
import { Icon } from '../../../components/images/Icon';
import { Tile } from '../../../components/controls/Tile';
import {
  BUBBLE_STYLES,
  type BubbleStyle,
} from '../../../project/schema/bubble';
import {
  getTailedOutline,
  listThoughtDots,
} from '../../../render/bubble-outline';
import { useColors } from '../../../theme/useColors';

const ICON_HEIGHT = 36;
const ICON_SHAPE = {
  bounds: { x: 2, y: 2, width: 40, height: 25 },
  tailX: 9,
  tailY: 34,
};

interface StyleIconProps {
  style: BubbleStyle;
}

function StyleIcon({ style }: StyleIconProps): React.JSX.Element {
  const { primary } = useColors();
  if (style === 'text') {
    return <Icon icon={CaseSensitive} size={ICON_HEIGHT} strokeWidth={1.5} />;
  }
  const shape = { ...ICON_SHAPE, style };
  const paint =
    style === 'whisper'
      ? {
          fill: 'none',
          stroke: primary,
          strokeWidth: 2,
          strokeDasharray: [4, 3],
        }
      : { fill: primary };
  return (
    <Svg width={44} height={ICON_HEIGHT}>
      <Polygon
        points={getTailedOutline(shape)
          .map(({ x, y }) => `${x},${y}`)
          .join(' ')}
        {...paint}
      />
      {listThoughtDots(shape).map(({ center, radius }) => (
        <Circle
          key={radius}
          cx={center.x}
          cy={center.y}
          r={radius}
          fill={primary}
        />
      ))}
    </Svg>
  );
}

interface StylePickerProps {
  value: BubbleStyle;
  onChange: (style: BubbleStyle) => void;
}

export function StylePicker({
  value,
  onChange,
}: StylePickerProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('bubble.style')}>
      <Grid columnCount={BUBBLE_STYLES.length} gap={6}>
        {BUBBLE_STYLES.map(style => (
          <Tile
            key={style}
            label={t(`bubble.style.${style}`)}
            isSelected={style === value}
            className="items-center gap-1 px-0.5 py-2.5"
            onPress={() => onChange(style)}
          >
            <View aria-hidden>
              <StyleIcon style={style} />
            </View>
            <ControlText
              adjustsFontSizeToFit
              variant="tool"
              tone="primary"
              weight="semibold"
            >
              {t(`bubble.style.${style}`)}
            </ControlText>
          </Tile>
        ))}
      </Grid>
    </View>
  );
}
