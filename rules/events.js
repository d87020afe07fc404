// What makes an event, a round and a check-in valid, and what may no longer change.
import { canChangeRounds } from './eventStates.js';
import { LIMITS } from './limits.js';
import { QUESTION_POINTS, pointsProblem } from './points.js';
import { missing, problemsOf, tooLong } from './problems.js';
import { formatCount } from './text.js';

export const SCORING_MODE_LABELS = { checkbox: 'Checkbox', manual: 'Manual' };
export const SCORING_MODES = Object.keys(SCORING_MODE_LABELS);

function isTimeZone(timeZone) {
  try {
    // Some engines also take offsets such as +01:00, which others could then not show.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const eventProblems = (event) =>
  problemsOf({
    title: missing(event.title, 'Give the event a title') || tooLong(event.title, 'A title', LIMITS.nameLength),
    venueName:
      missing(event.venueName, 'Name the venue') || tooLong(event.venueName, 'A venue name', LIMITS.nameLength),
    timeZone: !isTimeZone(event.timeZone) && 'The time zone must be a name such as Europe/London',
    defaultPoints: pointsProblem(event.defaultPoints, QUESTION_POINTS),
    tieBreakPrompt: tooLong(event.tieBreakPrompt, 'A question', LIMITS.textLength),
  });

export const roundProblems = ({ title, pointsPerQuestion }) =>
  problemsOf({
    title: missing(title, 'Give the round a title') || tooLong(title, 'A title', LIMITS.nameLength),
    pointsPerQuestion: pointsPerQuestion != null && pointsProblem(pointsPerQuestion, QUESTION_POINTS),
  });

export const tableProblems = ({ tableLabel }) =>
  problemsOf({ tableLabel: tooLong(tableLabel, 'A table label', LIMITS.nameLength) });

export const correctionProblems = ({ correction }) =>
  problemsOf({ correction: tooLong(correction, 'A correction', LIMITS.textLength) });

export const questionIdsOf = (event) => event.rounds.flatMap((round) => round.questionIds);

export const sizeOf = (event) => ({
  roundCount: event.rounds.length,
  questionCount: questionIdsOf(event).length,
  teamCount: event.teams.length,
});

/** The limit that an event would pass with this many more rounds, questions and teams, if any. */
export function limitPassed(event, { rounds = 0, questions = 0, teams = 0 } = {}) {
  const size = sizeOf(event);
  const [questionCount, teamCount] = [size.questionCount + questions, size.teamCount + teams];
  const [, limit, unit] =
    [
      [size.roundCount + rounds, LIMITS.roundsPerEvent, 'rounds'],
      [questionCount, LIMITS.questionsPerEvent, 'questions'],
      [teamCount, LIMITS.teamsPerEvent, 'teams'],
      [questionCount * teamCount, LIMITS.cellsPerEvent, 'cells to mark (teams × questions)'],
    ].find(([count, most]) => count > most) ?? [];
  return limit && `An event can have at most ${formatCount(limit)} ${unit}`;
}

/** Problems for the fields that differ in `changed` but are settled in `event`. */
export function settledFieldProblems(event, changed, { hasMarks }) {
  const differs = (field) => changed[field] !== event[field];
  const isPlanning = canChangeRounds(event.status);
  const tieBreakSettled = !isPlanning && event.status !== 'live' && 'The tie-break is fixed once scoring has closed';
  return problemsOf({
    scoringMode: differs('scoringMode') && hasMarks && 'The scoring mode is fixed once the event has a mark',
    defaultPoints:
      differs('defaultPoints') && Boolean(event.lockedAt) && 'Points are fixed once the event has gone live',
    tieBreakPrompt: differs('tieBreakPrompt') && tieBreakSettled,
    tieBreakAnswer: differs('tieBreakAnswer') && tieBreakSettled,
  });
}

/** `date` is the event's day on the pub's own calendar. */
export const isOutsideSeason = (date, league) => date < league.seasonStart || date > league.seasonEnd;
