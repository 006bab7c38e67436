const BATCH_SIZE = 4;

/** Runs `task` for a few items at a time, and starts no further batch after a failure. */
export async function runInBatches<Item>(
  items: readonly Item[],
  task: (item: Item) => Promise<void>,
): Promise<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    const tasks = items
      .slice(index, index + BATCH_SIZE)
      .map(item => task(item));
    // No task is left running when the first failure is thrown.
    await Promise.allSettled(tasks);
    await Promise.all(tasks);
  }
}
