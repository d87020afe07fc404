import { sql } from 'kysely';
import { loadEvent } from './loadEvent.js';

/**
 * Whatever changes a night locks its teams first and then its events, each in id order, so that nothing deadlocks and
 * no mark lands after the close.
 */
export const lockTeams = (db, teamIds) =>
  db
    .selectFrom('teams')
    .select(['id', 'ownerId', 'mergedIntoId'])
    .where('id', '=', sql`any(${teamIds}::uuid[])`)
    .orderBy('id')
    .forKeyShare()
    .execute();

export const lockEvents = (db, eventIds) =>
  db
    .selectFrom('events')
    .select(['id', 'status'])
    .where('id', '=', sql`any(${eventIds}::uuid[])`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** Locks an event after its teams, which are `teamIds` or those that `prepare(db)` locks. Gives what that gave. */
export async function holdEvent(db, eventId, { teamIds = [], prepare } = {}) {
  // Changes that waited for the event while sharing its teams could hold off a merge or a deletion for ever.
  await sql`select pg_advisory_xact_lock(uuid_hash_extended(${eventId}, 0))`.execute(db);
  if (teamIds.length > 0) await lockTeams(db, teamIds);
  const prepared = await prepare?.(db);
  await lockEvents(db, [eventId]);
  return prepared;
}

/**
 * Runs `change(deps, event, prepared)` in a transaction that holds the event, and then tells the event's sockets.
 * `teams` says which to lock first, as for `holdEvent`.
 */
export async function changeEvent(deps, eventId, change, teams) {
  const result = await deps.db.transaction().execute(async (db) => {
    const prepared = await holdEvent(db, eventId, teams);
    const inTransaction = { ...deps, db };
    return change(inTransaction, await loadEvent(inTransaction, eventId), prepared);
  });
  deps.bus.publish({ type: 'event_changed', eventId });
  return result;
}
