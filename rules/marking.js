// How far the marking of a night has come, read from its ranking rows.
import { awaitingVerdict } from './cells.js';

/** The teams with no mark in a round. */
export const teamsMissing = (rankings, roundIndex) => rankings.filter((row) => row.roundScores[roundIndex] === null);

export const isRoundMarked = (rankings, roundIndex) => teamsMissing(rankings, roundIndex).length < rankings.length;

export const hasMark = (row) => row.roundScores.some((score) => score !== null);

/** The teams with no mark all night, which may not have turned up. */
export const unmarkedTeams = (rankings) => rankings.filter((row) => !hasMark(row));

/** `{round, teams}` for each round that some teams have marks in and others lack. */
export const markingGaps = (event, rankings) =>
  event.rounds
    .map((round, index) => ({ round, teams: teamsMissing(rankings, index) }))
    .filter(({ teams }) => teams.length > 0 && teams.length < rankings.length);

/** `{round, teams}` for each round that nobody has a mark in, but that teams played their joker on. */
export const wastedJokers = (event, rankings) =>
  event.rounds
    .filter((round, index) => !isRoundMarked(rankings, index))
    .map((round) => ({ round, teams: rankings.filter((row) => row.jokerRoundId === round.id) }))
    .filter(({ teams }) => teams.length > 0);

/** `{round, teams}` for each round in which a marked sheet has a Bet with no verdict, and so a wager neither won nor lost. */
export function unsettledBets(event, rankings, entries) {
  const voids = entries.filter((entry) => entry.kind === 'void');
  const sheets = new Map(rankings.map(({ teamId }) => [teamId, []]));
  for (const entry of entries) sheets.get(entry.teamId)?.push(entry);
  const hasOpenBet = (round, { teamId }) =>
    awaitingVerdict(round, teamId, sheets.get(teamId), voids).some(({ type }) => type === 'bet');
  return event.rounds
    .map((round, index) => ({
      round,
      teams: rankings.filter((row) => row.roundScores[index] !== null && hasOpenBet(round, row)),
    }))
    .filter(({ teams }) => teams.length > 0);
}
