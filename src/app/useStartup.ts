import { useCallback, useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { type Application, createApplication } from './create-application';

interface Startup {
  /** Null until storage and fonts have loaded. */
  application: Application | null;
  hasFailed: boolean;
  startApplication: () => void;
}

export function useStartup(services: Services): Startup {
  const [application, setApplication] = useState<Application | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const startApplication = useCallback(() => {
    setHasFailed(false);
    createApplication(services).then(setApplication, error => {
      console.error('createApplication failed', error);
      setHasFailed(true);
    });
  }, [services]);
  useEffect(startApplication, [startApplication]);

  return { application, hasFailed, startApplication };
}
