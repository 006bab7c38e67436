import { createContext } from 'react';
import type { Application } from './create-application';
import { useRequiredContext } from './useRequiredContext';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  return useRequiredContext(ApplicationContext, 'ApplicationContext');
}
