import { showOf } from '@tallyho/rules/presentation';
import { useMemo } from 'react';
import { useStandings } from './useLeagues.js';
import { useWithStoredPictures } from './usePictures.js';
import { useServices } from './useServices.js';

/** A night's show, built from what this device holds. */
export function useLocalShow(loaded, entries) {
  const { api } = useServices();
  const event = useWithStoredPictures(loaded);
  const isCompleted = event.status === 'completed';
  const leagueRows = useStandings(isCompleted && event.role === 'owner' ? event.leagueId : null).data?.items;
  const resultsUrl = isCompleted && event.publishedAt ? api.urlOf(`/r/${event.publicSlug}`) : null;
  return useMemo(
    // Without the league's table, its slide is left out of the deck.
    () => showOf(leagueRows ? event : { ...event, leagueId: null }, entries, { leagueRows, resultsUrl }),
    [event, entries, leagueRows, resultsUrl],
  );
}
