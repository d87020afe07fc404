import { MutationCache, QueryClient } from '@tanstack/react-query';

/**
 * Any saved change refreshes whatever is on show, so no list is stale after a save. A mutation that changes no record
 * opts out with `meta: {refresh: false}`. Calls fail at once when offline, where by default they would wait unseen.
 */
export function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess(data, variables, context, mutation) {
        if (mutation.meta?.refresh !== false) client.invalidateQueries();
      },
    }),
  });
  return client;
}
