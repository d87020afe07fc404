import { useMutation, useQuery } from '@tanstack/react-query';
import { leagueService } from '../services/leagueService.js';
import { usePagedList } from './usePagedList.js';
import { useService } from './useServices.js';

/** `filters` may hold a `status`. */
export const useLeagues = (filters) => usePagedList('leagues', filters, useService(leagueService).list);

function useLeaguePart(part, id, teamId) {
  const read = useService(leagueService)[part];
  return useQuery({ queryKey: ['leagues', id, part, teamId], queryFn: () => read(id, teamId), enabled: Boolean(id) });
}

export const useLeague = (id) => useLeaguePart('get', id);

/** `{items, nightCount, url}`, where `url` is the public page's, published or not. */
export const useStandings = (id) => useLeaguePart('standings', id);

export const useSeasonRace = (id) => useLeaguePart('race', id);

export const useTeamNights = (id, teamId) => useLeaguePart('teamNights', id, teamId);

export const useCreateLeague = () => useMutation({ mutationFn: useService(leagueService).create });

export const useUpdateLeague = () => useMutation({ mutationFn: useService(leagueService).update });

export const useDeleteLeague = () => useMutation({ mutationFn: useService(leagueService).remove });
