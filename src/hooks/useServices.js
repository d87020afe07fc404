import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createQueryClient } from './queryClient.js';

const ServicesContext = createContext(null);

/** Hands the services to every hook, once the stored sign-in has been read. */
export function ServicesProvider({ services, children }) {
  const { session } = services;
  const [queryClient] = useState(createQueryClient);
  const restored = useStore(session.store, (state) => state.restored);

  useEffect(() => {
    session.restore();
    // The next person to sign in must see none of the last one's records.
    return session.store.subscribe((now, before) => now.user?.id !== before.user?.id && queryClient.clear());
  }, [session, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{restored && children}</QueryClientProvider>
    </ServicesContext>
  );
}

export const useServices = () => use(ServicesContext);

/** A resource's service, such as `useService(teamService)`. */
export function useService(makeService) {
  const { api } = useServices();
  return useMemo(() => makeService(api), [api, makeService]);
}

export const useSession = (select) => useStore(useServices().session.store, select);

export const useUser = () => useSession((session) => session.user);

export const useIsSignedIn = () => useSession((session) => Boolean(session.user));
