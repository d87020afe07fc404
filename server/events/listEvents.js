import { sql } from 'kysely';

const countIn = (table) => sql`(select count(*) from ${sql.table(table)} where event_id = events.id)`;

/** Nights under way, then those to come from the soonest, then past ones from the latest. */
const inDiaryOrder = (query) =>
  query
    .orderBy(sql`events.status in ('live', 'scoringClosed')`, 'desc')
    .orderBy(sql`case when events.status in ('draft', 'scheduled') then events.starts_at end`)
    .orderBy('events.startsAt', 'desc')
    .orderBy('events.id');

/** Items are events' own fields, with `leagueName`, `teamCount`, `roundCount` and `questionCount`. */
export async function listEvents(db, ownerId, { status, leagueId, search, limit, offset }) {
  const matching = db
    .selectFrom('events')
    .where('ownerId', '=', ownerId)
    .$if(Boolean(status), (query) => query.where('status', 'in', status))
    .$if(Boolean(leagueId), (query) => query.where('leagueId', '=', leagueId))
    .$if(Boolean(search), (query) => query.where(sql`strpos(lower(title || ' ' || venue_name), lower(${search})) > 0`));
  // Paged first, so that only the rows on the page are counted up.
  const page = matching.selectAll().$call(inDiaryOrder).limit(limit).offset(offset);
  const [items, { total }] = await Promise.all([
    db
      .selectFrom(page.as('events'))
      .leftJoin('leagues', 'leagues.id', 'events.leagueId')
      .selectAll('events')
      .select([
        'leagues.name as leagueName',
        countIn('eventTeams').as('teamCount'),
        countIn('rounds').as('roundCount'),
        countIn('eventQuestions').as('questionCount'),
      ])
      .$call(inDiaryOrder)
      .execute(),
    matching.select((eb) => eb.fn.countAll().as('total')).executeTakeFirst(),
  ]);
  return { items, total };
}
