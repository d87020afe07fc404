// How the rules of an event are put as refusals. Nothing here reads the database.
import { withdrawalProblem } from '@tallyho/rules/checkIn';
import {
  STATUS_LABELS,
  canChangeRounds,
  canDelete,
  canMove,
  isOver,
  needsConditions,
  unmetConditions,
} from '@tallyho/rules/eventStates';
import { limitPassed } from '@tallyho/rules/events';
import { conflict, notFound } from '../core/errors.js';

export function refuseIfOver({ status }) {
  if (!isOver(status)) return;
  const message = status === 'completed' ? 'This event is completed. Reopen it first.' : 'This event is cancelled';
  throw conflict('event_over', message);
}

export function refuseIfRoundsFixed(event) {
  if (canChangeRounds(event.status)) return;
  if (!event.lockedAt) refuseIfOver(event);
  throw conflict('event_locked', 'Rounds, questions and points are fixed once the event has gone live');
}

export function refuseMove(event, status) {
  if (!canMove(event.status, status)) {
    throw conflict('wrong_status', `An event can't go from ${STATUS_LABELS[event.status]} to ${STATUS_LABELS[status]}`);
  }
  const conditions = needsConditions(event.status, status) ? unmetConditions(event) : [];
  if (conditions.length > 0) throw conflict('not_ready', conditions.join('. '), { conditions });
}

export function requireCompleted(event) {
  if (event.status !== 'completed') throw conflict('not_completed', 'Only a completed event can be published');
  return event;
}

export function refuseDeleting(event) {
  if (!canDelete(event.status)) throw conflict('event_in_use', 'Only a draft or a cancelled event can be deleted');
}

export function refuseWithdrawing(event, entries, teamIds) {
  refuseIfOver(event);
  const leaving = event.teams.filter(({ teamId }) => teamIds.includes(teamId));
  const problem = leaving.map((team) => withdrawalProblem(team, entries)).find(Boolean);
  if (problem) throw conflict('team_has_marks', problem);
}

export function refusePastLimits(event, more) {
  const message = limitPassed(event, more);
  if (message) throw conflict('limit', message);
}

export function roundOr404(event, roundId) {
  const round = event.rounds.find(({ id }) => id === roundId);
  if (!round) throw notFound('round');
  return round;
}
