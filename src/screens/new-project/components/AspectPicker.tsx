import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { ControlText } from '../../../components/text/ControlText';
import { Grid } from '../../../components/layout/Grid';
import { Illustration } from '../../../components/images/Illustration';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { Tile } from '../../../components/controls/Tile';
import { type Aspect, ASPECTS } from '../../../project/schema/project';
import { useLayout } from '../../../theme/useLayout';

const SAMPLES = {
  '16:9': {
    name: 'wide',
    source: ILLUSTRATIONS.aspectWide,
    size: { width: 64, height: 36 },
  },
  '9:16': {
    name: 'vertical',
    source: ILLUSTRATIONS.aspectVertical,
    size: { width: 33, height: 58 },
  },
  '1:1': {
    name: 'square',
    source: ILLUSTRATIONS.aspectSquare,
    size: { width: 48, height: 48 },
  },
  '4:5': {
    name: 'portrait',
    source: ILLUSTRATIONS.aspectPortrait,
    size: { width: 44, height: 55 },
  },
} as const;

interface AspectPickerProps {
  value: Aspect;
  onChange: (aspect: Aspect) => void;
}

export function AspectPicker({
  value,
  onChange,
}: AspectPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  return (
    <View role="radiogroup" aria-label={t('newProject.aspect')}>
      <SectionHeading title={t('newProject.aspect')} />
      <Grid columnCount={ASPECTS.length}>
        {ASPECTS.map(aspect => {
          const { name, source, size } = SAMPLES[aspect];
          const description = t(`newProject.aspect.${name}`);
          return (
            <Tile
              key={aspect}
              label={`${aspect}, ${description}`}
              isSelected={aspect === value}
              className={
                isCompact
                  ? 'items-center pb-1.5 pt-1'
                  : 'items-center pb-3 pt-2'
              }
              onPress={() => onChange(aspect)}
            >
              <View className="h-[68px] justify-center">
                <Illustration
                  source={source}
                  resizeMode="cover"
                  className="rounded-[5px]"
                  style={size}
                />
              </View>
              <ControlText variant="label">{aspect}</ControlText>
              <ControlText variant="caption">{description}</ControlText>
            </Tile>
          );
        })}
      </Grid>
    </View>
  );
}
