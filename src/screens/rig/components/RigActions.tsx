import BoneIcon from 'lucide-react-native/icons/bone';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smile from 'lucide-react-native/icons/smile';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPuppet } from '../../../catalog/puppets';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { useLayout } from '../../../theme/useLayout';
import type { AutoRig } from '../hooks/useAutoRig';
import { useRig, useRigView } from '../rig-context';
import { setRigMode } from '../rig-view';

interface RigActionsProps {
  autoRig: AutoRig;
}

/** The main actions of the current mode, under the inspector. */
export function RigActions({ autoRig }: RigActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { character, view, editBones } = useRig();
  const mode = useRigView(state => state.mode);
  const activeFacePart = useRigView(state => state.facePart);
  const isPosed = useRigView(state => state.testPose !== null);
  const { bones, puppetId } = character;
  const buttonProps = {
    variant: 'neutral',
    size: isCompact ? 'compact' : 'regular',
    className: 'flex-1',
  } as const;

  if (mode === 'face') {
    return (
      <SegmentedControl
        label={t('rig.face')}
        size={isCompact ? 'regular' : 'large'}
        options={[
          { value: 'mouth', label: t('rig.face.mouth'), icon: Smile },
          { value: 'eyes', label: t('rig.face.eyes'), icon: Eye },
        ]}
        value={activeFacePart}
        onChange={facePart => view.setState({ facePart })}
      />
    );
  }
  if (mode === 'test') {
    return (
      <View className="flex-row gap-3">
        <Button
          {...buttonProps}
          icon={RotateCcw}
          label={t('rig.test.reset')}
          isDisabled={!isPosed}
          onPress={() => view.setState({ testPose: null })}
        />
        <Button
          {...buttonProps}
          icon={BoneIcon}
          label={t('rig.test.exit')}
          onPress={() => setRigMode(view, 'build')}
        />
      </View>
    );
  }
  return (
    <View className="flex-row gap-3">
      {puppetId === null ? (
        <Button
          {...buttonProps}
          icon={WandSparkles}
          label={t('rig.autoRig')}
          isLoading={autoRig.isBusy}
          onPress={() => autoRig.fitTemplate('biped')}
        />
      ) : (
        <Button
          {...buttonProps}
          icon={RotateCcw}
          label={t('rig.restore')}
          onPress={() => editBones(() => getPuppet(puppetId).bones)}
        />
      )}
      <Button
        {...buttonProps}
        icon={Hand}
        label={t('rig.test')}
        isDisabled={bones.length === 0}
        onPress={() => setRigMode(view, 'test')}
      />
    </View>
  );
}
