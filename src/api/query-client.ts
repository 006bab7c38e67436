import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Offline, a request fails at once and the screen says so, instead of being paused.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
