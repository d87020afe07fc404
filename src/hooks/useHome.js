import { useIsFocused } from '@react-navigation/native';
import { roundToMark } from '@tallyho/rules/markingOrder';
import { SECOND } from '@tallyho/rules/time';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { rankingService } from '../services/rankingService.js';
import { coHostings, ownEvents } from '../utils/homeEvents.js';
import { useFreshUser } from './useAccount.js';
import { useEvents } from './useEvents.js';
import { useReceivedInvitations } from './useInvitations.js';
import { useLeagues } from './useLeagues.js';
import { useService, useSession } from './useServices.js';
import { useStoredEvents } from './useStored.js';

const refetch = (query) => query.refetch({ cancelRefetch: false });

/** Home stays mounted under other screens. It reloads when it comes to the front, and there keeps an eye on `watched`. */
function useReloadInFront(queries, watched) {
  const inFront = useIsFocused();
  const reloadAll = useEffectEvent(() => queries.forEach(refetch));
  const reloadWatched = useEffectEvent(() => focusManager.isFocused() && watched.forEach(refetch));
  useEffect(() => {
    if (!inFront) return;
    reloadAll();
    const timer = setInterval(() => reloadWatched(), 15 * SECOND);
    return () => clearInterval(timer);
  }, [inFront]);
}

/** All that Home shows. `query` stands for the server's lists together, and has data once they have all answered. */
export function useHome() {
  const user = useFreshUser();
  const eventTokens = useSession((session) => session.eventTokens);
  const events = useEvents({});
  const completed = useEvents({ status: 'completed' });
  const leagues = useLeagues({});
  const received = useReceivedInvitations();
  const storedEvents = useStoredEvents();

  const lists = [events, completed, leagues, received];
  const error = lists.find((list) => list.error)?.error;
  useReloadInFront([...lists, storedEvents], error ? lists : [received]);

  const stored = storedEvents.data?.items ?? [];
  const answered = lists.every((list) => list.data);
  return {
    ...ownEvents(events, stored, user.id),
    invitations: coHostings(received, stored, eventTokens),
    lastNight: completed.data?.items[0],
    leagues: leagues.data?.items.filter((league) => league.status === 'active') ?? [],
    query: {
      data: answered ? { ownsNothing: events.data.total + leagues.data.total === 0 } : undefined,
      error,
      isFetching: lists.some((list) => list.isFetching),
      refetch: () => lists.forEach(refetch),
    },
  };
}

function useRankings(eventId, select) {
  const { list } = useService(rankingService);
  return useQuery({ queryKey: ['rankings', eventId], queryFn: () => list(eventId), select, enabled: useIsFocused() });
}

/** A query of the teams in the first three places of an event. */
export const usePodium = (eventId) => useRankings(eventId, ({ items }) => items.filter(({ rank }) => rank <= 3));

/** The number of the round that a live night's marking has reached, once the server has told. */
export const useRoundInPlay = ({ id, status }) =>
  useRankings(id, ({ items }) => status === 'live' && items.length > 0 && roundToMark(items) + 1).data;
