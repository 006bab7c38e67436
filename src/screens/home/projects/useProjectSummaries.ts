import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useApplication } from '../../../app/useApplication';
import type { ProjectSummary } from '../../../storage/project-summary';

/** Follows storage only while Home has the focus, so that an autosave does not render the list under the editor. */
export function useProjectSummaries(): ProjectSummary[] {
  const { store } = useApplication().storage.projects;
  const [summaries, setSummaries] = useState(store.getState().summaries);
  useFocusEffect(
    useCallback(() => {
      setSummaries(store.getState().summaries);
      return store.subscribe(state => setSummaries(state.summaries));
    }, [store]),
  );
  return summaries;
}
