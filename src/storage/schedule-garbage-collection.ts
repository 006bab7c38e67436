import type { Storage } from './storage';

export const COLLECTION_DELAY_MS = 10_000;

/** Collects once the records have been unchanged for a while, also after launch. Returns the function that stops it. */
export function scheduleGarbageCollection(storage: Storage): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => storage.collectGarbage(), COLLECTION_DELAY_MS);
  };
  const unsubscribeProjects =
    storage.projects.records.changes.subscribe(restartTimer);
  const unsubscribeFilms =
    storage.films.records.changes.subscribe(restartTimer);
  restartTimer();
  return () => {
    unsubscribeProjects();
    unsubscribeFilms();
    clearTimeout(timer);
  };
}
