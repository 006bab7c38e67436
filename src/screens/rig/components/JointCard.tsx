import Pin from 'lucide-react-native/icons/pin';
import Spline from 'lucide-react-native/icons/spline';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import type { Bone } from '../../../project/schema/bone';
import {
  isHandlePinned,
  type PoseHandle,
  setHandlePinned,
} from '../../../rig/pose-handles';
import { updateBone } from '../../../rig/skeleton-edits';
import { useRig } from '../rig-context';
import { AngleLimitsRow } from './AngleLimitsRow';
import { JointHeader } from './JointHeader';
import { SwitchCell } from './SwitchCell';

interface JointCardProps {
  handle: PoseHandle;
}

export function JointCard({ handle }: JointCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { character, editBones, triggerHaptic } = useRig();
  const bone = character.bones[handle.boneIndex];
  const changeBone = (changes: Partial<Bone>): void =>
    editBones(bones => updateBone(bones, bone.id, changes));

  function setPinned(isPinned: boolean): void {
    editBones(bones => setHandlePinned(bones, handle, isPinned));
    triggerHaptic('medium');
  }

  return (
    <Card hasSeparators className="grow">
      <JointHeader handle={handle} />
      <View className="flex-row">
        <View className="flex-[1.3] border-r border-separator">
          <SwitchCell
            icon={Pin}
            iconTone="warning"
            label={t('rig.pin')}
            value={isHandlePinned(character.bones, handle)}
            onChange={setPinned}
          />
        </View>
        <View className="flex-1">
          <SwitchCell
            icon={Spline}
            iconTone="accent"
            label={t('rig.ik')}
            value={bone.ikEnabled}
            onChange={ikEnabled => changeBone({ ikEnabled })}
          />
        </View>
      </View>
      <AngleLimitsRow bone={bone} />
      <SwitchCell
        icon={Wind}
        iconTone="success"
        label={t('rig.followThrough')}
        value={bone.hasFollowThrough}
        onChange={hasFollowThrough => changeBone({ hasFollowThrough })}
      />
    </Card>
  );
}
