import { useMutation, useQuery } from '@tanstack/react-query';
import { leagueService } from '../services/leagueService.js';
import { usePagedList } from './usePagedList.js';
import { useService } from './useServices.js';

/** `filters` may hold a `status`. */
export const useLeagues = (filters) => usePagedList('leagues', filters, useService(leagueService).list);

export function useLeague(id) {
  const { get } = useService(leagueService);
  return useQuery({ queryKey: ['leagues', id], queryFn: () => get(id), enabled: Boolean(id) });
}

export function useStandings(id) {
  const { standings } = useService(leagueService);
  return useQuery({ queryKey: ['leagues', id, 'standings'], queryFn: () => standings(id) });
}

export const useCreateLeague = () => useMutation({ mutationFn: useService(leagueService).create });

export const useUpdateLeague = () => useMutation({ mutationFn: useService(leagueService).update });

export const useDeleteLeague = () => useMutation({ mutationFn: useService(leagueService).remove });
