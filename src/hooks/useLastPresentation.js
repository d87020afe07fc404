import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOfflineAccount } from './useNight.js';

const keyOf = (eventId) => ['lastPresentation', eventId];

/**
 * The presentation `state` that this device last knew for an event, or null, and the last `roomSeq` that it had from
 * the server. `save` is for presenting on this device. `follow` is for the server's states, and leaves what was saved
 * here alone until the room itself moves on. A caller that is not `subscribed` is not drawn again for each change.
 */
export function useLastPresentation(eventId, { subscribed = true } = {}) {
  const { records } = useOfflineAccount();
  const queryClient = useQueryClient();
  const { data, isPending } = useQuery({
    queryKey: keyOf(eventId),
    queryFn: async () => (await records.loadPresentation(eventId)) ?? null,
    staleTime: 'static',
    subscribed,
  });

  const actions = useMemo(() => {
    const knownRoomSeq = () => queryClient.getQueryData(keyOf(eventId))?.roomSeq ?? 0;
    function keep(state, roomSeq) {
      queryClient.setQueryData(keyOf(eventId), { state, roomSeq });
      records.savePresentation(eventId, { state, roomSeq });
    }
    return {
      save: (state) => keep(state, knownRoomSeq()),
      follow: (state) => state.seq !== knownRoomSeq() && keep(state, state.seq),
    };
  }, [eventId, queryClient, records]);

  return { loaded: !isPending, state: null, roomSeq: null, ...data, ...actions };
}
