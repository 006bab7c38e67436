import Bandage from 'lucide-react-native/icons/bandage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { useTalkingPreview } from '../hooks/useTalkingPreview';
import { setMouthCover } from '../mouth-cover';
import { useRig, useRigView } from '../rig-context';
import { FacePlacementSliders } from './FacePlacementSliders';
import { FaceSetPicker } from './FaceSetPicker';
import { MouthDrawingSheet } from './MouthDrawingSheet';
import { SwitchCell } from './SwitchCell';

export function FaceCard(): React.JSX.Element {
  const { t } = useTranslation();
  const { character, images, editCharacter } = useRig();
  const part = useRigView(view => view.facePart);
  const [isDrawingMouths, setIsDrawingMouths] = useState(false);
  const attachment = character[part];
  useTalkingPreview();

  return (
    <>
      <Card hasSeparators className="grow">
        <View className="grow pt-2">
          <FaceSetPicker
            key={part}
            part={part}
            onDrawMouths={() => setIsDrawingMouths(true)}
          />
          <View className="grow justify-center px-4 py-1.5">
            <AppText
              variant={attachment === null ? 'label' : 'footnote'}
              className="text-center"
            >
              {t(
                attachment === null
                  ? `rig.face.${part}.empty`
                  : 'rig.face.hint',
              )}
            </AppText>
          </View>
        </View>
        {attachment && <FacePlacementSliders attachment={attachment} />}
        {part === 'mouth' && character.mouth && images && (
          <SwitchCell
            icon={Bandage}
            iconTone="secondary"
            label={t('rig.face.cover')}
            value={character.mouth.coverColor !== null}
            onChange={hasCover =>
              editCharacter(current => setMouthCover(current, hasCover, images))
            }
          />
        )}
      </Card>
      {isDrawingMouths && (
        <MouthDrawingSheet onHidden={() => setIsDrawingMouths(false)} />
      )}
    </>
  );
}
