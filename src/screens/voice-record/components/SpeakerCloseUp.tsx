import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { getPuppet } from '../../../catalog/puppets';
import { joinClassNames } from '../../../components/class-names';
import { Felt } from '../../../components/images/Felt';
import { Illustration } from '../../../components/images/Illustration';
import { useMeasuredSize } from '../../../components/stage/useMeasuredSize';
import { MOUTH_SHAPES } from '../../../project/schema/character';
import { useMouthShape } from '../hooks/useMouthShape';
import type { VoiceSession } from '../hooks/useVoiceSession';
import { CloseUpCanvas } from './CloseUpCanvas';

const DEFAULT_FELT_COLOR = '#F6E3A8';
const MOUTH_ILLUSTRATIONS = {
  closed: ILLUSTRATIONS.mouthClosed,
  mid: ILLUSTRATIONS.mouthMid,
  open: ILLUSTRATIONS.mouthOpen,
};

interface SpeakerCloseUpProps {
  session: VoiceSession;
}

export function SpeakerCloseUp({
  session,
}: SpeakerCloseUpProps): React.JSX.Element {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const mouthShape = useMouthShape(session);
  const { speaker } = session;
  return (
    <Felt
      accessible
      role="img"
      aria-label={t(`voice.mouth.${mouthShape}`)}
      color={
        speaker?.puppetId
          ? getPuppet(speaker.puppetId).cardColor
          : DEFAULT_FELT_COLOR
      }
      className="flex-1 rounded-canvas"
      onLayout={handleLayout}
    >
      {speaker === null ? (
        <Illustration
          source={ILLUSTRATIONS.mascot}
          className="absolute bottom-[12%] left-4 right-16 top-[12%]"
        />
      ) : (
        <View className="absolute inset-0">
          {size && (
            <CloseUpCanvas
              character={speaker}
              mouthShape={mouthShape}
              {...size}
            />
          )}
        </View>
      )}
      <View className="absolute bottom-2 right-3 top-2 items-end justify-center gap-1">
        {MOUTH_SHAPES.map(shape => (
          <View
            key={shape}
            className={joinClassNames(
              'aspect-square h-[30%] max-h-[60px] max-w-[60px] rounded-full border-4',
              shape === mouthShape
                ? 'border-accent-fill'
                : 'border-transparent',
            )}
          >
            <Illustration
              source={MOUTH_ILLUSTRATIONS[shape]}
              className="flex-1"
            />
          </View>
        ))}
      </View>
    </Felt>
  );
}
