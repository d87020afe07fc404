import { sql } from 'kysely';
import { openDatabase } from '../server/core/database.js';

const NAME = 'tallyho_dev';

const advice = (
  url,
  error,
) => `Tallyho cannot use PostgreSQL at ${url.host || 'its socket'}: ${error.message || error.code}

Start a PostgreSQL server (15 or later), or name yours, with a user that may create databases:
  DATABASE_URL=postgres://user:password@localhost:5432/postgres npm run dev`;

/**
 * Gives the address of the development database, creating it the first time. It is always one of its own on the server
 * at DATABASE_URL, so that the test logins never end up beside real data.
 */
export async function prepareDatabase() {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost');
  const addressOf = (database) => Object.assign(new URL(url), { pathname: database }).href;
  const db = openDatabase(addressOf('postgres'));
  try {
    const { rows } = await sql`select from pg_database where datname = ${NAME}`.execute(db);
    if (rows.length === 0) await sql`create database ${sql.id(NAME)}`.execute(db);
  } catch (error) {
    console.error(advice(url, error));
    process.exit(1);
  }
  await db.destroy();
  return addressOf(NAME);
}
