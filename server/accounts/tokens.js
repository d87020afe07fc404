/** Caller: `{userId, signInId, tokenHash, role, eventId}`. `role` is `owner`, or `coHost` for one event's token. */
import { createHash, randomBytes } from 'node:crypto';
import { DAY, MINUTE } from '@tallyho/rules/time';
import { sql } from 'kysely';

export const TOKEN_LIFETIME = 30 * DAY;

const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

export function newToken() {
  const token = randomBytes(32).toString('base64url');
  return { token, tokenHash: hashToken(token) };
}

export async function startSignIn({ db, clock }, userId) {
  const { token, tokenHash } = newToken();
  await db.insertInto('signIns').values({ userId, tokenHash, lastUsedAt: clock() }).execute();
  return token;
}

/** Open sockets check their tokens again when they hear this. */
export const announceEndedTokens = ({ bus }, userId) => bus.publish({ type: 'tokens_ended', userId });

/** Ends the caller's sign-in, or all of the account's, and with them their co-host tokens. */
export async function signOut(deps, { userId, signInId }, { everywhere = false } = {}) {
  await deps.db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .$if(!everywhere, (query) => query.where('id', '=', signInId))
    .execute();
  announceEndedTokens(deps, userId);
}

/** A device that signs in to its account again, bearing its token, gives that one up for the new. */
export async function endReplacedSignIn(deps, userId, token) {
  const caller = token && (await findCaller(deps, token));
  if (caller?.userId === userId) await signOut(deps, caller);
}

/** The caller that a token stands for, or null. */
export async function findCaller({ db, clock }, token) {
  const tokenHash = hashToken(token);
  const { rows } = await sql`
    select id, user_id, last_used_at, null::uuid as event_id from sign_ins where token_hash = ${tokenHash}
    union all
    select sign_ins.id, user_id, last_used_at, event_id
    from co_host_tokens
    join sign_ins on sign_ins.id = sign_in_id
    join invitations on invitations.id = invitation_id
    where co_host_tokens.token_hash = ${tokenHash}`.execute(db);
  if (rows.length === 0) return null;

  const [{ id, userId, lastUsedAt, eventId }] = rows;
  const idle = clock() - Date.parse(lastUsedAt);
  if (idle > TOKEN_LIFETIME) return null;
  // Not on every request, which would make each read a write.
  if (idle > MINUTE) await db.updateTable('signIns').set({ lastUsedAt: clock() }).where('id', '=', id).execute();
  return { userId, signInId: id, tokenHash, role: eventId ? 'coHost' : 'owner', eventId };
}
