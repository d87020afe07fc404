import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFollowedNight } from './useNight.js';

/** Tells the other scorers which sheet is open here, and gives theirs: `[{deviceId, name, roundId, teamId}]`. */
export function useScorers(eventId, { roundId = null, teamId = null }) {
  const { link } = useFollowedNight(eventId);
  useEffect(() => link.setViewing({ roundId, teamId }), [link, roundId, teamId]);
  useEffect(() => () => link.setViewing(), [link]);
  return useStore(link.store, (state) => state.scorers);
}
