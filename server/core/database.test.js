import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { createTestDatabase } from '../testing/database.js';
import { migrate, openDatabase } from './database.js';

test('a new database that is not UTF8 is refused and left empty', async (t) => {
  const database = await createTestDatabase(sql`encoding 'SQL_ASCII' locale 'C' locale_provider libc`);
  const db = openDatabase(database.url);
  t.after(() => db.destroy().then(database.drop));
  await assert.rejects(migrate(db), /DATABASE_URL names a database in SQL_ASCII/);
  assert.deepEqual(await db.introspection.getTables({ withInternalKyselyTables: true }), []);
});
