import { useQuery } from '@tanstack/react-query';
import { useApplication } from '../../../app/useApplication';

const POLL_INTERVAL_MS = 3000;

/** Follows the device's free space, which the user may change in another app. Undefined until it is known. */
export function useFreeBytes(): number | undefined {
  const { fileSystem } = useApplication().services;
  return useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => fileSystem.getFreeBytes(),
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
