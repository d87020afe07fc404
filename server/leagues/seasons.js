import { sql } from 'kysely';
import { notFound } from '../core/errors.js';

// One statement, so that a night completed or reopened meanwhile is wholly in or wholly out. Results travel as a few
// lists a team: a row apiece would take several times as long to read. "offset 0" makes PostgreSQL look each night up,
// where it would otherwise scan and sort every account's results.
const selectSeasons = (leagueIds) => sql`
  select leagues.*, season.*, season_stamp(leagues.id) as stamp
  from leagues, lateral (
    with nights as (
      select id, title, starts_at, time_zone,
        case when published_at is not null then public_slug end as public_slug,
        row_number() over (order by starts_at, created_at, id)::int - 1 as night
      from events
      where league_id = leagues.id and status = 'completed'
    ), played as (
      select team_id,
        string_agg(night::text, ',') as nights, string_agg(rank::text, ',') as ranks, string_agg(total::text, ',') as totals
      from nights, lateral (select * from event_results where event_id = nights.id offset 0) results
      group by team_id
    )
    select
      (select json_agg(json_build_object(
         'id', id, 'title', title, 'startsAt', starts_at, 'timeZone', time_zone, 'publicSlug', public_slug
       ) order by night) from nights) as nights,
      (select json_agg(json_build_object(
         'teamId', id, 'name', name, 'colour', colour, 'nights', nights, 'ranks', ranks, 'totals', totals
       )) from played join teams on teams.id = team_id) as teams
  ) season
  where leagues.id = any(${leagueIds}::uuid[])`;

function asTeam({ teamId, name, colour, ...lists }) {
  const [nights, ranks, totals] = [lists.nights, lists.ranks, lists.totals].map((list) => JSON.parse(`[${list}]`));
  const results = nights.map((night, index) => ({ night, rank: ranks[index], total: totals[index] }));
  return { teamId, name, colour, results };
}

const asSeason = ({ nights, teams, stamp, ...league }) => ({
  league,
  stamp,
  nights: (nights ?? []).map((night) => ({ ...night, startsAt: new Date(night.startsAt).toISOString() })),
  teams: (teams ?? []).map(asTeam),
});

/** The Season of each of these leagues, read from the stored results, with its `stamp`. Access is the caller's to check. */
export const loadSeasons = async (db, leagueIds) => (await selectSeasons(leagueIds).execute(db)).rows.map(asSeason);

export async function loadSeason(db, leagueId) {
  const [season] = await loadSeasons(db, [leagueId]);
  if (!season) throw notFound('league');
  return season;
}
