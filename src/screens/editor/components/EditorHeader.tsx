import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useEditorState } from '../../../app/useEditor';
import { IconButton } from '../../../components/controls/IconButton';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { listScenes } from '../../../project/cartoon-operations';
import { useEditorContext } from '../editor-context';

export function EditorHeader(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { view } = useEditorContext();
  const title = useEditorState(state => state.project.title);
  const subtitle = useEditorState(({ project, scene }) => {
    const scenes = listScenes(project);
    const position = t('scenes.position', {
      number: scenes.indexOf(scene) + 1,
      total: scenes.length,
    });
    return scene.name === '' ? position : `${position} · ${scene.name}`;
  });
  return (
    <NavigationBar
      title={title}
      subtitle={subtitle}
      titleAlignment="leading"
      onBack={navigation.goBack}
      onTitlePress={() => view.store.setState({ sheet: 'scenes', panel: null })}
      trailing={
        <>
          <IconButton
            icon={Clapperboard}
            label={t('editor.cartoon')}
            onPress={() => navigation.navigate('Assembler')}
          />
          <IconButton
            icon={Share}
            label={t('editor.export')}
            onPress={() => navigation.navigate('Export', { scope: 'scene' })}
          />
        </>
      }
    />
  );
}
