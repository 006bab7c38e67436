/** Returns the index of the first item with the highest score, or -1 if no score exceeds -Infinity. */
export function findBestIndex<Item>(
  items: ArrayLike<Item>,
  getScore: (item: Item, index: number) => number,
): number {
  let bestIndex = -1;
  let bestScore = -Infinity;
  for (let index = 0; index < items.length; index++) {
    const score = getScore(items[index], index);
    if (score > bestScore) {
      bestIndex = index;
      bestScore = score;
    }
  }
  return bestIndex;
}

export function findBestItem<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  return items[findBestIndex(items, getScore)];
}

/** Returns the first item with the lowest distance, if that is at most `maxDistance`. */
export function findClosestItem<Item>(
  items: readonly Item[],
  getItemDistance: (item: Item) => number,
  maxDistance = Infinity,
): Item | undefined {
  return findBestItem(items, item => {
    const distance = getItemDistance(item);
    return distance <= maxDistance ? -distance : -Infinity;
  });
}
