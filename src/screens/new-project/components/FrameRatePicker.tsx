import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FRAME_RATES, type FrameRate } from '../../../project/schema/project';

interface FrameRatePickerProps {
  value: FrameRate;
  onChange: (fps: FrameRate) => void;
}

export function FrameRatePicker({
  value,
  onChange,
}: FrameRatePickerProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading
        title={t('newProject.frameRate')}
        detail={t(`newProject.frameRate.${value}`)}
      />
      <SegmentedControl
        label={t('newProject.frameRate')}
        options={FRAME_RATES.map(fps => ({
          value: fps,
          label: t('newProject.fps', { fps }),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
