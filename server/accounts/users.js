/** User: `{id, email, displayName, defaultScoringMode, defaultPoints, hasPassword, createdAt}`. */
import { LIMITS } from '@tallyho/rules/limits';
import { sql } from 'kysely';

const USER_FIELDS = [
  'id',
  'email',
  'displayName',
  'defaultScoringMode',
  'defaultPoints',
  'createdAt',
  sql`password_hash is not null`.as('hasPassword'),
];

export const findOrCreateUser = (db, email) =>
  db
    .insertInto('users')
    .values({ email, displayName: email.split('@')[0].slice(0, LIMITS.nameLength) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(USER_FIELDS)
    .executeTakeFirstOrThrow();
