import { requireProof } from './proof.js';
import { announceEndedTokens } from './tokens.js';
import { getUser } from './users.js';

/** What deleting the account would take with it: `{events, leagues, teams, questions, images, publicPages}`. */
export function countHoldings(db, userId) {
  const count = (table) =>
    db
      .selectFrom(table)
      .select((eb) => eb.fn.countAll().as('count'))
      .where('ownerId', '=', userId);
  const published = (table) => count(table).where('publishedAt', 'is not', null);
  return db
    .selectNoFrom((eb) => [
      count('events').as('events'),
      count('leagues').as('leagues'),
      count('teams').where('mergedIntoId', 'is', null).as('teams'),
      count('questions').as('questions'),
      count('media').as('images'),
      eb(published('events'), '+', published('leagues')).as('publicPages'),
    ])
    .executeTakeFirst();
}

async function removeRows(db, userId) {
  const { email } = await getUser(db, userId);
  const owned = (table) => db.selectFrom(table).select('id').where('ownerId', '=', userId);
  // Teams and then events, as a score batch locks them, or the two would deadlock.
  const lock = (table) => owned(table).orderBy('id').forUpdate().execute();
  await lock('teams');
  const events = await lock('events');

  // Invitations and codes name an address, not an account, so no cascade reaches them.
  const invitations = await db
    .deleteFrom('invitations')
    .where((eb) => eb('email', '=', email).or('eventId', 'in', owned('events')))
    .returning(['eventId', 'acceptedBy'])
    .execute();
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
  // Ahead of the cascade, which would take the scorer's name off each of their marks before deleting it.
  await db.deleteFrom('events').where('ownerId', '=', userId).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
  return { events, accepted: invitations.filter(({ acceptedBy }) => acceptedBy) };
}

export async function deleteAccount(deps, userId, proof) {
  await requireProof(deps, userId, proof);
  const { events, accepted } = await deps.db.transaction().execute((db) => removeRows(db, userId));
  for (const id of new Set([userId, ...accepted.map(({ acceptedBy }) => acceptedBy)])) announceEndedTokens(deps, id);
  for (const eventId of new Set([...events.map(({ id }) => id), ...accepted.map((row) => row.eventId)])) {
    deps.bus.publish({ type: 'event_changed', eventId });
  }
}
