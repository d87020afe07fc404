import { useQuery } from '@tanstack/react-query';
import { laySteps } from '../services/offline/steps.js';
import { useOfflineAccount } from './useNight.js';

function asListItem({ rounds, teams, ...event }) {
  const questionCount = rounds.flatMap((round) => round.questionIds).length;
  return { ...event, teamCount: teams.length, roundCount: rounds.length, questionCount };
}

const asList = (items) => ({ items, total: items.length });

/** A query of `{items, total}`: the events that open on this device with no network, soonest first. */
export function useStoredEvents() {
  const { records, queue, restored } = useOfflineAccount();
  return useQuery({
    queryKey: ['storedEvents'],
    async queryFn() {
      await restored;
      const events = (await records.listEvents()).map((event) => laySteps(event, queue.waitingFor(event.id)).event);
      return asList(events.map(asListItem).sort((a, b) => a.startsAt.localeCompare(b.startsAt)));
    },
  });
}

/** Like a query of `{items, total}`: every active team, from the device until the server has answered. */
export function useStoredTeams() {
  const { records, loadTeams } = useOfflineAccount();
  const fetched = useQuery({ queryKey: ['activeTeams'], queryFn: loadTeams, select: asList });
  const stored = useQuery({ queryKey: ['storedTeams'], queryFn: async () => (await records.loadTeams()) ?? null }).data;
  const data = fetched.data ?? (stored ? asList(stored) : undefined);
  return { data, error: data ? null : fetched.error, refetch: fetched.refetch, isFetching: fetched.isFetching };
}
