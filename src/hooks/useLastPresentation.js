import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { lastPresentation } from '../services/lastPresentation.js';
import { useServices } from './useServices.js';

const queryKey = ['lastPresentation'];

/**
 * The presentation state that this device last knew for an event, or null. `save` is for presenting on this device.
 * `follow` is for the server's states, and keeps what was saved here until the room itself moves on.
 */
export function useLastPresentation(eventId) {
  const { storage } = useServices().platform;
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({ queryKey, queryFn: lastPresentation(storage).read, staleTime: 'static' });

  const actions = useMemo(() => {
    function keep(state, roomSeq) {
      queryClient.setQueryData(queryKey, { eventId, state, roomSeq });
      lastPresentation(storage).write({ eventId, state, roomSeq });
    }
    function knownRoomSeq() {
      const last = queryClient.getQueryData(queryKey);
      return last?.eventId === eventId ? last.roomSeq : 0;
    }
    return {
      save: (state) => keep(state, knownRoomSeq()),
      follow: (state) => state.seq !== knownRoomSeq() && keep(state, state.seq),
    };
  }, [eventId, queryClient, storage]);

  return { loaded: !isPending, state: data?.eventId === eventId ? data.state : null, ...actions };
}
