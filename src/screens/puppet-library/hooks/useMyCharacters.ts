import { useQuery } from '@tanstack/react-query';
import throttle from 'lodash.throttle';
import { useState } from 'react';
import { useApplication } from '../../../app/useApplication';
import { useEditor } from '../../../app/useEditor';
import type { Character } from '../../../project/schema/character';
import { scanCharacters } from '../../../storage/scan-characters';

const PROGRESS_INTERVAL_MS = 250;

interface MyCharacters {
  /** Grows while the projects are read. */
  characters: Character[];
  isLoading: boolean;
  hasFailed: boolean;
  retryLoading: () => void;
}

export function useMyCharacters(): MyCharacters {
  const { storage } = useApplication();
  const editor = useEditor();
  const [characters, setCharacters] = useState<Character[]>([]);
  const { isFetching, isError, refetch } = useQuery({
    queryKey: ['myCharacters'],
    gcTime: 0,
    queryFn: async ({ signal }) => {
      const onProgress = throttle(setCharacters, PROGRESS_INTERVAL_MS);
      await scanCharacters(storage.projects, {
        openProject: editor.store.getState().project,
        signal,
        onProgress,
      });
      onProgress.flush();
      return null;
    },
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  return {
    characters,
    isLoading: isFetching,
    hasFailed: isError,
    retryLoading: () => refetch(),
  };
}
