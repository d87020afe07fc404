/**
 * Invitation: `{id, eventId, email, createdAt, accepted, coHostName, organizerName, organizerEmail, event}`, where
 * `event` is `{id, title, venueName, startsAt, timeZone, status}`. `coHostName` is null until it is accepted, so
 * inviting an address never tells whether it has an account.
 */
import { EVENT_STATUSES, isOver } from '@tallyho/rules/eventStates';
import { sql } from 'kysely';
import { oneOr404, pageOf } from '../core/records.js';

const selectInvitations = (db) =>
  db
    .selectFrom('invitations')
    .innerJoin('events', 'events.id', 'eventId')
    .innerJoin('users as organizer', 'organizer.id', 'events.ownerId')
    .leftJoin('users as coHost', 'coHost.id', 'acceptedBy')
    .select(['invitations.id', 'eventId', 'invitations.email', 'invitations.createdAt'])
    .select([sql`accepted_by is not null`.as('accepted'), 'coHost.displayName as coHostName'])
    .select(['organizer.displayName as organizerName', 'organizer.email as organizerEmail'])
    .select(['title', 'venueName', 'startsAt', 'timeZone', 'status']);

const asInvitation = ({ title, venueName, startsAt, timeZone, status, ...invitation }) => ({
  ...invitation,
  event: { id: invitation.eventId, title, venueName, startsAt, timeZone, status },
});

async function list(query, page) {
  const { items, total } = await pageOf(query.orderBy('invitations.createdAt').orderBy('invitations.id'), page);
  return { items: items.map(asInvitation), total };
}

const nightIsOver = sql`events.status = any(${EVENT_STATUSES.filter(isOver)})`;

export const addressOf = (db, userId) => db.selectFrom('users').select('email').where('id', '=', userId);

export const getInvitation = (db, eventId, email) =>
  oneOr404(
    selectInvitations(db).where('eventId', '=', eventId).where('invitations.email', '=', email),
    'invitation',
  ).then(asInvitation);

export const listForEvent = (db, eventId, page) => list(selectInvitations(db).where('eventId', '=', eventId), page);

/** Nights still to come stand first, then the past ones from the latest back. */
export const listSent = (db, ownerId, page) =>
  list(selectInvitations(db).where('ownerId', '=', ownerId).orderBy(nightIsOver).orderBy('startsAt', 'desc'), page);

export const listReceived = (db, userId, page) =>
  list(
    selectInvitations(db)
      .where('invitations.email', '=', addressOf(db, userId))
      .where((eb) => eb.not(nightIsOver))
      .orderBy('startsAt'),
    page,
  );
