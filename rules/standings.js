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

/** How many teams played each night. */
function teamCountsOf({ nights, teams }) {
  const counts = nights.map(() => 0);
  for (const { results } of teams) for (const { night } of results) counts[night] += 1;
  return counts;
}

/** Gives `tally(results, nightCount)`: a team's `{eventsPlayed, wins, points}` after the season's first nights. */
function tallyFor(season) {
  const { league } = season;
  const teamCounts = teamCountsOf(season);
  // A typed array sorts several times as fast as one that needs a comparison.
  const earned = new Float64Array(season.nights.length);
  return (results, nightCount) => {
    let eventsPlayed = 0;
    let wins = 0;
    for (const result of results) {
      if (result.night >= nightCount) continue;
      earned[eventsPlayed] = nightPoints(league, result, teamCounts[result.night]);
      eventsPlayed += 1;
      if (result.rank === 1) wins += 1;
    }
    const played = earned.subarray(0, eventsPlayed);
    const counted = league.bestOf ? played.sort().subarray(-league.bestOf) : played;
    const points = counted.reduce((sum, value) => sum + value, league.attendancePoints * eventsPlayed);
    return { eventsPlayed, wins, points };
  };
}

function tableAfter(teams, tally, nightCount) {
  const rows = teams.map(({ results, ...team }) => ({ ...team, ...tally(results, nightCount) }));
  return withRanks(
    rows.filter((row) => row.eventsPlayed > 0),
    (a, b) => b.points - a.points,
  );
}

/** The teams that have played in a season, in order. */
export function rankLeague(season) {
  const { nights, teams } = season;
  const tally = tallyFor(season);
  const earlierRanks = new Map(tableAfter(teams, tally, nights.length - 1).map((row) => [row.teamId, row.rank]));
  return tableAfter(teams, tally, nights.length).map((row) => ({
    ...row,
    movement: (earlierRanks.get(row.teamId) ?? row.rank) - row.rank,
  }));
}

/**
 * The nights that a team played, latest first: each night's fields with its result, its `teamCount`, the league
 * `points` that it is worth and whether it is `counted`.
 */
export function nightsOfTeam(season, teamId) {
  const { league, nights, teams } = season;
  const teamCounts = teamCountsOf(season);
  const results = teams.find((team) => team.teamId === teamId)?.results ?? [];
  const ranks = new Map(results.map(({ night, rank }) => [night, rank]));
  const levelResults = teams
    .filter((team) => team.teamId !== teamId)
    .flatMap((rival) => rival.results.filter(({ night, rank }) => ranks.get(night) === rank));
  const sharedNights = new Set(levelResults.map(({ night }) => night));
  return results
    .map((result) => ({
      ...nights[result.night],
      ...result,
      teamCount: teamCounts[result.night],
      points: nightPoints(league, result, teamCounts[result.night]),
      shared: sharedNights.has(result.night),
    }))
    .sort((a, b) => b.points - a.points || a.night - b.night)
    .map((night, place) => ({ ...night, counted: place < (league.bestOf ?? Infinity) }))
    .sort((a, b) => b.night - a.night);
}

/** How the top teams' `points` grew: one figure for each of `nightCounts`, which skip evenly through a long season. */
export function seasonRace(season) {
  const { nights, teams } = season;
  const tally = tallyFor(season);
  const steps = Math.min(RACE_STEPS, nights.length);
  const nightCounts = Array.from({ length: steps }, (_, step) => Math.round(((step + 1) * nights.length) / steps));
  const leaders = tableAfter(teams, tally, nights.length).slice(0, RACE_TEAMS);
  return {
    nightCounts,
    teams: leaders.map(({ teamId, name, colour }) => {
      const { results } = teams.find((team) => team.teamId === teamId);
      return { teamId, name, colour, points: nightCounts.map((count) => tally(results, count).points) };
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

/** "▲2", "▼1", or nothing for a team that has not moved. */
export const movementArrow = (movement) => (movement === 0 ? '' : `${movement > 0 ? '▲' : '▼'}${Math.abs(movement)}`);
