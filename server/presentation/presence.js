/**
 * Who is in each room, across all server processes.
 *
 * Member: `{role: 'display', displayId}`, `{role: 'remote', deviceId}` or `{role: 'scorer', deviceId, name, roundId,
 * teamId}`.
 */
import { LONGEST_SILENCE } from '@tallyho/rules/sockets';
import { sql } from 'kysely';

// On the database's clock, which all processes share.
const isFresh = sql`seen_at > now() - ${LONGEST_SILENCE} * interval '1 millisecond'`;

export function storeMembers(db, eventId, processId, members) {
  if (members.length === 0) {
    return db.deleteFrom('roomPresence').where('eventId', '=', eventId).where('processId', '=', processId).execute();
  }
  const present = { members: JSON.stringify(members), seenAt: sql`now()` };
  return db
    .insertInto('roomPresence')
    .values({ eventId, processId, ...present })
    .onConflict((conflict) => conflict.columns(['eventId', 'processId']).doUpdateSet(present))
    .execute();
}

/** Each member comes with the `processId` that holds its socket. */
export async function loadMembers(db, eventId) {
  const rows = await db
    .selectFrom('roomPresence')
    .select(['processId', 'members'])
    .where('eventId', '=', eventId)
    .where(isFresh)
    .orderBy('processId')
    .execute();
  return rows.flatMap(({ processId, members }) => members.map((member) => ({ ...member, processId })));
}

/** Keeps this process's members present and removes those of killed processes. Gives the events that lost some. */
export async function renewPresence(db, processId) {
  const own = db.updateTable('roomPresence').where('processId', '=', processId).where(isFresh);
  await own.set({ seenAt: sql`now()` }).execute();
  const lapsed = await db
    .deleteFrom('roomPresence')
    .where(sql`not ${isFresh}`)
    .returning('eventId')
    .execute();
  return lapsed.map((row) => row.eventId);
}

/** Gives the events that lost members. */
export async function endPresence(db, processId) {
  const ended = await db.deleteFrom('roomPresence').where('processId', '=', processId).returning('eventId').execute();
  return ended.map((row) => row.eventId);
}
