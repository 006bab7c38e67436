import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../../app/useEditor';
import { getContentName } from '../../../components/film/content-name';
import { ReorderableList } from '../../../components/reorder/ReorderableList';
import { useEdit } from '../../../components/hooks/useEdit';
import { moveItem, setTransition } from '../../../project/cartoon-items';
import { insertContent } from '../../../project/cartoon-operations';
import type {
  CartoonContent,
  CartoonItem,
  Project,
} from '../../../project/schema/project';
import type { Scene } from '../../../project/schema/scene';
import { useLayout } from '../../../theme/useLayout';
import { useTitleCardSheet } from '../hooks/useTitleCardSheet';
import { AddButtons } from './AddButtons';
import { ItemCard } from './ItemCard';
import { ItemMenu, type ItemMenuState } from './ItemMenu';
import { SoundtrackCard } from './SoundtrackCard';
import { TransitionRow } from './TransitionRow';

interface ItemListProps {
  project: Project;
  onSelect: (contentId: string) => void;
}

export function ItemList({
  project,
  onSelect,
}: ItemListProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { margin } = useLayout();
  const editor = useEditor();
  const { editProject } = useEdit();
  const { editTitleCard, titleCardSheet } = useTitleCardSheet(
    project,
    onSelect,
  );
  const [menu, setMenu] = useState<ItemMenuState | null>(null);
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function addScene(scene: Scene): void {
    if (
      editProject(current =>
        insertContent(current, current.items.length, scene),
      )
    ) {
      onSelect(scene.id);
    }
  }

  function editContent(content: CartoonContent): void {
    if (content.kind === 'titleCard') {
      editTitleCard(content);
    } else {
      editor.selectScene(content.id);
      navigation.goBack();
    }
  }

  function renderItem(
    { content, transition }: CartoonItem,
    index: number,
    dragHandle: ReactNode,
  ): React.JSX.Element {
    const name = getContentName(project, content, t);
    return (
      <>
        <ItemCard
          project={project}
          content={content}
          dragHandle={dragHandle}
          onPress={() => {
            onSelect(content.id);
            setExpandedId(null);
            setMenu({ content, name, step: 'actions' });
          }}
        />
        {index < project.items.length - 1 && (
          <TransitionRow
            itemName={name}
            transition={transition}
            isExpanded={content.id === expandedId}
            onExpand={() => setExpandedId(content.id)}
            onChange={changed =>
              editProject(current =>
                setTransition(current, content.id, changed),
              )
            }
          />
        )}
      </>
    );
  }

  return (
    <>
      <ReorderableList
        items={project.items}
        getKey={item => item.content.id}
        getLabel={item => getContentName(project, item.content, t)}
        renderItem={renderItem}
        onReorder={(fromIndex, toIndex) =>
          editProject(current => moveItem(current, fromIndex, toIndex))
        }
        className="flex-1"
        contentContainerClassName="w-full max-w-[640px] self-center pb-3 pt-2.5"
        contentContainerStyle={{ paddingHorizontal: margin }}
        footer={
          <>
            <AddButtons
              project={project}
              onAddScene={addScene}
              onAddTitleCard={editTitleCard}
            />
            <SoundtrackCard soundtrack={project.soundtrack} />
          </>
        }
      />
      {menu && (
        <ItemMenu
          {...menu}
          project={project}
          onStepChange={step => setMenu({ ...menu, step })}
          onEdit={() => editContent(menu.content)}
        />
      )}
      {titleCardSheet}
    </>
  );
}
