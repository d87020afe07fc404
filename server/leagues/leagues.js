import { leagueProblems } from '@tallyho/rules/leagues';
import { leadOf } from '@tallyho/rules/standings';
import { countOf, tidy } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { conflict, refuseProblems } from '../core/errors.js';
import { oneOr404, ownedBy, pageOf } from '../core/records.js';
import { leagueTables } from './standings.js';

function leagueColumns(league) {
  const columns = {
    name: tidy(league.name),
    seasonStart: league.seasonStart,
    seasonEnd: league.seasonEnd,
    rankingRule: league.rankingRule,
    bestOf: league.bestOf ?? null,
    placePoints: league.placePoints?.length > 0 ? league.placePoints : null,
    attendancePoints: league.attendancePoints ?? 0,
    status: league.status ?? 'active',
  };
  refuseProblems(leagueProblems(columns));
  return columns;
}

const selectLeague = (db, ownerId, id) => db.selectFrom('leagues').selectAll().$call(ownedBy(ownerId, id));

export const getLeague = (db, ownerId, id) => oneOr404(selectLeague(db, ownerId, id), 'league');

/** Each league comes with its `eventCount` and its `lead`. */
export async function listLeagues(db, ownerId, { status, ...page }) {
  const leagues = db
    .selectFrom('leagues')
    .selectAll()
    .select(sql`(select count(*) from events where league_id = leagues.id and status <> 'cancelled')`.as('eventCount'))
    .where('ownerId', '=', ownerId)
    .$if(Boolean(status), (query) => query.where('status', '=', status))
    .orderBy('status')
    .orderBy('seasonStart', 'desc')
    .orderBy('name')
    .orderBy('id');
  const { items, total } = await pageOf(leagues, page);
  const ids = items.map((league) => league.id);
  const tables = await leagueTables(db, ids);
  return { items: items.map((league) => ({ ...league, lead: leadOf(tables.get(league.id).items) })), total };
}

/** A retry that brings the same `id` gets the league that its first try made. */
export async function createLeague(db, ownerId, { id, ...league }) {
  const created = await db
    .insertInto('leagues')
    .values({ id, ownerId, ...leagueColumns(league) })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
  return created ?? getLeague(db, ownerId, id);
}

/** Runs `change(db, league)` in a transaction that holds the league, and then tells the displays that show it. */
async function changeLeague({ db: database, bus }, ownerId, id, change) {
  const presented = await database
    .selectFrom('pairings')
    .innerJoin('events', 'events.id', 'eventId')
    .select('eventId')
    .distinct()
    .where('leagueId', '=', id)
    .execute();
  const result = await database
    .transaction()
    .execute(async (db) => change(db, await oneOr404(selectLeague(db, ownerId, id).forUpdate(), 'league')));
  for (const { eventId } of presented) bus.publish({ type: 'event_changed', eventId });
  return result;
}

export const updateLeague = (deps, ownerId, id, changes) =>
  changeLeague(deps, ownerId, id, (db, league) =>
    db
      .updateTable('leagues')
      .set(leagueColumns({ ...league, ...changes }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );

/** Its events stay, in no league. They are locked first, so that none completes between the check and the delete. */
export const deleteLeague = (deps, ownerId, id) =>
  changeLeague(deps, ownerId, id, async (db) => {
    const events = db.selectFrom('events').select('status').where('leagueId', '=', id).orderBy('id').forNoKeyUpdate();
    const completed = (await events.execute()).filter((event) => event.status === 'completed');
    if (completed.length > 0) {
      const held = countOf(completed.length, 'completed event');
      throw conflict('league_has_results', `This league has ${held}, so it can only be archived`);
    }
    await db.deleteFrom('leagues').where('id', '=', id).execute();
  });
