/** User: `{id, email, displayName, defaultScoringMode, defaultPoints, hasPassword, createdAt}`. */
import { profileProblems } from '@tallyho/rules/accounts';
import { LIMITS } from '@tallyho/rules/limits';
import { tidy } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { refuseProblems, unauthorized } from '../core/errors.js';

const USER_FIELDS = [
  'id',
  'email',
  'displayName',
  'defaultScoringMode',
  'defaultPoints',
  'createdAt',
  sql`password_hash is not null`.as('hasPassword'),
];

/** The caller's own row, which another device may have deleted since the token was checked. */
export const getUser = (db, id, fields = USER_FIELDS) =>
  db
    .selectFrom('users')
    .select(fields)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => unauthorized());

/** Makes other additions to this account's questions and images wait until the transaction ends. */
export const lockAccount = (db, id) =>
  db.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate().execute();

export const findOrCreateUser = (db, email) =>
  db
    .insertInto('users')
    .values({ email, displayName: email.split('@')[0].slice(0, LIMITS.nameLength) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(USER_FIELDS)
    .executeTakeFirstOrThrow();

export async function updateProfile(db, id, given) {
  const changes = { ...given, displayName: given.displayName && tidy(given.displayName) };
  refuseProblems(profileProblems(changes));
  if (Object.keys(given).length > 0) await db.updateTable('users').set(changes).where('id', '=', id).execute();
  return getUser(db, id);
}
