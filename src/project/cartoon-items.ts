import { insertContent, replaceContent } from './cartoon-operations';
import { createId } from './create-id';
import { createCartoonItem } from './create-project';
import { moveToIndex } from './list-operations';
import type {
  CartoonContent,
  Project,
  TitleCard,
  Transition,
} from './schema/project';

export const TITLE_CARD_COLORS = [
  '#1F7A80',
  '#2A2440',
  '#6A58C8',
  '#C9403A',
  '#3D8A47',
  '#FFC45C',
  '#F9B8D0',
  '#FBEFD9',
];
const NEW_TITLE_CARD_SECONDS = 2;

export function createTitleCard(text: string): TitleCard {
  return {
    kind: 'titleCard',
    id: createId(),
    text,
    bgColor: TITLE_CARD_COLORS[0],
    durationSec: NEW_TITLE_CARD_SECONDS,
  };
}

/** An item takes the transition after it along. */
export function moveItem(
  project: Project,
  fromIndex: number,
  toIndex: number,
): Project {
  return { ...project, items: moveToIndex(project.items, fromIndex, toIndex) };
}

/** Sets the transition from the scene or title card `contentId` to the next item. */
export function setTransition(
  project: Project,
  contentId: string,
  transition: Transition,
): Project {
  const items = project.items.map(item =>
    item.content.id === contentId ? { ...item, transition } : item,
  );
  return { ...project, items };
}

/** Returns a cartoon of `content` alone, with the project's format and soundtrack. */
export function isolateContent(
  project: Project,
  content: CartoonContent,
): Project {
  return { ...project, items: [createCartoonItem(content)] };
}

export function hasOpeningTitle(project: Project): boolean {
  return project.items[0].content.kind === 'titleCard';
}

/** Updates `card`, or adds it: as the opening title if the cartoon has none, otherwise at the end. */
export function putTitleCard(project: Project, card: TitleCard): Project {
  const { items } = project;
  return items.some(({ content }) => content.id === card.id)
    ? replaceContent(project, card)
    : insertContent(project, hasOpeningTitle(project) ? items.length : 0, card);
}
