import FilmIcon from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlText } from '../../../components/text/ControlText';
import { Icon } from '../../../components/images/Icon';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { Tile } from '../../../components/controls/Tile';
import { type ExportPlan, getOutputFps } from '../../../export/export-plan';
import { FILM_FORMATS, type FilmFormat } from '../../../project/schema/film';

const FORMAT_ICONS = { mp4: FilmIcon, gif: Repeat, png: Images };

interface FormatPickerProps {
  plan: ExportPlan;
  isWholeCartoon: boolean;
  onChange: (format: FilmFormat) => void;
}

export function FormatPicker({
  plan,
  isWholeCartoon,
  onChange,
}: FormatPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading
        title={t('export.format')}
        detail={isWholeCartoon ? t('export.format.cartoonOnly') : undefined}
      />
      <View
        role="radiogroup"
        aria-label={t('export.format')}
        className="flex-row gap-2"
      >
        {FILM_FORMATS.map(format => {
          const name = format.toUpperCase();
          const detail = t(`export.format.${format}`, {
            fps: getOutputFps(format, plan.project.fps),
          });
          return (
            <Tile
              key={format}
              label={`${name}, ${detail}`}
              isSelected={format === plan.format}
              isDisabled={isWholeCartoon && format !== plan.format}
              className="flex-1 items-center justify-center gap-0.5 px-1 py-3"
              onPress={() => onChange(format)}
            >
              <View className="flex-row items-center gap-1.5">
                <Icon icon={FORMAT_ICONS[format]} size={17} />
                <ControlText variant="label">{name}</ControlText>
              </View>
              <ControlText variant="caption">{detail}</ControlText>
            </Tile>
          );
        })}
      </View>
    </>
  );
}
