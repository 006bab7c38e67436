import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlText } from '../../../components/text/ControlText';
import { RangeSlider } from '../../../components/slider/RangeSlider';
import type { Bone } from '../../../project/schema/bone';
import { updateBone } from '../../../rig/skeleton-edits';
import { useThrottledView } from '../hooks/useThrottledView';
import { useRig } from '../rig-context';
import { formatAngle } from '../rig-labels';

const SLIDER_STEP_DEGREES = 5;

interface AngleLimitsRowProps {
  bone: Bone;
}

export function AngleLimitsRow({
  bone,
}: AngleLimitsRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { character, view, editBones } = useRig();
  const displayedBone =
    useThrottledView(state =>
      state.draftCharacter?.bones.find(({ id }) => id === bone.id),
    ) ?? bone;

  function previewLimits([minAngle, maxAngle]: [number, number]): void {
    const bones = updateBone(character.bones, bone.id, { minAngle, maxAngle });
    view.setState({ draftCharacter: { ...character, bones } });
  }

  function commitLimits([minAngle, maxAngle]: [number, number]): void {
    editBones(bones => updateBone(bones, bone.id, { minAngle, maxAngle }));
  }

  return (
    <View className="grow justify-center px-4 pt-2.5">
      <View className="flex-row justify-between gap-2">
        <ControlText weight="medium" className="shrink">
          {t('rig.limits')}
        </ControlText>
        <ControlText weight="medium" tone="accent" isNumeric>
          {t('rig.limits.range', {
            min: formatAngle(displayedBone.minAngle),
            max: formatAngle(displayedBone.maxAngle),
          })}
        </ControlText>
      </View>
      <View className="flex-row items-center gap-1">
        <ControlText aria-hidden variant="caption">
          {formatAngle(-180)}
        </ControlText>
        <RangeSlider
          label={t('rig.limits')}
          min={-180}
          max={180}
          step={SLIDER_STEP_DEGREES}
          value={[bone.minAngle, bone.maxAngle]}
          formatValue={formatAngle}
          className="flex-1"
          onChange={previewLimits}
          onCommit={commitLimits}
        />
        <ControlText aria-hidden variant="caption">
          {formatAngle(180)}
        </ControlText>
      </View>
    </View>
  );
}
