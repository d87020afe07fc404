// The life of an event, from draft to completion.

export const STATUS_LABELS = {
  draft: 'Draft',
  scheduled: 'Scheduled',
  live: 'Live',
  scoringClosed: 'Scoring closed',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const EVENT_STATUSES = Object.keys(STATUS_LABELS);

const NEXT_STATUSES = {
  draft: ['scheduled', 'cancelled'],
  scheduled: ['live', 'cancelled'],
  live: ['scoringClosed', 'cancelled'],
  scoringClosed: ['completed', 'live', 'cancelled'],
  completed: ['live'],
  cancelled: [],
};

export const canMove = (from, to) => NEXT_STATUSES[from].includes(to);

export const canPresent = (status) => status !== 'draft' && status !== 'cancelled';

export const canDelete = (status) => status === 'draft' || status === 'cancelled';

export const isOver = (status) => status === 'completed' || status === 'cancelled';

/** Rounds, their questions and their points are fixed from the first time an event goes live. */
export const canChangeRounds = (status) => status === 'draft' || status === 'scheduled';

/** Reopening a night that was played asks for nothing, even if its no-shows have left it one team. */
export const needsConditions = (from, to) => canChangeRounds(from) && to !== 'cancelled';

/** What an event lacks before it can be scheduled or go live. */
export const unmetConditions = (event) =>
  [
    event.teams.length < 2 && 'Add at least two teams',
    !event.rounds.some((round) => round.questions.length > 0) && 'Add at least one round with a question',
  ].filter(Boolean);
