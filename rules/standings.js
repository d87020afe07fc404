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
