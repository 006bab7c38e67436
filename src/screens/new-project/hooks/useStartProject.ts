import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { createProject } from '../../../project/create-project';
import type { ProjectFormat } from '../../../project/schema/project';
import type { Background } from '../../../project/schema/scene';
import { normalizeLine } from '../../../project/text';
import { StorageFullError } from '../../../services/file-system';
import type { ScreenProps } from '../../../types/routes';

const INITIAL_BACKGROUND: Background = {
  kind: 'backdrop',
  backdropId: 'meadow',
};

const FIRST_ROUTES = {
  drawing: { name: 'Draw', params: { kind: 'character' } },
  puppet: { name: 'PuppetLibrary' },
} as const;
type CharacterSource = keyof typeof FIRST_ROUTES;

interface ProjectStart {
  /** The choice whose project is being saved. */
  pendingSource: CharacterSource | null;
  errorMessage: string | null;
  startProject: (source: CharacterSource) => Promise<void>;
}

/** Creates and opens a project, then shows the screen for its first character above the editor. */
export function useStartProject(
  navigation: ScreenProps<'NewProject'>['navigation'],
  title: string,
  format: ProjectFormat,
): ProjectStart {
  const { t } = useTranslation();
  const { storage, workspace } = useApplication();
  const [pendingSource, setPendingSource] = useState<CharacterSource | null>(
    null,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startProject(source: CharacterSource): Promise<void> {
    if (pendingSource !== null) {
      return;
    }
    setPendingSource(source);
    setErrorMessage(null);
    const project = createProject({
      ...format,
      title: normalizeLine(title) || t('newProject.untitled'),
      background: INITIAL_BACKGROUND,
    });
    try {
      await storage.projects.createProject(project);
      await workspace.openProject(project.id);
    } catch (error) {
      setErrorMessage(
        t(
          error instanceof StorageFullError
            ? 'newProject.storageFull'
            : 'newProject.saveFailed',
        ),
      );
      setPendingSource(null);
      return;
    }
    // Reusing its key keeps Home mounted.
    const homeKey = navigation.getState().routes[0].key;
    navigation.reset({
      index: 2,
      routes: [
        { name: 'Home', key: homeKey },
        { name: 'Editor' },
        FIRST_ROUTES[source],
      ],
    });
  }

  return { pendingSource, errorMessage, startProject };
}
