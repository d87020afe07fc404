import { roundService } from '../services/roundService.js';
import { useEventMutation } from './useEvents.js';
import { useService } from './useServices.js';

export const useAddRound = (eventId) => useEventMutation(eventId, useService(roundService).add);

export const useUpdateRound = (eventId) => useEventMutation(eventId, useService(roundService).update);

export const useDeleteRound = (eventId) => useEventMutation(eventId, useService(roundService).remove);

export const useFillRounds = (eventId) => useEventMutation(eventId, useService(roundService).fill);

export const useAddQuestions = (eventId) => useEventMutation(eventId, useService(roundService).addQuestions);

export const useMoveQuestion = (eventId) => useEventMutation(eventId, useService(roundService).moveQuestion);

export const useRemoveQuestion = (eventId) => useEventMutation(eventId, useService(roundService).removeQuestion);
