/**
 * A venue is a name that events share. Venue: `{name, leagueId, startsAt, timeZone, regulars}`, as on its latest
 * night. Regular: `{teamId, name, colour, tableLabel}`.
 */
import { LIMITS } from '@tallyho/rules/limits';
import { RECENT_NIGHTS, isRegular } from '@tallyho/rules/venues';
import { sql } from 'kysely';

/** `recency` is 1 for the latest of a venue's nights that meet the condition. */
const nightsByVenue = (ownerId, condition) => sql`(
  select *, lower(venue_name) as venue,
    row_number() over (partition by lower(venue_name) order by starts_at desc, created_at desc)::int as recency
  from events where owner_id = ${ownerId} and ${condition}
) as night`;

/** The owner's venues, the latest used first. */
export async function listVenues(db, ownerId) {
  const [latest, visitors] = await Promise.all([
    sql`
      select venue, venue_name as name, starts_at, time_zone,
        (select id from leagues where leagues.id = league_id and leagues.status = 'active') as league_id
      from ${nightsByVenue(ownerId, sql`status <> 'cancelled'`)}
      where recency = 1 order by starts_at desc limit ${LIMITS.pageSize}`.execute(db),
    sql`
      select venue, teams.id as team_id, name, colour, array_agg(recency) as recencies,
        (array_agg(table_label::text order by recency))[1] as table_label
      from ${nightsByVenue(ownerId, sql`status = 'completed'`)}
      join event_teams on event_id = night.id
      join teams on teams.id = team_id
      where recency <= ${RECENT_NIGHTS} and archived_at is null
      group by venue, teams.id order by count(*) desc, name_key`.execute(db),
  ]);

  const venues = new Map(latest.rows.map(({ venue, ...fields }) => [venue, { ...fields, regulars: [] }]));
  for (const { venue, recencies, ...team } of visitors.rows) {
    if (isRegular(recencies)) venues.get(venue)?.regulars.push(team);
  }
  return [...venues.values()];
}

/** `{questionId, eventId, title, startsAt, timeZone}` for each of an event's questions that its venue has heard. */
export const askedAtVenue = (db, eventId) =>
  db
    .selectFrom('eventQuestions as planned')
    .innerJoin('events as tonight', 'tonight.id', 'planned.eventId')
    .innerJoin('eventQuestions as asked', 'asked.bankQuestionId', 'planned.bankQuestionId')
    .innerJoin('events as other', 'other.id', 'asked.eventId')
    .distinctOn('planned.questionId')
    .select(['planned.questionId', 'asked.eventId', 'other.title', 'other.startsAt', 'other.timeZone'])
    .where('tonight.id', '=', eventId)
    .where('other.id', '<>', eventId)
    .where('other.lockedAt', 'is not', null)
    .where(sql`lower(other.venue_name) = lower(tonight.venue_name)`)
    .orderBy('planned.questionId')
    .orderBy('other.startsAt', 'desc')
    .execute();
