import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { openDatabase } from '../core/database.js';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost/postgres';

async function administer(statement) {
  const db = openDatabase(SERVER_URL);
  await statement.execute(db).finally(() => db.destroy());
}

/** An empty database of its own, on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase(options = sql`encoding 'UTF8'`) {
  const name = `tallyho_test_${randomBytes(6).toString('hex')}`;
  await administer(sql`create database ${sql.id(name)} template template0 ${options}`);
  return {
    url: Object.assign(new URL(SERVER_URL), { pathname: name }).href,
    drop: () => administer(sql`drop database ${sql.id(name)} with (force)`),
  };
}
