import { useMutation, useQuery } from '@tanstack/react-query';
import { allPages } from '../services/offline/remote.js';
import { scoreService } from '../services/scoreService.js';
import { useOfflineAccount } from './useNight.js';
import { useService } from './useServices.js';

/** A query of `{items}`: a team's edits, newest first. Each is an entry with `outcome`, `updatedByName`, `receivedAt`. */
export function useScoreHistory(eventId, teamId) {
  const scores = useService(scoreService);
  const { flush } = useOfflineAccount();
  return useQuery({
    queryKey: ['scoreHistory', eventId, teamId],
    async queryFn() {
      await flush(eventId);
      return { items: await allPages((page) => scores.history(eventId, { teamId, ...page })) };
    },
  });
}

/** A mutation that takes edits with no `opId` or stamp, and corrects a completed event with all of them or none. */
export function useCorrectScores(eventId) {
  const scores = useService(scoreService);
  const { copy } = useOfflineAccount().night(eventId);
  return useMutation({
    mutationFn: (edits) => scores.correct(eventId, edits),
    // The correction stands even if catching up with it fails.
    onSuccess: ({ changes }) => copy.receive(changes).catch(() => {}),
  });
}
