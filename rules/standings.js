/**
 * Season: `{league, nights, teams}`. `nights` are the league's completed events, oldest first, each with its `results`:
 * `{teamId, rank, total}` for every team that played. `teams` are `{teamId, name, colour}`, and need not all have played.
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

/** Adds a night's points to those that count. Once there are `bestOf` they stay in order, and a better one ousts the least. */
function countNight(counted, points, bestOf) {
  if (counted.length !== bestOf) {
    if (counted.push(points) === bestOf) counted.sort((a, b) => a - b);
    return;
  }
  for (let at = 0; at < bestOf && counted[at] < points; at += 1)
    counted[at] = Math.min(points, counted[at + 1] ?? points);
}

/** The table of the season's `teams` after each of these rising numbers of nights, from one pass over the results. */
function tablesAfter({ league, nights, teams }, nightCounts) {
  const records = new Map(teams.map((team) => [team.teamId, { team, eventsPlayed: 0, wins: 0, counted: [] }]));

  function addNight({ results }) {
    for (const result of results) {
      const record = records.get(result.teamId);
      if (!record) continue;
      record.eventsPlayed += 1;
      if (result.rank === 1) record.wins += 1;
      countNight(record.counted, nightPoints(league, result, results.length), league.bestOf);
    }
  }

  function asRow({ team: { teamId, name, colour }, eventsPlayed, wins, counted }) {
    const points = counted.reduce((sum, value) => sum + value, league.attendancePoints * eventsPlayed);
    return { teamId, name, colour, eventsPlayed, wins, points };
  }

  return nightCounts.map((nightCount, step) => {
    nights.slice(nightCounts[step - 1], nightCount).forEach(addNight);
    const rows = [...records.values()].filter(({ eventsPlayed }) => eventsPlayed > 0).map(asRow);
    return withRanks(rows, (a, b) => b.points - a.points);
  });
}

/** The teams that have played in a season, in order. */
export function rankLeague(season) {
  const [earlier, table] = tablesAfter(season, [season.nights.length - 1, season.nights.length]);
  const earlierRanks = new Map(earlier.map((row) => [row.teamId, row.rank]));
  return table.map((row) => ({ movement: (earlierRanks.get(row.teamId) ?? row.rank) - row.rank, ...row }));
}

/**
 * The nights that a team played, latest first: each night's fields with its index as `night`, the team's `rank`,
 * `shared` and `total`, the `teamCount`, the league `points` that it is worth and whether it is `counted`.
 */
export function nightsOfTeam({ league, nights }, teamId) {
  return nights
    .flatMap(({ results, ...fields }, night) => {
      const result = results.find((own) => own.teamId === teamId);
      if (!result) return [];
      const { rank, total } = result;
      const shared = results.some((other) => other !== result && other.rank === rank);
      const teamCount = results.length;
      return { night, rank, shared, total, teamCount, points: nightPoints(league, result, teamCount), ...fields };
    })
    .sort((a, b) => b.points - a.points || a.night - b.night)
    .map((night, place) => ({ counted: place < (league.bestOf ?? Infinity), ...night }))
    .sort((a, b) => b.night - a.night);
}

/** How the top teams' `points` grew: one figure for each of `nightCounts`, which skip evenly through a long season. */
export function seasonRace(season) {
  const { nights } = season;
  const steps = Math.min(RACE_STEPS, nights.length);
  const nightCounts = Array.from({ length: steps }, (_, step) => Math.round(((step + 1) * nights.length) / steps));
  const leaders = rankLeague(season).slice(0, RACE_TEAMS);
  const tables = tablesAfter({ ...season, teams: leaders }, nightCounts);
  const pointsOf = (teamId) => tables.map((table) => table.find((row) => row.teamId === teamId)?.points ?? 0);
  const teams = leaders.map(({ teamId, name, colour }) => ({ teamId, name, colour, points: pointsOf(teamId) }));
  return { nightCounts, teams };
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
