/** A binary heap of numbers, ordered by a priority that is given with each. */
export class MinHeap {
  private readonly items: number[] = [];
  private readonly priorities: number[] = [];
  size = 0;

  pushItem(item: number, priority: number): void {
    const { items, priorities } = this;
    let index = this.size++;
    while (index > 0 && priorities[(index - 1) >> 1] > priority) {
      const parentIndex = (index - 1) >> 1;
      items[index] = items[parentIndex];
      priorities[index] = priorities[parentIndex];
      index = parentIndex;
    }
    items[index] = item;
    priorities[index] = priority;
  }

  /** Removes and returns the item with the lowest priority. `size` must be positive. */
  popItem(): number {
    const { items, priorities } = this;
    const firstItem = items[0];
    const lastIndex = --this.size;
    let index = 0;
    for (
      let childIndex = 1;
      childIndex < lastIndex;
      childIndex = 2 * index + 1
    ) {
      if (priorities[childIndex + 1] < priorities[childIndex]) {
        childIndex++;
      }
      if (priorities[childIndex] >= priorities[lastIndex]) {
        break;
      }
      items[index] = items[childIndex];
      priorities[index] = priorities[childIndex];
      index = childIndex;
    }
    items[index] = items[lastIndex];
    priorities[index] = priorities[lastIndex];
    return firstItem;
  }
}
