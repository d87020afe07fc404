/**
 * What the room may see now, and nothing more.
 *
 * Slide: `{kind, key, title, venueName}` and the fields of its kind. `key` stays the same through a reveal or a change
 * of scores. `round` is `{number, title}`, and a row is `{teamId, name, colour, rank, shared, total, movement,
 * separatedBy}`.
 * - `title`: `startsAt, timeZone, leagueName, teams: [{teamId, name, colour}]` in check-in order
 * - `roundIntro`: `round, roundCount, questionCount, points`
 * - `wager`: `round, number, category, maxWager`
 * - `question`: `round, number, voided, type, prompt, imageUrl, options, points, clues, answer`. `clues` has
 *   `{text, points}` for every clue, with a null text until it is given. `answer` is null until it is shown, and then
 *   `{text, optionIndex, correction}`.
 * - `handIn`: `round`
 * - `standings`: `rows, from, teamCount, afterRound`. `from` is the place in the table, from 1, at which this page
 *   starts, and `afterRound` is null before any mark.
 * - `break`: `nextRound`, or null when the finale follows
 * - `tieBreak`: `prompt, answer, nearest: [{teamId, name, colour, distance}]`; null and empty until the answer is shown
 * - `final`: `rows, from, teamCount, heldBack`. The page opens with `heldBack` podium places, which are not in `rows`.
 * - `podium`: `rows, place, resultsUrl`. Places are called from third up: `rows` has the teams down to `place`, any
 *   number of which may share a rank. `resultsUrl` is null until the winner is called and the night is published.
 * - `league`: `leagueName, rows, from, teamCount`, the top ten
 * - `results`: `resultsUrl`, for a QR code
 * - `blank`
 */
import { PODIUM_PLACES, TEAMS_PER_SLIDE, stepKey } from './deck.js';
import { isRoundMarked } from './marking.js';
import { MAX_WAGER, basePoints, cascadingPoints } from './points.js';

const NEAREST_GUESSES = 4;

const asTeam = ({ teamId, name, colour }) => ({ teamId, name, colour });

function asRow({ teamId, name, colour, rank, shared, total, movement = 0, separatedBy = null }) {
  return { teamId, name, colour, rank, shared, total, movement, separatedBy };
}

const headingOf = (event, round) => (round ? { number: event.rounds.indexOf(round) + 1, title: round.title } : null);

export const questionNumber = ({ round, question }) => round.questions.findIndex(({ id }) => id === question.id) + 1;

/** The fields of a question slide that come from the question itself. */
export function questionFace(question, { points, cluesGiven = Infinity, revealed }) {
  const { type, prompt, imageUrl = null, options, clues, correction = null } = question;
  return {
    type,
    prompt,
    imageUrl,
    options,
    points,
    clues: clues.map((text, index) => ({
      text: index < cluesGiven ? text : null,
      points: cascadingPoints(points, index + 1, clues.length),
    })),
    answer: revealed ? { text: question.answer, optionIndex: options.indexOf(question.answer), correction } : null,
  };
}

const questionSlide = ({ event, voidedIds }, step, shown) => ({
  kind: 'question',
  number: questionNumber(step),
  voided: voidedIds.includes(step.question.id),
  ...questionFace(step.question, { points: basePoints(event, step.round), ...shown }),
});

function tieBreakSlide({ event, rankingsAfter }, revealed) {
  const nearest = (revealed ? rankingsAfter() : [])
    .filter((row) => row.tieBreakDistance !== null)
    .map((row) => ({ ...asTeam(row), distance: row.tieBreakDistance }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, NEAREST_GUESSES);
  return { kind: 'tieBreak', prompt: event.tieBreakPrompt, answer: revealed ? event.tieBreakAnswer : null, nearest };
}

function tablePage(rows, page) {
  const start = page * TEAMS_PER_SLIDE;
  return { rows: rows.slice(start, start + TEAMS_PER_SLIDE).map(asRow), from: start + 1, teamCount: rows.length };
}

const isOnPodium = (row) => row.rank <= PODIUM_PLACES;

const CONTENTS = {
  title: ({ event: { startsAt, timeZone, leagueName, teams } }) => ({
    startsAt,
    timeZone,
    leagueName,
    teams: teams.map(asTeam),
  }),
  roundIntro: ({ event, voidedIds }, { round }) => ({
    roundCount: event.rounds.length,
    questionCount: round.questions.filter((question) => !voidedIds.includes(question.id)).length,
    points: basePoints(event, round),
  }),
  wager: (show, step) => ({ number: questionNumber(step), category: step.question.category, maxWager: MAX_WAGER }),
  question: (show, step, { revealed }) => questionSlide(show, step, { cluesGiven: step.part, revealed }),
  answer: (show, step) => questionSlide(show, step, { revealed: true }),
  standings({ event, rankingsAfter }, { round, part }) {
    const roundCount = headingOf(event, round)?.number;
    const rankings = rankingsAfter(roundCount);
    const lastMarked = event.rounds.findLastIndex((_, index) => isRoundMarked(rankings, index)) + 1;
    return { ...tablePage(rankings, part), afterRound: roundCount ?? (lastMarked || null) };
  },
  break: ({ event }, { round }) => ({ nextRound: headingOf(event, event.rounds[event.rounds.indexOf(round) + 1]) }),
  tieBreak: (show, step, { revealed }) => tieBreakSlide(show, revealed),
  tieBreakAnswer: (show) => tieBreakSlide(show, true),
  final({ rankingsAfter }, { part }) {
    const page = tablePage(rankingsAfter(), part);
    const heldBack = page.rows.filter(isOnPodium).length;
    return { ...page, rows: page.rows.slice(heldBack), heldBack };
  },
  podium: ({ rankingsAfter, resultsUrl }, { part: place }) => ({
    place,
    rows: rankingsAfter()
      .filter((row) => isOnPodium(row) && row.rank >= place)
      .map(asRow),
    resultsUrl: place === 1 ? resultsUrl : null,
  }),
  league({ event, leagueRows }) {
    const rows = leagueRows.map((row) => ({ ...row, total: row.points }));
    return { leagueName: event.leagueName, ...tablePage(rows, 0) };
  },
  results: ({ resultsUrl }) => ({ resultsUrl }),
};

/** The deck's step, or the standings overlay as a step of no round. */
export const stepOnScreen = ({ deck }, { slideIndex, standingsPage }) =>
  standingsPage === null ? deck[slideIndex] : { kind: 'standings', round: null, question: null, part: standingsPage };

export function visibleSlide(show, state) {
  const { event } = show;
  const step = state.blanked ? { kind: 'blank' } : stepOnScreen(show, state);
  return {
    kind: step.kind,
    key: stepKey(step),
    title: event.title,
    venueName: event.venueName,
    ...(step.round && { round: headingOf(event, step.round) }),
    ...CONTENTS[step.kind]?.(show, step, state),
  };
}
