import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Row';
import { Switch } from '../../../components/controls/Switch';
import type { StrokeStyle } from '../../../drawing/stroke/live-stroke';
import { useDrawContext, useToolSettings } from '../draw-context';
import { PercentSlider } from './PercentSlider';

const MIN_OPACITY = 0.05;

interface BrushSettingsProps {
  style: StrokeStyle;
}

export function BrushSettings({
  style,
}: BrushSettingsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { toolStore } = useDrawContext();
  const isStylusOnly = useToolSettings(settings => settings.isStylusOnly);
  return (
    <>
      <PercentSlider
        label={t('draw.opacity')}
        value={style.opacity}
        min={MIN_OPACITY}
        onChange={opacity =>
          toolStore.setState(({ opacities }) => ({
            opacities: { ...opacities, [style.brushName]: opacity },
          }))
        }
      />
      <PercentSlider
        label={t('draw.stabilizer')}
        value={style.stabilization}
        onChange={stabilization => toolStore.setState({ stabilization })}
      />
      <Row
        className="-mx-4"
        title={t('draw.stylusOnly')}
        subtitle={t('draw.stylusOnlyDetail')}
        trailing={
          <Switch
            label={t('draw.stylusOnly')}
            value={isStylusOnly}
            onChange={value => toolStore.setState({ isStylusOnly: value })}
          />
        }
      />
    </>
  );
}
