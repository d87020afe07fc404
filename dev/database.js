import { sql } from 'kysely';
import { openDatabase } from '../server/core/database.js';

const NAME = 'tallyho_dev';

function giveUp(cause) {
  console.error(`${cause}

Start a PostgreSQL server (15 or later), or name yours, with a user that may create databases:
  DATABASE_URL=postgres://user:password@localhost:5432/postgres npm run dev`);
  process.exit(1);
}

/**
 * Gives the address of the development database, creating it the first time. It is always one of its own on the server
 * at DATABASE_URL, so that the test logins never end up beside real data.
 */
export async function prepareDatabase() {
  const url = URL.parse(process.env.DATABASE_URL || 'postgres://localhost');
  if (!url?.protocol.startsWith('postgres')) giveUp('DATABASE_URL is not a postgres:// address.');
  const addressOf = (database) => Object.assign(new URL(url), { pathname: database }).href;
  const db = openDatabase(addressOf('postgres'));
  try {
    const { rows } = await sql`select from pg_database where datname = ${NAME}`.execute(db);
    if (rows.length === 0) await sql`create database ${sql.id(NAME)} template template0 encoding 'UTF8'`.execute(db);
  } catch (error) {
    giveUp(`Tallyho cannot use PostgreSQL at ${url.host || 'its socket'}: ${error.message || error.code}`);
  }
  await db.destroy();
  return addressOf(NAME);
}
