import { ScrollView, View } from 'react-native';
import { getExistingHandle } from '../canvas/rig-model';
import { useAutoRig } from '../hooks/useAutoRig';
import { useRig, useRigView } from '../rig-context';
import { FaceCard } from './FaceCard';
import { JointCard } from './JointCard';
import { ReplaceSkeletonDialog } from './ReplaceSkeletonDialog';
import { RigActions } from './RigActions';
import { RigNotices } from './RigNotices';
import { SkeletonCard } from './SkeletonCard';
import { TestCard } from './TestCard';

/** Fills its parent. The cards scroll where they do not fit. */
export function RigInspector(): React.JSX.Element {
  const { character } = useRig();
  const mode = useRigView(view => view.mode);
  const handle = useRigView(view =>
    getExistingHandle(character, view.selectedHandle),
  );
  const autoRig = useAutoRig();

  return (
    <View className="flex-1 gap-2.5">
      <ScrollView
        key={mode}
        alwaysBounceVertical={false}
        persistentScrollbar
        className="flex-1 rounded-card"
        contentContainerClassName="grow gap-2"
      >
        {mode === 'build' && <RigNotices autoRig={autoRig} />}
        {mode === 'build' &&
          (handle === null ? (
            <SkeletonCard autoRig={autoRig} />
          ) : (
            <JointCard handle={handle} />
          ))}
        {mode === 'test' && <TestCard handle={handle} />}
        {mode === 'face' && <FaceCard />}
      </ScrollView>
      <RigActions autoRig={autoRig} />
      <ReplaceSkeletonDialog autoRig={autoRig} />
    </View>
  );
}
