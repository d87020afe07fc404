import { useMutation, useQuery } from '@tanstack/react-query';
import { teamService } from '../services/teamService.js';
import { usePagedList } from './usePagedList.js';
import { useService } from './useServices.js';

export const useTeams = (filters) => usePagedList('teams', filters, useService(teamService).list);

export const useCreateTeam = () => useMutation({ mutationFn: useService(teamService).create });

export const useUpdateTeam = () => useMutation({ mutationFn: useService(teamService).update });

export const useDeleteTeam = () => useMutation({ mutationFn: useService(teamService).remove });

export const useMergeTeams = () => useMutation({ mutationFn: useService(teamService).merge });

export function useMergePreview(id, intoId) {
  const { previewMerge } = useService(teamService);
  return useQuery({ queryKey: ['teams', 'merge', id, intoId], queryFn: () => previewMerge(id, intoId), gcTime: 0 });
}
