import BoneIcon from 'lucide-react-native/icons/bone';
import Dog from 'lucide-react-native/icons/dog';
import Layers from 'lucide-react-native/icons/layers';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Smile from 'lucide-react-native/icons/smile';
import Worm from 'lucide-react-native/icons/worm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPuppet } from '../../../catalog/puppets';
import { ActionSheet } from '../../../components/modal/ActionSheet';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { Chip } from '../../../components/controls/Chip';
import { Illustration } from '../../../components/images/Illustration';
import { Row } from '../../../components/layout/Row';
import { SKELETON_KINDS } from '../../../rig/auto-rig/auto-rig';
import { listPoseHandles, type PoseHandle } from '../../../rig/pose-handles';
import type { AutoRig } from '../hooks/useAutoRig';
import { useRig, useRigView } from '../rig-context';
import { getHandleLabel } from '../rig-labels';
import { setRigMode } from '../rig-view';
import { BindingSheet } from './BindingSheet';

const TEMPLATE_ICONS = { biped: PersonStanding, quadruped: Dog, chain: Worm };

interface SkeletonCardProps {
  autoRig: AutoRig;
}

/** The inspector while no joint is selected. */
export function SkeletonCard({
  autoRig,
}: SkeletonCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { character, view } = useRig();
  const tool = useRigView(state => state.tool);
  const [openSheet, setOpenSheet] = useState<'joints' | 'bindings' | null>(
    null,
  );
  const { bones, name, puppetId } = character;
  const isDrawn = puppetId === null;
  const hasBones = bones.length > 0;
  const handles = [
    ...bones.map((_, boneIndex): PoseHandle => ({ boneIndex, end: 'joint' })),
    ...listPoseHandles(bones).filter(handle => handle.end === 'tip'),
  ];

  return (
    <>
      <Card hasSeparators className="grow">
        <View className="grow justify-center gap-0.5 px-4 pb-1 pt-2">
          {puppetId !== null && (
            <Illustration
              source={getPuppet(puppetId).portrait}
              className="mb-1.5 h-14 w-14 self-center rounded-full"
            />
          )}
          {(!hasBones || !isDrawn) && (
            <AppText variant="label" className="text-center">
              {hasBones
                ? t('rig.puppetReady', { name })
                : t(isDrawn ? 'rig.empty' : 'rig.puppetEmpty')}
            </AppText>
          )}
          <AppText variant="footnote" className="text-center">
            {t(isDrawn && !hasBones ? 'rig.empty.detail' : `rig.hint.${tool}`)}
          </AppText>
          {isDrawn && (
            <View className="flex-row gap-1.5">
              {SKELETON_KINDS.map(kind => (
                <Chip
                  key={kind}
                  size="dense"
                  icon={TEMPLATE_ICONS[kind]}
                  label={t(`rig.template.${kind}`)}
                  isDisabled={autoRig.isBusy}
                  className="shrink grow"
                  onPress={() => autoRig.fitTemplate(kind)}
                />
              ))}
            </View>
          )}
        </View>
        {isDrawn && (
          <Row
            hasChevron
            icon={Smile}
            title={t('rig.face')}
            onPress={() => setRigMode(view, 'face')}
          />
        )}
        {isDrawn && hasBones && (
          <Row
            hasChevron
            icon={Layers}
            title={t('rig.layers')}
            onPress={() => setOpenSheet('bindings')}
          />
        )}
        {hasBones && (
          <Row
            hasChevron
            icon={BoneIcon}
            title={t('rig.joints')}
            onPress={() => setOpenSheet('joints')}
          />
        )}
      </Card>
      <BindingSheet
        isVisible={openSheet === 'bindings'}
        onClose={() => setOpenSheet(null)}
      />
      <ActionSheet
        isVisible={openSheet === 'joints'}
        title={t('rig.joints')}
        actions={handles.map(handle => ({
          label: getHandleLabel(t, bones, handle),
          onPress: () => view.setState({ selectedHandle: handle }),
        }))}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
