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

export const MAIN_PATH = EVENT_STATUSES.filter((status) => status !== 'cancelled');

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

/**
 * The questions that are `flagged`, `repeated` at this venue or `unverified`, each as `{question, round, position,
 * repeat}`. `repeats` are the nights on which the venue heard them, by `questionId`.
 */
export function questionsToReview(event, repeats) {
  const repeatOf = new Map(repeats.map((repeat) => [repeat.questionId, repeat]));
  const items = event.rounds.flatMap((round) =>
    round.questions.map((question, position) => ({ question, round, position, repeat: repeatOf.get(question.id) })),
  );
  const withStatus = (status) => items.filter(({ question }) => question.status === status);
  return {
    flagged: withStatus('flagged'),
    repeated: items.filter(({ repeat }) => repeat),
    unverified: withStatus('unverified'),
  };
}
