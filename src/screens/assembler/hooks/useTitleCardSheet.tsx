import { type ReactNode, useState } from 'react';
import { useEdit } from '../../../components/hooks/useEdit';
import { putTitleCard } from '../../../project/cartoon-items';
import type { Project, TitleCard } from '../../../project/schema/project';
import { TitleCardSheet } from '../components/TitleCardSheet';

interface TitleCardEditing {
  /** Opens an existing card, or a new one that Save adds to the cartoon. */
  editTitleCard: (card: TitleCard) => void;
  titleCardSheet: ReactNode;
}

export function useTitleCardSheet(
  project: Project,
  onSaved: (cardId: string) => void,
): TitleCardEditing {
  const { editProject } = useEdit();
  const [editedCard, setEditedCard] = useState<TitleCard | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  function saveCard(card: TitleCard): void {
    if (editProject(current => putTitleCard(current, card))) {
      setIsVisible(false);
      onSaved(card.id);
    }
  }

  return {
    editTitleCard(card) {
      setEditedCard(card);
      setIsVisible(true);
    },
    titleCardSheet: editedCard && (
      <TitleCardSheet
        isVisible={isVisible}
        project={project}
        card={editedCard}
        onSave={saveCard}
        onClose={() => setIsVisible(false)}
        onHidden={() => setEditedCard(null)}
      />
    ),
  };
}
