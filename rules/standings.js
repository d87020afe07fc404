/**
 * Season: `{league, nights, teams}`. `nights` are the league's completed events, oldest first. Each team is
 * `{teamId, name, colour, results}`, with a `{night, rank, total}` for each night it played, `night` being an index.
 *
 * Standings row: `{rank, shared, teamId, name, colour, eventsPlayed, wins, points, movement}`. `movement` counts the
 * places gained on the latest night, and is 0 for a team that is new to the table.
 */
import { formatPoints } from './points.js';
import { withRanks } from './ranks.js';
import { listOf } from './text.js';

const RACE_TEAMS = 5;
const RACE_STEPS = 26;

function nightPoints({ rankingRule, placePoints }, { rank, total }, teamCount) {
  if (rankingRule === 'totalPoints') return total;
  return placePoints ? (placePoints[rank - 1] ?? 0) : teamCount - rank + 1;
}

/** The season's teams, each result with the `teamCount` of its night and the league `points` that it is worth. */
function valueResults({ league, nights, teams }) {
  const teamCounts = nights.map(() => 0);
  for (const team of teams) for (const { night } of team.results) teamCounts[night] += 1;
  return teams.map((team) => ({
    ...team,
    results: team.results.map((result) => {
      const { night, rank, total } = result;
      const teamCount = teamCounts[night];
      return { night, rank, total, teamCount, points: nightPoints(league, result, teamCount) };
    }),
  }));
}

const countedResults = ({ bestOf }, results) =>
  bestOf ? [...results].sort((a, b) => b.points - a.points || a.night - b.night).slice(0, bestOf) : results;

const leaguePoints = (league, results) =>
  countedResults(league, results).reduce((sum, { points }) => sum + points, league.attendancePoints * results.length);

const firstNights = (results, nightCount) => results.filter(({ night }) => night < nightCount);

function tableAfter(league, teams, nightCount) {
  const rows = teams.map(({ results, ...team }) => {
    const played = firstNights(results, nightCount);
    const wins = played.filter(({ rank }) => rank === 1).length;
    return { ...team, eventsPlayed: played.length, wins, points: leaguePoints(league, played) };
  });
  return withRanks(
    rows.filter((row) => row.eventsPlayed > 0),
    (a, b) => b.points - a.points,
  );
}

/** The teams that have played in a season, in order. */
export function rankLeague(season) {
  const { league, nights } = season;
  const teams = valueResults(season);
  const earlierRanks = new Map(tableAfter(league, teams, nights.length - 1).map((row) => [row.teamId, row.rank]));
  return tableAfter(league, teams, nights.length).map((row) => ({
    ...row,
    movement: (earlierRanks.get(row.teamId) ?? row.rank) - row.rank,
  }));
}

/** The nights that a team played, latest first: each night's fields with its result, and whether it is `counted`. */
export function nightsOfTeam(season, teamId) {
  const teams = valueResults(season);
  const results = teams.find((team) => team.teamId === teamId)?.results ?? [];
  const counted = new Set(countedResults(season.league, results));
  const ranks = new Map(results.map(({ night, rank }) => [night, rank]));
  const rivalResults = teams.filter((team) => team.teamId !== teamId).flatMap((team) => team.results);
  const sharedNights = new Set(
    rivalResults.filter(({ night, rank }) => ranks.get(night) === rank).map(({ night }) => night),
  );
  return results
    .sort((a, b) => b.night - a.night)
    .map((result) => ({
      ...season.nights[result.night],
      ...result,
      shared: sharedNights.has(result.night),
      counted: counted.has(result),
    }));
}

/** How the top teams' `points` grew: one figure for each of `nightCounts`, which skip evenly through a long season. */
export function seasonRace(season) {
  const { league, nights } = season;
  const teams = valueResults(season);
  const steps = Math.min(RACE_STEPS, nights.length);
  const nightCounts = Array.from({ length: steps }, (_, step) => Math.round(((step + 1) * nights.length) / steps));
  const leaders = tableAfter(league, teams, nights.length).slice(0, RACE_TEAMS);
  return {
    nightCounts,
    teams: leaders.map(({ teamId, name, colour }) => {
      const { results } = teams.find((team) => team.teamId === teamId);
      const points = nightCounts.map((count) => leaguePoints(league, firstNights(results, count)));
      return { teamId, name, colour, points };
    }),
  };
}

/** Who tops a table: `{names, points}`, or null while it is empty. */
export function leadOf(standings) {
  const top = standings.filter((row) => row.rank === 1);
  return top.length === 0 ? null : { names: top.map((row) => row.name), points: top[0].points };
}

/** "Corner Table lead on 81". */
export function formatLead({ names, points }) {
  const who = names.length > 2 ? `${names.length} teams` : listOf(names);
  return `${who} ${names.length === 1 ? 'lead' : 'share the lead'} on ${formatPoints(points)}`;
}

/** "Up 2", "Down 1", or null for a team that has not moved. */
export const formatMovement = (movement) =>
  movement === 0 ? null : `${movement > 0 ? 'Up' : 'Down'} ${Math.abs(movement)}`;
