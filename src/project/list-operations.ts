interface Identified {
  id: string;
}

export function getById<Item extends Identified>(
  items: readonly Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (item === undefined) {
    throw new Error(`no item has id ${id}`);
  }
  return item;
}

export function updateById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map(item => (item.id === id ? update(item) : item));
}

export function removeById<Item extends Identified>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter(item => item.id !== id);
}

export function insertAtIndex<Item>(
  items: readonly Item[],
  index: number,
  item: Item,
): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function moveToIndex<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const otherItems = items.filter((_, index) => index !== fromIndex);
  return insertAtIndex(otherItems, toIndex, items[fromIndex]);
}
