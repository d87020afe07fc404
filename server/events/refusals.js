// The refusals that several changes to an event share.
import { canChangeRounds, isOver } from '@tallyho/rules/eventStates';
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

export function refusePastLimits(event, more) {
  const message = limitPassed(event, more);
  if (message) throw conflict('limit', message);
}

export function roundOr404(event, roundId) {
  const round = event.rounds.find(({ id }) => id === roundId);
  if (!round) throw notFound('round');
  return round;
}
