import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/status/EmptyState';
import type { Character } from '../../../project/schema/character';
import type { ScreenProps } from '../../../types/routes';

interface RigRequiredProps {
  /** Undefined in a scene without characters. */
  character: Character | undefined;
}

/** Its actions replace this screen, whose camera would otherwise start behind the next one. */
export function RigRequired({
  character,
}: RigRequiredProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation =
    useNavigation<ScreenProps<'MotionCapture'>['navigation']>();
  return character === undefined ? (
    <EmptyState
      title={t('capture.noCharacter.title')}
      message={t('capture.noCharacter.message')}
    >
      <Button
        label={t('capture.noCharacter.action')}
        onPress={() => navigation.replace('PuppetLibrary')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      title={t('capture.noRoles.title', { name: character.name })}
      message={t('capture.noRoles.message')}
    >
      <Button
        label={t('capture.noRoles.action')}
        onPress={() => navigation.replace('Rig', { characterId: character.id })}
      />
    </EmptyState>
  );
}
