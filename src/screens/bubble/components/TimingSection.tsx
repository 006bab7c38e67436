import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState, useProjectFormat } from '../../../app/useEditor';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { RangeSlider } from '../../../components/slider/RangeSlider';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { formatTimecode } from '../../../i18n/format-time';
import { useFormatters } from '../../../i18n/useFormatters';
import type { FrameRange } from '../../../project/schema/track';
import { TimingTrack } from './TimingTrack';

interface TimingSectionProps {
  range: FrameRange;
  onChange: (range: FrameRange) => void;
}

export function TimingSection({
  range,
  onChange,
}: TimingSectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { fps } = useProjectFormat();
  const durationFrames = useEditorState(state => state.scene.durationFrames);
  // The thumbs sit on frame boundaries, so the second one is after `endFrame`.
  const [start, end] = [range.startFrame, range.endFrame + 1];
  const lastBoundary = Math.max(durationFrames, end);

  function handleChange([nextStart, nextEnd]: [number, number]): void {
    const startFrame = Math.min(nextStart, lastBoundary - 1);
    onChange({ startFrame, endFrame: Math.max(startFrame, nextEnd - 1) });
  }

  return (
    <>
      <SectionHeading
        title={t('bubble.timing')}
        detail={t('bubble.duration', {
          seconds: formatNumber((end - start) / fps, 1),
        })}
      />
      <Card className="gap-2 px-3 py-3">
        <RangeSlider
          label={t('bubble.timing')}
          min={0}
          max={lastBoundary}
          value={[start, end]}
          formatValue={frame => formatTimecode(frame / fps)}
          track={<TimingTrack range={range} />}
          onChange={handleChange}
        />
        <View className="flex-row justify-between px-1">
          {[
            { label: t('bubble.start'), frame: start },
            { label: t('bubble.end'), frame: end },
          ].map(({ label, frame }) => (
            <View key={label} className="flex-row items-baseline gap-2">
              <AppText variant="footnote">{label}</AppText>
              <AppText weight="semibold" isNumeric>
                {formatTimecode(frame / fps)}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}
