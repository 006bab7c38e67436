import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Slider } from '../../../components/slider/Slider';
import type { FaceAttachment } from '../../../project/schema/character';
import { MAX_FACE_SCALE, MIN_FACE_SCALE } from '../../../rig/face-placement';
import { commitFacePlacement, previewFacePlacement } from '../canvas/face-tool';
import { useRig } from '../rig-context';
import { formatAngle } from '../rig-labels';

const MAX_ROTATION = 90;

interface FacePlacementSlidersProps {
  attachment: FaceAttachment;
}

export function FacePlacementSliders({
  attachment,
}: FacePlacementSlidersProps): React.JSX.Element {
  const { t } = useTranslation();
  const session = useRig();
  return (
    <View className="px-4">
      <Slider
        label={t('rig.face.size')}
        min={MIN_FACE_SCALE}
        max={MAX_FACE_SCALE}
        step={0.05}
        value={attachment.scale}
        formatValue={scale =>
          t('common.percent', { percent: Math.round(scale * 100) })
        }
        onChange={scale => previewFacePlacement(session, { scale })}
        onCommit={scale => commitFacePlacement(session, { scale })}
      />
      <Slider
        label={t('rig.face.tilt')}
        min={-MAX_ROTATION}
        max={MAX_ROTATION}
        value={attachment.rotation}
        formatValue={formatAngle}
        onChange={rotation => previewFacePlacement(session, { rotation })}
        onCommit={rotation => commitFacePlacement(session, { rotation })}
      />
    </View>
  );
}
