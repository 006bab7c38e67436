import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionSheet,
  type SheetAction,
} from '../../../components/modal/ActionSheet';
import { Chip } from '../../../components/controls/Chip';
import { ControlText } from '../../../components/text/ControlText';
import { Icon } from '../../../components/images/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { BONE_ROLES, type BoneRole } from '../../../project/schema/bone';
import { inferRoles } from '../../../rig/infer-roles';
import {
  bindLayer,
  createRigidBinding,
  listDrawnLayers,
} from '../../../rig/layer-binding';
import type { PoseHandle } from '../../../rig/pose-handles';
import { deleteHandle, setBoneRole } from '../../../rig/skeleton-edits';
import { useRig } from '../rig-context';
import { getBindingLabel, getBoneLabel, getHandleLabel } from '../rig-labels';

interface JointHeaderProps {
  handle: PoseHandle;
}

/** Names the selected joint, and edits its bone's role and layers. */
export function JointHeader({ handle }: JointHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const { character, view, editBones, editCharacter } = useRig();
  const [openSheet, setOpenSheet] = useState<'role' | 'layers' | null>(null);
  const bone = character.bones[handle.boneIndex];
  const layers = listDrawnLayers(character).reverse();
  const boundLayers = layers.filter(layer => layer.boneId === bone.id);

  const getRoleLabel = (role: BoneRole | null): string =>
    t(role === null ? 'rig.role.none' : `editor.bone.${role}`);
  const roleActions = [null, ...BONE_ROLES].map((role): SheetAction => ({
    label: getRoleLabel(role),
    isSelected: role === bone.role,
    onPress: () => editBones(bones => setBoneRole(bones, bone.id, role)),
  }));
  const layerActions = layers.map((layer): SheetAction => {
    const isSelected = boundLayers.includes(layer);
    return {
      label: layer.name,
      detail: getBindingLabel(t, character.bones, layer),
      isSelected,
      onPress: () =>
        editCharacter(current =>
          bindLayer(
            current,
            layer.id,
            createRigidBinding(isSelected ? null : bone.id),
          ),
        ),
    };
  });

  function detectRoles(): void {
    // The bones may be reordered.
    view.setState({ selectedHandle: null });
    editBones(inferRoles);
  }

  function deleteJoint(): void {
    view.setState({
      selectedHandle: null,
      ...(character.bones.length === 1 && { tool: 'add' }),
    });
    editBones(bones => deleteHandle(bones, handle));
  }

  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-4 pr-1">
      <Touchable
        accessibilityHint={t('rig.role')}
        className="min-h-11 flex-1 justify-center"
        onPress={() => setOpenSheet('role')}
      >
        <ControlText variant="headline">
          {getHandleLabel(t, character.bones, handle)}
        </ControlText>
        <View className="flex-row items-center gap-0.5">
          <ControlText variant="caption" className="shrink">
            {getRoleLabel(bone.role)}
          </ControlText>
          <Icon icon={ChevronDown} size={14} tone="secondary" />
        </View>
      </Touchable>
      {layers.length > 0 && (
        <Chip
          size="dense"
          icon={Layers}
          trailingIcon={ChevronDown}
          label={
            boundLayers.length === 1 ? boundLayers[0].name : t('rig.layers')
          }
          className="max-w-[40%]"
          onPress={() => setOpenSheet('layers')}
        />
      )}
      <IconButton
        icon={Trash2}
        variant="plain"
        tone="secondary"
        label={t('rig.deleteJoint')}
        onPress={deleteJoint}
      />
      <ActionSheet
        isVisible={openSheet === 'role'}
        title={t('rig.role')}
        subtitle={t('rig.role.detail')}
        actions={[
          ...roleActions,
          {
            label: t('rig.role.detect'),
            icon: WandSparkles,
            onPress: detectRoles,
          },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <ActionSheet
        isVisible={openSheet === 'layers'}
        title={getBoneLabel(t, character.bones, handle.boneIndex)}
        subtitle={t('rig.boneLayers.detail')}
        actions={layerActions}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}
