import { lockEvents } from '../events/changeEvent.js';

/**
 * Runs `change(db)` in a transaction that holds the owner's teams and then every event that they are in, and afterwards
 * sends those events the bus messages in `tell`.
 */
export async function changeTeams({ db, bus }, ownerId, teamIds, change, { tell = ['event_changed'] } = {}) {
  let eventIds;
  const result = await db.transaction().execute(async (transaction) => {
    const teams = transaction.selectFrom('teams').select('id').where('id', 'in', teamIds);
    await teams.where('ownerId', '=', ownerId).orderBy('id').forUpdate().execute();
    const places = transaction.selectFrom('eventTeams').select('eventId').distinct().where('teamId', 'in', teamIds);
    eventIds = (await places.where('ownerId', '=', ownerId).execute()).map((place) => place.eventId);
    await lockEvents(transaction, eventIds);
    return change(transaction);
  });
  for (const eventId of eventIds) tell.forEach((type) => bus.publish({ type, eventId }));
  return result;
}
