import { setImmediate as serveOthers } from 'node:timers/promises';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { notFound } from '../core/errors.js';

// About 10 MB.
const CACHED_RESULTS = 150_000;

/** For each league, its nights' results by their stamps, so that a change costs the reading of one night. */
const knownNights = new LRUCache({
  maxSize: CACHED_RESULTS,
  sizeCalculation: (nights) => [...nights.values()].reduce((sum, results) => sum + results.length, 1),
});

// One statement, so that a night completed or reopened meanwhile is wholly in or wholly out. A night's stamp holds the
// transactions that last wrote its event and its first result: whatever changes a result writes one of the two.
const selectSeasons = (leagueIds, knownStamps) => sql`
  select leagues.*,
    (select json_agg(night order by "startsAt", created_at, events.id)
     from events,
       lateral (select xmin from event_results where event_id = events.id order by team_id limit 1) first,
       concat_ws('/', id, events.xmin, first.xmin) stamp,
       lateral (
         select id, title, starts_at as "startsAt", time_zone as "timeZone", stamp,
           case when published_at is not null then public_slug end as "publicSlug",
           case when stamp <> all(${knownStamps}::text[]) then (
             select array[string_agg(team_id::text, ','), string_agg(rank::text, ','), string_agg(total::text, ',')]
             from event_results where event_id = events.id
           ) end as lists
       ) night
     where league_id = leagues.id and status = 'completed') as nights,
    (select json_agg(team) from (
       select id as "teamId", name, colour from teams where owner_id = leagues.owner_id
     ) team) as teams
  from leagues where id = any(${leagueIds}::uuid[])`;

/** Results travel as three lists a night, since a row apiece takes several times as long to read. */
function readResults(lists, sharedIds) {
  const [teamIds, ranks, totals] = lists.map((list) => list.split(','));
  return teamIds.map((id, at) => ({ teamId: sharedIds.get(id), rank: Number(ranks[at]), total: Number(totals[at]) }));
}

async function asSeason({ nights: rows, teams: ownTeams, ...league }, known) {
  const teams = ownTeams ?? [];
  // A team's results all point at one copy of its id.
  const sharedIds = new Map(teams.map(({ teamId }) => [teamId, teamId]));
  const resultsByStamp = new Map();
  const nights = [];
  for (const { stamp, lists, startsAt, ...night } of rows ?? []) {
    if (lists) await serveOthers();
    const results = lists ? readResults(lists, sharedIds) : known.get(stamp);
    resultsByStamp.set(stamp, results);
    nights.push({ results, startsAt: new Date(startsAt).toISOString(), ...night });
  }
  knownNights.set(league.id, resultsByStamp);
  return { league, nights, teams };
}

/** The Season of each of these leagues, read from the stored results. Access is the caller's to check. */
export async function loadSeasons(db, leagueIds) {
  const known = new Map(leagueIds.flatMap((id) => [...(knownNights.get(id) ?? [])]));
  const { rows } = await selectSeasons(leagueIds, [...known.keys()]).execute(db);
  return Promise.all(rows.map((row) => asSeason(row, known)));
}

export async function loadSeason(db, leagueId) {
  const [season] = await loadSeasons(db, [leagueId]);
  if (!season) throw notFound('league');
  return season;
}
