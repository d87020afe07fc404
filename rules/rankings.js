/**
 * Ranking row: `{rank, shared, teamId, name, colour, total, roundScores, adjustments, jokerRoundId, tieBreakDistance,
 * separatedBy, movement}`. `roundScores` has a number for each round, doubled by a joker, or null where the team has
 * no mark. `separatedBy` says why it ranks apart from an equal total. `movement` counts places gained in the last round.
 */
import { isMark } from './entries.js';
import { hasMark } from './marking.js';
import { withRanks } from './ranks.js';

export const SEPARATION_LABELS = { tieBreak: 'on the tie-break', lastRound: 'on the last round' };

function tallyTeams(event, entries) {
  const roundIndexes = new Map(event.rounds.map((round, index) => [round.id, index]));
  const voided = new Set(entries.filter((entry) => entry.voided).map((entry) => entry.questionId));
  const sums = new Map(
    event.teams.map((team) => [team.teamId, { answers: [], totals: [], adjustments: 0, joker: null, guess: null }]),
  );

  for (const entry of entries) {
    const sum = sums.get(entry.teamId);
    if (!sum) continue;
    if (isMark(entry)) {
      const index = roundIndexes.get(entry.roundId);
      if (entry.kind === 'roundTotal') sum.totals[index] = entry.points;
      else sum.answers[index] = (sum.answers[index] ?? 0) + (voided.has(entry.questionId) ? 0 : entry.points);
    } else if (entry.kind === 'adjustment') sum.adjustments += entry.points ?? 0;
    else if (entry.kind === 'joker') sum.joker = entry.roundId;
    else if (entry.kind === 'tieBreak') sum.guess = entry.guess;
  }

  return event.teams.map(({ teamId, name, colour }) => {
    const { answers, totals, adjustments, joker, guess } = sums.get(teamId);
    const roundScores = event.rounds.map((round, index) => {
      const score = totals[index] ?? answers[index] ?? null;
      return score !== null && joker === round.id ? score * 2 : score;
    });
    const tieBreakDistance = distance(guess, event.tieBreakAnswer);
    return { teamId, name, colour, roundScores, adjustments, jokerRoundId: joker, tieBreakDistance };
  });
}

// Rounded, because in binary 1.1 and 1.3 are not equally far from 1.2.
const distance = (guess, answer) =>
  guess == null || answer == null ? null : Number(Math.abs(guess - answer).toFixed(8));

function byNearerGuess({ tieBreakDistance: a }, { tieBreakDistance: b }) {
  if (a === null || b === null) return (a === null) - (b === null);
  return a - b;
}

const lastMarkedRound = (tallies) =>
  Math.max(-1, ...tallies.map((tally) => tally.roundScores.findLastIndex((score) => score !== null)));

function rankTallies(tallies) {
  const last = lastMarkedRound(tallies);
  const rows = tallies.map((tally) => ({
    total: tally.roundScores.reduce((sum, score) => sum + (score ?? 0), tally.adjustments),
    ...tally,
  }));
  return withRanks(
    rows,
    (a, b) => b.total - a.total || byNearerGuess(a, b) || (b.roundScores[last] ?? 0) - (a.roundScores[last] ?? 0),
  );
}

/** The night as it stood after its first rounds, before any tie-break. */
const afterRounds = (tallies, roundCount) =>
  tallies.map((tally) => ({ ...tally, roundScores: tally.roundScores.slice(0, roundCount), tieBreakDistance: null }));

function separation(row, levelRows) {
  if (levelRows[0].rank === levelRows.at(-1).rank) return null;
  return levelRows.some((other) => other.rank !== row.rank && byNearerGuess(row, other) === 0)
    ? 'lastRound'
    : 'tieBreak';
}

/** Every registered team of an event, in order. With `roundCount`, as they stood after that many rounds. */
export function rankEvent(event, entries, { roundCount } = {}) {
  const all = tallyTeams(event, entries);
  const tallies = roundCount === undefined ? all : afterRounds(all, roundCount);
  const rows = rankTallies(tallies);

  const earlier = afterRounds(tallies, Math.max(0, lastMarkedRound(tallies)));
  // A team with no earlier mark had no place to move from.
  const earlierRows = lastMarkedRound(earlier) < 0 ? [] : rankTallies(earlier).filter(hasMark);
  const earlierRanks = new Map(earlierRows.map((row) => [row.teamId, row.rank]));

  const rowsByTotal = new Map(rows.map((row) => [row.total, []]));
  for (const row of rows) rowsByTotal.get(row.total).push(row);

  return rows.map((row) => ({
    separatedBy: separation(row, rowsByTotal.get(row.total)),
    movement: (earlierRanks.get(row.teamId) ?? row.rank) - row.rank,
    ...row,
  }));
}
