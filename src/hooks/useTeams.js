import { useMutation } from '@tanstack/react-query';
import { teamService } from '../services/teamService.js';
import { usePagedList } from './usePagedList.js';
import { useService } from './useServices.js';

export const useTeams = (filters) => usePagedList('teams', filters, useService(teamService).list);

export const useCreateTeam = () => useMutation({ mutationFn: useService(teamService).create });
