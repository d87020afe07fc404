import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { eventService } from '../services/eventService.js';
import { scoreService } from '../services/scoreService.js';
import { useFollowedNight } from './useNight.js';
import { useService } from './useServices.js';

const BY_TEAM = ['teamRemoved', 'roundDropped'];

/** Held group: `{id, heldFor, teamId?, upTo, edits}`, the edits that one decision settles. */
function inGroups({ items }) {
  const groups = new Map();
  for (const edit of items) {
    const { heldFor, revision } = edit;
    const teamId = BY_TEAM.includes(heldFor) ? edit.teamId : undefined;
    const id = `${heldFor}:${teamId}`;
    if (!groups.has(id)) groups.set(id, { id, heldFor, teamId, edits: [] });
    Object.assign(groups.get(id), { upTo: revision }).edits.push(edit);
  }
  return [...groups.values()];
}

/** How many entries have an edit held on the server. Known with no network too. */
export const useHeldCount = (eventId) => useStore(useFollowedNight(eventId).store, (state) => state.held.length);

/** `[{id, title, count}]`, so that marks which arrive the morning after are noticed without opening their event. */
export const useEventsWithHeld = () =>
  useQuery({ queryKey: ['eventsWithHeld'], queryFn: useService(scoreService).eventsWithHeld }).data?.items ?? [];

export function useHeldGroups(eventId) {
  const scores = useService(scoreService);
  return useQuery({
    queryKey: ['heldEdits', eventId, useHeldCount(eventId)],
    queryFn: () => scores.held(eventId),
    placeholderData: (previous) => previous,
    select: inGroups,
  });
}

const choiceOf = ({ heldFor, teamId, upTo }) => ({ heldFor, teamId, upTo });

/** Reopens the event and puts the team back where that is needed. If a step fails, the edits simply stay held. */
export function useApplyHeld(event) {
  const scores = useService(scoreService);
  const events = useService(eventService);
  return useMutation({
    async mutationFn(group) {
      if (event.status !== 'scheduled') await events.changeStatus(event.id, { status: 'live', from: event.status });
      if (group.teamId) await events.addTeam(event.id, { teamId: group.teamId });
      return scores.applyHeld(event.id, choiceOf(group));
    },
  });
}

export function useDiscardHeld(event) {
  const scores = useService(scoreService);
  return useMutation({ mutationFn: (group) => scores.discardHeld(event.id, choiceOf(group)) });
}
