import { useFocusEffect } from '@react-navigation/native';
import { SECOND } from '@tallyho/rules/time';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { coHostings, ownEvents } from '../utils/homeEvents.js';
import { useFreshUser } from './useAccount.js';
import { useEvents } from './useEvents.js';
import { useReceivedInvitations } from './useInvitations.js';
import { useLeagues } from './useLeagues.js';
import { useSession } from './useServices.js';
import { useStoredEvents } from './useStored.js';

const refetch = (query) => query.refetch({ cancelRefetch: false });

/** Home stays mounted under other screens. It reloads when it comes to the front, and there keeps an eye on `watched`. */
function useReloadInFront(queries, watched) {
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { queries, watched };
  });
  useFocusEffect(
    useCallback(() => {
      latest.current.queries.forEach(refetch);
      const timer = setInterval(() => focusManager.isFocused() && latest.current.watched.forEach(refetch), 15 * SECOND);
      return () => clearInterval(timer);
    }, []),
  );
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
      // Read only when it is shown, since reading it redraws Home at the start and end of every request.
      isFetching: Boolean(error) && lists.some((list) => list.isFetching),
      refetch: () => lists.forEach(refetch),
    },
  };
}
