import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { storePose } from '../../../animation/gesture-edits';
import { samplePose } from '../../../animation/sample-pose';
import { IconButton } from '../../../components/controls/IconButton';
import { normalizeAngle } from '../../../geometry/angle';
import {
  getCharacter,
  updateCharacter,
} from '../../../project/node-operations';
import type { Scene } from '../../../project/schema/scene';
import { isHandlePinned, setHandlePinned } from '../../../rig/pose-handles';
import { setBoneAngle } from '../../../rig/set-bone-angle';
import { InspectorPanel } from '../components/InspectorPanel';
import { useEditorContext } from '../editor-context';
import type { ActiveJoint } from '../hooks/useActiveJoint';
import { selectAdjacentJoint } from '../stage/pose-tool';
import { DraftSlider } from './DraftSlider';
import { SwitchRow } from './SwitchRow';

interface JointInspectorProps {
  joint: ActiveJoint;
  onClose: () => void;
}

export function JointInspector({
  joint,
  onClose,
}: JointInspectorProps): React.JSX.Element {
  const { t } = useTranslation();
  const context = useEditorContext();
  const { handle, boneIndex, boneName } = joint;
  const { id, bones } = joint.character;
  const { minAngle, maxAngle } = bones[boneIndex];

  function setAngle(scene: Scene, frame: number, angle: number): Scene {
    return updateCharacter(scene, id, character => {
      const pose = setBoneAngle(
        bones,
        samplePose(character, frame),
        boneIndex,
        angle,
      );
      return {
        ...character,
        poseTrack: storePose(bones, character.poseTrack, frame, pose),
      };
    });
  }

  function setPinned(isPinned: boolean): void {
    context.triggerHaptic('medium');
    context.editScene(scene =>
      updateCharacter(scene, id, character => ({
        ...character,
        bones: setHandlePinned(bones, handle, isPinned),
      })),
    );
  }

  return (
    <InspectorPanel
      title={boneName}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('joint.previous')}
            onPress={() => selectAdjacentJoint(context, -1)}
          />
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label={t('joint.next')}
            onPress={() => selectAdjacentJoint(context, 1)}
          />
        </>
      }
      onClose={onClose}
    >
      {minAngle < maxAngle && (
        <DraftSlider
          label={t('joint.angle')}
          unit="°"
          min={minAngle}
          max={maxAngle}
          getValue={(scene, frame) =>
            normalizeAngle(
              samplePose(getCharacter(scene, id), frame).angles[boneIndex],
            )
          }
          setValue={setAngle}
        />
      )}
      <SwitchRow
        label={t('joint.pin')}
        value={isHandlePinned(bones, handle)}
        onChange={setPinned}
      />
    </InspectorPanel>
  );
}
