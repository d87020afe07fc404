import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createTestDatabase } from '../testing/database.js';
import { startDatabaseProxy } from '../testing/proxy.js';
import { openBus } from './bus.js';
import { openDatabase } from './database.js';

const database = await createTestDatabase();
const db = openDatabase(database.url);
const [here, there] = [await openBus(database.url), await openBus(database.url)];
after(() => Promise.all([here.close(), there.close(), db.destroy()]).then(database.drop));

const nextMessages = (bus, count) =>
  new Promise((resolve) => {
    const messages = [];
    bus.subscribe((message) => messages.push(message) === count && resolve([...messages]));
  });

test('another process hears each message in order, and an oversized one without its entries', async () => {
  const heard = nextMessages(there, 3);
  here.publish({ type: 'event_changed', eventId: 'a' });
  here.publish({ type: 'scores', eventId: 'a', entries: ['small'] });
  here.publish({ type: 'scores', eventId: 'a', entries: ['é'.repeat(4000)] });
  assert.deepEqual(await heard, [
    { type: 'event_changed', eventId: 'a' },
    { type: 'scores', eventId: 'a', entries: ['small'] },
    { type: 'scores', eventId: 'a' },
  ]);
});

test('a lost connection comes back by itself and asks for a resync', async () => {
  const heard = nextMessages(there, 1);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`.execute(db);
  assert.deepEqual(await heard, [{ type: 'resync' }]);
});

test('a database that goes silent just after cutting the connection is found out too', async (t) => {
  const proxy = await startDatabaseProxy(database.url);
  const onSilence = t.mock.fn(proxy.restore);
  const bus = await openBus(proxy.url, { onSilence });
  t.after(() => bus.close().then(proxy.close));
  const heard = nextMessages(bus, 1);
  proxy.cut();
  proxy.hang();
  assert.deepEqual(await heard, [{ type: 'resync' }]);
  assert.equal(onSilence.mock.callCount(), 1);
});
