import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../../app/useEditor';
import type { EditorState } from '../../../editor/editor';
import { listCharacters } from '../../../project/node-operations';
import type { Character } from '../../../project/schema/character';
import { hasRoles } from '../../../rig/aim-bones';
import { InspectorPanel } from '../components/InspectorPanel';
import { PanelMessage } from '../components/PanelMessage';
import { MotionPicker } from './MotionPicker';

/** Prefers the selected character, then one that can play motions. */
function findTargetCharacter({
  scene,
  selectedNodeId,
}: EditorState): Character | undefined {
  const characters = listCharacters(scene);
  return (
    characters.find(({ id }) => id === selectedNodeId) ??
    characters.find(({ bones }) => hasRoles(bones)) ??
    characters[0]
  );
}

interface MotionsPanelProps {
  onClose: () => void;
}

export function MotionsPanel({
  onClose,
}: MotionsPanelProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const character = useEditorState(findTargetCharacter);
  if (character && hasRoles(character.bones)) {
    return <MotionPicker character={character} onClose={onClose} />;
  }
  const rigState = character?.bones.length === 0 ? 'noBones' : 'noRoles';
  return (
    <InspectorPanel title={t('motions.title')} onClose={onClose}>
      {character ? (
        <PanelMessage
          title={t(`motions.${rigState}.title`, { name: character.name })}
          message={t(`motions.${rigState}.message`, { name: character.name })}
          actionLabel={t('motions.openRig')}
          onAction={() => navigate('Rig', { characterId: character.id })}
        />
      ) : (
        <PanelMessage
          title={t('motions.noCharacter.title')}
          message={t('motions.noCharacter.message')}
          actionLabel={t('motions.noCharacter.action')}
          onAction={() => navigate('PuppetLibrary')}
        />
      )}
    </InspectorPanel>
  );
}
