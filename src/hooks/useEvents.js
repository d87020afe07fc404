import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { eventService } from '../services/eventService.js';
import { usePagedList } from './usePagedList.js';
import { useService } from './useServices.js';

/** A mutation for `call(eventId, input)`. Changes to one event are sent one at a time, in the order they were made. */
export const useEventMutation = (eventId, call) =>
  useMutation({ scope: { id: eventId }, mutationFn: (input) => call(eventId, input) });

/** Filters: `status` (one or a list), `leagueId`, `search`. Live nights come first, then the next, then the past. */
export const useEvents = (filters) => usePagedList('events', filters, useService(eventService).list);

export const useVenues = () => useQuery({ queryKey: ['venues'], queryFn: useService(eventService).venues });

/** Those of an event's questions that its venue has heard before. */
export function useRepeats(eventId, { enabled } = {}) {
  const { repeats } = useService(eventService);
  return useQuery({ queryKey: ['events', eventId, 'repeats'], queryFn: () => repeats(eventId), enabled });
}

/** An event's rankings as the server has them, for a screen that has no use for the marks. */
export function useRankings(eventId) {
  const { rankings } = useService(eventService);
  return useQuery({ queryKey: ['rankings', eventId], queryFn: () => rankings(eventId), enabled: useIsFocused() });
}

export const useCreateEvent = () => useMutation({ mutationFn: useService(eventService).create });

export const useCopyEvent = (eventId) => useEventMutation(eventId, useService(eventService).copy);

export const useUpdateEvent = (eventId) => useEventMutation(eventId, useService(eventService).update);

export const useDeleteEvent = (eventId) => useEventMutation(eventId, useService(eventService).remove);

export const useChangeStatus = (eventId) => useEventMutation(eventId, useService(eventService).changeStatus);

export const useSeatTeam = (eventId) => useEventMutation(eventId, useService(eventService).seatTeam);
