import { pointsUnder, sameScorer, undoOf } from '@tallyho/rules/clashes';
import { useStore } from 'zustand';
import { useFollowedNight, useNightActions, useOfflineAccount } from './useNight.js';

/** Where this scorer and another disagree. Each clash says who its `winnerName` and `loserName` are to the reader. */
export function useClashes(eventId) {
  const { scorer } = useOfflineAccount();
  const night = useFollowedNight(eventId);
  const { record } = useNightActions(eventId);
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
    pointsUnder: (total) => pointsUnder(total, night.store.getState().event, night.standing),
    undo: (chosen) => record(chosen.map(undoOf)),
    keep: night.dismissClashes,
  };
}
