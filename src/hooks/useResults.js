import { useQuery } from '@tanstack/react-query';
import { sharingService } from '../services/sharingService.js';
import { useService } from './useServices.js';

/** Forgotten on leaving, so that coming back after a correction never draws the old results first. */
export function useResults(eventId) {
  const { results } = useService(sharingService);
  return useQuery({ queryKey: ['results', eventId], queryFn: () => results(eventId), gcTime: 0 });
}

export function useNightQuestionStats(eventId) {
  const { questionStats } = useService(sharingService);
  return useQuery({ queryKey: ['results', eventId, 'questions'], queryFn: () => questionStats(eventId) });
}
