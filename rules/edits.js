/** Edit: the whole new value of one entry, as a scorer sends it. `kind` defaults to answer, a missing value to null. */
import { ENTRY_KINDS } from './entries.js';
import { LIMITS } from './limits.js';
import {
  MAX_WAGER,
  TOTAL_POINTS,
  TYPED_POINTS,
  basePoints,
  betPoints,
  cascadingPoints,
  pointsProblem,
  takesTypedPoints,
} from './points.js';
import { tooLong } from './problems.js';

const NO_TEAM = 'That team is not in this event';
const NO_ROUND = 'That round is not in this event';
const NO_QUESTION = 'That question is not in this event';
const UNMARKED = { correct: null, wager: null, clueIndex: null, points: null };

const isWhole = (number, min, max) => Number.isInteger(number) && number >= min && number <= max;

/** An event's teams, rounds and questions by id, made once for a run of edits. */
export const indexEvent = (event) => ({
  event,
  teamIds: new Set(event.teams.map((team) => team.teamId)),
  roundIds: new Set(event.rounds.map((round) => round.id)),
  questions: new Map(
    event.rounds.flatMap((round) => round.questions.map((question) => [question.id, { question, round }])),
  ),
});

function readBet({ correct, wager }) {
  if (wager === null) return correct === null ? {} : { problem: 'Enter the wager first' };
  if (!isWhole(wager, 0, MAX_WAGER)) return { problem: `A wager is a whole number from 0 to ${MAX_WAGER}` };
  return { correct, wager, points: correct === null ? 0 : betPoints(wager, correct) };
}

function readCascading({ correct, clueIndex }, base, clueCount) {
  if (clueIndex === null && correct === null) return {};
  if (clueIndex === null) return correct ? { problem: 'Choose the clue they answered on' } : { correct, points: 0 };
  if (!isWhole(clueIndex, 1, clueCount)) return { problem: `This question has clues 1 to ${clueCount}` };
  return { correct, clueIndex, points: correct ? cascadingPoints(base, clueIndex, clueCount) : 0 };
}

function readAnswer(answer, event, { question, round }) {
  const { correct, points } = answer;
  const base = basePoints(event, round);
  if (takesTypedPoints(event, question) && points !== null) {
    return { correct, points, problem: pointsProblem(points, TYPED_POINTS) };
  }
  // Ignoring points that come alone would clear the cell without a word.
  if (points && correct === null && answer.wager === null) {
    return { problem: 'This question is marked right or wrong, not with typed points' };
  }
  if (question.type === 'bet') return readBet(answer);
  if (question.type === 'cascading') return readCascading(answer, base, question.clues.length);
  return correct === null ? {} : { correct, points: correct ? base : 0 };
}

const teamProblem = (entry, index) => !index.teamIds.has(entry.teamId) && NO_TEAM;
const roundProblem = (entry, index) => !index.roundIds.has(entry.roundId) && NO_ROUND;
const totalProblem = (entry) => entry.points !== null && pointsProblem(entry.points, TOTAL_POINTS);

/** For each kind: a `problem`, or the values that replace those sent. */
const READERS = {
  answer(entry, index) {
    const place = index.questions.get(entry.questionId);
    const problem = teamProblem(entry, index) || (!place && NO_QUESTION);
    if (problem) return { problem };
    if (entry.roundId !== null && entry.roundId !== place.round.id) {
      return { problem: 'That question is not in that round' };
    }
    return { ...UNMARKED, roundId: place.round.id, ...readAnswer(entry, index.event, place) };
  },
  roundTotal: (entry, index) => ({
    problem: teamProblem(entry, index) || roundProblem(entry, index) || totalProblem(entry),
  }),
  joker: (entry, index) => ({
    problem: teamProblem(entry, index) || (entry.roundId !== null && roundProblem(entry, index)),
  }),
  adjustment(entry, index) {
    if (entry.adjustmentId === null) return { problem: 'A bonus or penalty needs an adjustmentId' };
    if (entry.points === null) return { teamId: index.teamIds.has(entry.teamId) ? entry.teamId : null, reason: null };
    return {
      problem: teamProblem(entry, index) || totalProblem(entry) || tooLong(entry.reason, 'A reason', LIMITS.textLength),
    };
  },
  void: (entry, index) => ({ problem: !index.questions.has(entry.questionId) && NO_QUESTION }),
  tieBreak: (entry, index) => ({
    problem:
      teamProblem(entry, index) ||
      (entry.guess !== null && !Number.isFinite(entry.guess) && 'A guess must be a number'),
  }),
};

/** Checks an edit against its event. Gives `{entry}`, with its points worked out, or `{problem}`. */
export function readEdit(edit, index) {
  const kind = edit.kind ?? 'answer';
  if (!Object.keys(ENTRY_KINDS).includes(kind)) return { problem: 'That kind of score is not known' };
  const { key, along, values } = ENTRY_KINDS[kind];
  const sent = { kind, opId: edit.opId, updatedAt: edit.updatedAt };
  for (const field of [...key, ...along, ...values]) sent[field] = edit[field] ?? null;
  const { problem, ...worked } = READERS[kind](sent, index);
  return problem ? { problem } : { entry: { ...sent, ...worked } };
}
