import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../app/useEditor';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import type { EditorState } from '../../editor/editor';
import { listCharacters } from '../../project/node-operations';
import type { Character } from '../../project/schema/character';
import { hasRoles } from '../../rig/aim-bones';
import type { ScreenProps } from '../../types/routes';
import { CameraGuard } from './components/CameraGuard';
import { CaptureStudio } from './components/CaptureStudio';
import { RigRequired } from './components/RigRequired';

/** Prefers a character whose bones have roles, and then the selected one. */
function selectCharacter({
  scene,
  selectedNodeId,
}: EditorState): Character | undefined {
  const characters = listCharacters(scene);
  const charactersWithRoles = characters.filter(({ bones }) => hasRoles(bones));
  const candidates =
    charactersWithRoles.length > 0 ? charactersWithRoles : characters;
  return candidates.find(({ id }) => id === selectedNodeId) ?? candidates[0];
}

export function MotionCaptureScreen({
  navigation,
}: ScreenProps<'MotionCapture'>): React.JSX.Element {
  const { t } = useTranslation();
  const character = useEditorState(selectCharacter);
  const canCapture = character !== undefined && hasRoles(character.bones);
  return (
    <Screen
      variant="editor"
      header={
        <NavigationBar
          title={t('capture.title')}
          subtitle={
            canCapture
              ? t('capture.subtitle', { name: character.name })
              : undefined
          }
          onClose={navigation.goBack}
        />
      }
    >
      <CameraGuard>
        {facings =>
          canCapture ? (
            <CaptureStudio character={character} facings={facings} />
          ) : (
            <RigRequired character={character} />
          )
        }
      </CameraGuard>
    </Screen>
  );
}
