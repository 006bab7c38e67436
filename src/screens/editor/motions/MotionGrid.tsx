import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOTION_PRESETS, type MotionPreset } from '../../../catalog/motions';
import { ControlText } from '../../../components/text/ControlText';
import { Felt } from '../../../components/images/Felt';
import { Grid } from '../../../components/layout/Grid';
import { Radio } from '../../../components/controls/Radio';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { Tile } from '../../../components/controls/Tile';
import type { Rect } from '../../../geometry/rect';
import { clampNumber, roundNumber } from '../../../geometry/scalar';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../i18n/useLanguage';
import type { Character } from '../../../project/schema/character';
import { MotionFigures } from './MotionFigures';

const GAP = 8;
const MIN_TILE_WIDTH = 102;
const PHONE_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 5;
const PICTURE_HEIGHT = 98;
const LABEL_HEIGHT = 30;
const FELT_COLORS = ['#A9D8F0', '#FBE3A2', '#B4E0CC', '#D5C6EC'];

function getColumnCount(gridWidth: number): number {
  return clampNumber(
    Math.floor((gridWidth + GAP) / (MIN_TILE_WIDTH + GAP)),
    1,
    MAX_COLUMN_COUNT,
  );
}

function listPictureRects(gridWidth: number, columnCount: number): Rect[] {
  const width = (gridWidth - GAP * (columnCount - 1)) / columnCount;
  return MOTION_PRESETS.map((_, index) => ({
    x: (index % columnCount) * (width + GAP),
    y: Math.floor(index / columnCount) * (PICTURE_HEIGHT + LABEL_HEIGHT + GAP),
    width,
    height: PICTURE_HEIGHT,
  }));
}

interface MotionGridProps {
  character: Character;
  selectedPreset: MotionPreset;
  getDurationSeconds: (preset: MotionPreset) => number;
  onSelect: (preset: MotionPreset) => void;
}

export function MotionGrid({
  character,
  selectedPreset,
  getDurationSeconds,
  onSelect,
}: MotionGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const language = useLanguage();
  const [size, handleLayout] = useMeasuredSize();
  const columnCount = size ? getColumnCount(size.width) : PHONE_COLUMN_COUNT;
  const pictureRects = useMemo(
    () => size && listPictureRects(size.width, columnCount),
    [size, columnCount],
  );

  return (
    <View
      role="radiogroup"
      aria-label={t('motions.title')}
      onLayout={handleLayout}
    >
      <Grid columnCount={columnCount} gap={GAP}>
        {MOTION_PRESETS.map((preset, index) => (
          <Tile
            key={preset.id}
            label={preset.title[language]}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(preset)}
          >
            <Felt
              color={FELT_COLORS[index % FELT_COLORS.length]}
              className="items-end p-1.5"
              style={{ height: PICTURE_HEIGHT }}
            >
              {preset === selectedPreset && <Radio isSelected />}
            </Felt>
            <View
              className="flex-row items-center justify-between gap-1 px-2"
              style={{ height: LABEL_HEIGHT }}
            >
              <ControlText
                variant="footnote"
                tone="primary"
                weight="semibold"
                className="shrink"
              >
                {preset.title[language]}
              </ControlText>
              <ControlText variant="caption">
                {formatSeconds(roundNumber(getDurationSeconds(preset), 1))}
              </ControlText>
            </View>
          </Tile>
        ))}
      </Grid>
      {size && pictureRects && (
        <MotionFigures
          {...size}
          character={character}
          pictureRects={pictureRects}
        />
      )}
    </View>
  );
}
