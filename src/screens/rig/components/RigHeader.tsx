import { useNavigation } from '@react-navigation/native';
import Brush from 'lucide-react-native/icons/brush';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import { useRig, useRigView } from '../rig-context';
import { type RigMode, setRigMode } from '../rig-view';

const MODE_TITLES = {
  build: 'rig.title',
  test: 'rig.test',
  face: 'rig.face',
} as const;

interface RigHeaderProps {
  /** Back returns to this mode before it leaves the screen. */
  initialMode: RigMode;
}

export function RigHeader({ initialMode }: RigHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { character, view } = useRig();
  const mode = useRigView(state => state.mode);
  const leaveMode = (): void =>
    mode === initialMode ? navigation.goBack() : setRigMode(view, initialMode);
  useBackHandler(mode !== initialMode, leaveMode);

  return (
    <NavigationBar
      title={t(MODE_TITLES[mode])}
      subtitle={t('rig.subtitle', {
        name: character.name,
        count: character.bones.length,
      })}
      onBack={leaveMode}
      leading={
        mode === 'build' &&
        character.puppetId === null && (
          <IconButton
            icon={Brush}
            label={t('rig.editDrawing')}
            onPress={() =>
              navigation.navigate('Draw', {
                kind: 'character',
                characterId: character.id,
              })
            }
          />
        )
      }
      trailing={
        <Button
          size="compact"
          label={t('common.done')}
          onPress={mode === 'face' ? leaveMode : () => navigation.goBack()}
        />
      }
    />
  );
}
