import { randomBytes, randomInt } from 'node:crypto';
import { canPresent } from '@tallyho/rules/eventStates';
import { LIMITS } from '@tallyho/rules/limits';
import { CODE_ALPHABET, CODE_LENGTH, LONGEST_ABSENCE, UNCLAIMED_LIFETIME, tidyCode } from '@tallyho/rules/pairing';
import { MINUTE } from '@tallyho/rules/time';
import { sql } from 'kysely';
import { refund, spend } from '../core/allowances.js';
import { Refusal, conflict } from '../core/errors.js';
import { oneOr404 } from '../core/records.js';

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

const fromNow = (clock, milliseconds) => new Date(clock().getTime() + milliseconds);

const wrongCodes = (userId) => ({
  key: ['pairing'],
  userId,
  limit: LIMITS.wrongPairingCodesPerMinute,
  windowMs: MINUTE,
  message: `That is ${LIMITS.wrongPairingCodesPerMinute} wrong codes in a minute. Wait a moment.`,
});

export async function startPairing({ db, clock, sign }) {
  await db.deleteFrom('pairings').where('expiresAt', '<=', clock()).execute();
  const secret = randomBytes(32).toString('base64url');
  let pairing;
  while (!pairing) {
    pairing = await db
      .insertInto('pairings')
      .values({ code: newCode(), secretHash: sign('pairing', secret), expiresAt: fromNow(clock, UNCLAIMED_LIFETIME) })
      .onConflict((taken) => taken.column('code').doNothing())
      .returning('code')
      .executeTakeFirst();
  }
  return { code: pairing.code, secret };
}

export async function pollPairing({ db, clock, sign }, secret) {
  const { eventId, ...event } = await oneOr404(
    db
      .selectFrom('pairings')
      .leftJoin('events', 'events.id', 'eventId')
      .leftJoin('users', 'users.id', 'ownerId')
      .select(['eventId', 'title', 'venueName', 'displayName as hostName'])
      .where('secretHash', '=', sign('pairing', secret))
      .where('expiresAt', '>', clock()),
    'pairing',
  );
  return eventId ? { eventId, event } : { eventId };
}

export async function claimPairing(deps, userId, eventId, typedCode) {
  const { db, clock } = deps;
  const { status } = await oneOr404(db.selectFrom('events').select('status').where('id', '=', eventId), 'event');
  if (!canPresent(status)) throw conflict('not_presentable', `A ${status} event cannot be shown on a display`);

  const code = tidyCode(typedCode);
  await spend(deps, wrongCodes(userId));
  const display = await db
    .updateTable('pairings')
    .set({ eventId, claimedAt: clock(), expiresAt: fromNow(clock, LONGEST_ABSENCE) })
    .where('code', '=', code)
    .where('eventId', 'is', null)
    .where('expiresAt', '>', clock())
    .returning(['id', 'eventId', 'code', 'claimedAt'])
    .executeTakeFirst();
  if (!display) {
    if (await findDisplay(deps, eventId, code)) throw conflict('already_paired', 'That display is already paired');
    throw new Refusal(404, 'not_found', 'No display is waiting with that code. Check it against the screen.');
  }
  await refund(deps, wrongCodes(userId));
  return display;
}

const displaysOf = ({ db, clock }, eventId) =>
  db
    .selectFrom('pairings')
    .select(['id', 'eventId', 'code', 'claimedAt'])
    .where('eventId', '=', eventId)
    .where('expiresAt', '>', clock());

export const listDisplays = (deps, eventId) => displaysOf(deps, eventId).orderBy('claimedAt').execute();

export const findDisplay = (deps, eventId, code) =>
  displaysOf(deps, eventId).where('code', '=', tidyCode(code)).executeTakeFirst();

/** Starts afresh the time for which these displays may stay away. */
export const renewDisplays = ({ db, clock }, displayIds) =>
  db
    .updateTable('pairings')
    .set({ expiresAt: fromNow(clock, LONGEST_ABSENCE) })
    .where('id', '=', sql`any(${displayIds}::uuid[])`)
    .execute();

export async function unpairDisplay({ db, bus }, eventId, displayId) {
  const removal = db.deleteFrom('pairings').where('id', '=', displayId).where('eventId', '=', eventId);
  await oneOr404(removal.returning('id'), 'display');
  bus.publish({ type: 'unpaired', eventId });
}

export async function endPairing({ db, bus, sign }, secret) {
  const removal = db.deleteFrom('pairings').where('secretHash', '=', sign('pairing', secret));
  const ended = await removal.returning('eventId').executeTakeFirst();
  if (ended?.eventId) bus.publish({ type: 'unpaired', eventId: ended.eventId });
}
