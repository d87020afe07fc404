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

/**
 * Runs `change(deps, event, prepared)` in a transaction that holds the event, and then tells the event's sockets.
 * `prepare(db)` runs before the event is locked, which is the time to lock teams.
 */
export async function changeEvent(deps, eventId, change, { teamIds = [], prepare } = {}) {
  const result = await deps.db.transaction().execute(async (db) => {
    if (teamIds.length > 0) await lockTeams(db, teamIds);
    const prepared = await prepare?.(db);
    await lockEvents(db, [eventId]);
    const inTransaction = { ...deps, db };
    return change(inTransaction, await loadEvent(inTransaction, eventId), prepared);
  });
  deps.bus.publish({ type: 'event_changed', eventId });
  return result;
}
