import { sameScorer } from '@tallyho/rules/clashes';
import { useStore } from 'zustand';
import { useFollowedNight, useOfflineAccount } from './useNight.js';

/** Where this scorer and another disagree. Each clash says who its `winnerName` and `loserName` are to the reader. */
export function useClashes(eventId) {
  const { scorer } = useOfflineAccount();
  const night = useFollowedNight(eventId);
  const clashes = useStore(night.store, (state) => state.clashes);

  function nameOf(entry, name) {
    if (sameScorer(entry, scorer)) return 'you';
    return entry.updatedBy === scorer.updatedBy ? 'your other device' : (name ?? 'another scorer');
  }

  return {
    clashes: clashes.map((clash) => ({
      ...clash,
      winnerName: nameOf(clash.winner, clash.winnerName),
      loserName: nameOf(clash.loser, clash.loserName),
    })),
    ...night.clashActions,
  };
}
