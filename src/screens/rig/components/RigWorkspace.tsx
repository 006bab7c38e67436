import { View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { Screen } from '../../../components/layout/Screen';
import type { Character } from '../../../project/schema/character';
import { useLayout } from '../../../theme/useLayout';
import { RigCanvas } from '../canvas/RigCanvas';
import { useRigSession } from '../hooks/useRigSession';
import { RigContext } from '../rig-context';
import type { RigMode } from '../rig-view';
import { RigHeader } from './RigHeader';
import { RigInspector } from './RigInspector';

interface RigWorkspaceProps {
  character: Character;
  initialMode: RigMode;
}

/** The inspector has one size in every state, so the canvas never moves between two taps. */
export function RigWorkspace({
  character,
  initialMode,
}: RigWorkspaceProps): React.JSX.Element {
  const { width, height, isCompact } = useLayout();
  const session = useRigSession(character, initialMode);
  const isSideBySide = width > height;
  const stackedClassName = joinClassNames(
    'w-full max-w-[560px] self-center',
    isCompact ? 'h-[248px]' : 'h-[300px]',
  );

  return (
    <RigContext value={session}>
      <Screen variant="editor" header={<RigHeader initialMode={initialMode} />}>
        <View
          className={joinClassNames(
            'flex-1 gap-2.5 px-2 pb-1.5',
            isSideBySide && 'flex-row',
          )}
        >
          <RigCanvas />
          <View
            className={
              isSideBySide ? 'w-[350px] max-w-[52%]' : stackedClassName
            }
          >
            <RigInspector />
          </View>
        </View>
      </Screen>
    </RigContext>
  );
}
