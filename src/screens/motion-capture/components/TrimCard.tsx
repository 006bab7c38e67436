import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { ControlText } from '../../../components/text/ControlText';
import { Icon } from '../../../components/images/Icon';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { RangeSlider } from '../../../components/slider/RangeSlider';
import { formatTimecode } from '../../../i18n/format-time';
import type { CaptureSession } from '../hooks/useCaptureSession';
import type { ReviewState } from '../take-recorder';
import { PoseStrip } from './PoseStrip';

interface TrimCardProps {
  session: CaptureSession;
  review: ReviewState;
}

export function TrimCard({
  session: { character, motion, recorder },
  review: { take, stopReason },
}: TrimCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { fps } = recorder.options;
  const { keptRange } = take;
  const formatFrame = (frame: number): string => formatTimecode(frame / fps);
  return (
    <Card className="mx-2 px-4 pt-2.5">
      <View className="mb-2 flex-row items-center gap-2">
        <Icon icon={Scissors} size={16} tone="secondary" />
        <ControlText variant="label" className="flex-1">
          {t('capture.take')}
        </ControlText>
        <AppText variant="title" isNumeric>
          {formatFrame(keptRange.endFrame - keptRange.startFrame + 1)}
        </AppText>
      </View>
      <PoseStrip
        character={character}
        isMirrored={motion.target.isCharacterMirrored}
        take={take}
        player={recorder.player}
      />
      <RangeSlider
        label={t('capture.trim')}
        min={take.startFrame}
        max={take.startFrame + take.poses.length - 1}
        value={[keptRange.startFrame, keptRange.endFrame]}
        formatValue={formatFrame}
        onChange={([startFrame, endFrame]) =>
          recorder.trimTake({ startFrame, endFrame })
        }
      />
      {stopReason === 'interruption' && (
        <InlineMessage
          tone="success"
          icon={CircleCheck}
          message={t('capture.interrupted')}
          className="mb-2.5"
        />
      )}
      {stopReason === 'limit' && (
        <InlineMessage
          tone="warning"
          message={t('capture.limitReached')}
          className="mb-2.5"
        />
      )}
    </Card>
  );
}
