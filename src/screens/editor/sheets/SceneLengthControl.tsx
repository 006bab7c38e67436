import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { IconButton } from '../../../components/controls/IconButton';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { Slider } from '../../../components/slider/Slider';
import { clampNumber } from '../../../geometry/scalar';
import { formatDuration } from '../../../i18n/format-time';
import { getRemainingFrameCount } from '../../../project/cartoon-duration';
import { MAX_CARTOON_SECONDS } from '../../../project/limits';
import { useEditorContext } from '../editor-context';

const SLIDER_STEP_COUNT = 100;

/** The slider is logarithmic, so that both 3 seconds and 10 minutes are easy to set. */
function convertToSeconds(sliderValue: number): number {
  return Math.round(MAX_CARTOON_SECONDS ** (sliderValue / SLIDER_STEP_COUNT));
}

function convertToSliderValue(seconds: number): number {
  return (
    (SLIDER_STEP_COUNT * Math.log(Math.max(1, seconds))) /
    Math.log(MAX_CARTOON_SECONDS)
  );
}

export function SceneLengthControl(): React.JSX.Element {
  const { t } = useTranslation();
  const { format, editScene } = useEditorContext();
  const frameCount = useEditorState(state => state.scene.durationFrames);
  const remainingFrameCount = useEditorState(state =>
    getRemainingFrameCount(state.project),
  );
  const seconds = frameCount / format.fps;

  function setSeconds(nextSeconds: number): void {
    const durationFrames = clampNumber(
      nextSeconds * format.fps,
      1,
      frameCount + remainingFrameCount,
    );
    editScene(scene =>
      durationFrames === scene.durationFrames
        ? scene
        : { ...scene, durationFrames },
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Slider
          label={t('scenes.length')}
          min={0}
          max={SLIDER_STEP_COUNT}
          value={convertToSliderValue(seconds)}
          formatValue={value => formatDuration(convertToSeconds(value))}
          onCommit={value => setSeconds(convertToSeconds(value))}
          className="flex-1"
        />
        <IconButton
          icon={Minus}
          label={t('scenes.shorter')}
          isDisabled={seconds <= 1}
          onPress={() => setSeconds(Math.ceil(seconds) - 1)}
        />
        <IconButton
          icon={Plus}
          label={t('scenes.longer')}
          isDisabled={remainingFrameCount <= 0}
          onPress={() => setSeconds(Math.floor(seconds) + 1)}
        />
      </View>
      {remainingFrameCount <= 0 && (
        <InlineMessage tone="warning" message={t('limit.cartoonDuration')} />
      )}
    </>
  );
}
