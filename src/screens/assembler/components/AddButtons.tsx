import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { Button } from '../../../components/controls/Button';
import { InlineMessage } from '../../../components/status/InlineMessage';
import {
  createTitleCard,
  hasOpeningTitle,
} from '../../../project/cartoon-items';
import { createScene } from '../../../project/create-project';
import type { Project, TitleCard } from '../../../project/schema/project';
import type { Scene } from '../../../project/schema/scene';
import { findExceededLimit } from '../find-exceeded-limit';

interface AddButtonsProps {
  project: Project;
  onAddScene: (scene: Scene) => void;
  onAddTitleCard: (card: TitleCard) => void;
}

export function AddButtons({
  project,
  onAddScene,
  onAddTitleCard,
}: AddButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const background = useEditorState(state => state.scene.background);
  const scene = createScene(project.fps, background);
  const card = createTitleCard(hasOpeningTitle(project) ? '' : project.title);
  const sceneLimit = findExceededLimit(project, scene);
  return (
    <View className="gap-2 pt-3">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('assembler.sceneButton')}
          aria-label={t('assembler.addScene')}
          icon={Plus}
          variant="neutral"
          size="compact"
          isDisabled={sceneLimit !== null}
          className="min-w-[48%] grow"
          onPress={() => onAddScene(scene)}
        />
        <Button
          label={t('assembler.titleCardButton')}
          aria-label={t('assembler.addTitleCard')}
          icon={Plus}
          variant="neutral"
          size="compact"
          isDisabled={findExceededLimit(project, card) !== null}
          className="min-w-[48%] grow"
          onPress={() => onAddTitleCard(card)}
        />
      </View>
      {sceneLimit !== null && (
        <InlineMessage
          message={t(`limit.${sceneLimit}`)}
          tone="warning"
          className="justify-center"
        />
      )}
    </View>
  );
}
