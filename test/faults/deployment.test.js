import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../server/core/database.js';
import { apiCaller } from '../../server/testing/client.js';
import { createTestDatabase } from '../../server/testing/database.js';
import { everyRow } from '../../server/testing/everyRow.js';
import { fillAccount } from '../../server/testing/fullAccount.js';
import { playNight } from '../../server/testing/nights.js';
import { joinDisplay } from '../../server/testing/sockets.js';
import { untilBlocked } from '../support/busyNight.js';
import { startProcess, startProductionServer } from '../support/productionServer.js';

/** An empty database, and `serve()`, which starts a process on it. All of it ends with the test. */
async function newSite(t, settings) {
  const database = await createTestDatabase();
  const db = openDatabase(database.url);
  const starts = [];
  t.after(async () => {
    await Promise.allSettled(starts.map(async (start) => (await start).stop()));
    await db.destroy();
    await database.drop();
  });
  function serve() {
    starts.push(startProcess({ ...settings, DATABASE_URL: database.url }));
    return starts.at(-1);
  }
  return { url: database.url, db, serve };
}

async function fetchAll(url, links) {
  const responses = await Promise.all(links.map((link) => fetch(url + link)));
  return Promise.all(responses.map(async (response) => [response.status, await response.arrayBuffer()]));
}

test('two processes that start together migrate once, and share one signing key', async (t) => {
  const { db, serve } = await newSite(t, { SMTP_URL: 'smtp://localhost', MAIL_FROM: 'quiz@example.org' });

  // Neither can create a table until both are trying to.
  const starts = await db.transaction().execute(async (gate) => {
    await sql`set local idle_in_transaction_session_timeout = 0; savepoint gate`.execute(gate);
    await sql`create table kysely_migration ()`.execute(gate);
    const both = [serve(), serve()];
    await untilBlocked(db, both.length);
    await sql`rollback to gate`.execute(gate);
    return both;
  });
  const [first, second] = (await Promise.all(starts)).map(({ url }) => apiCaller(url));

  const { rows } = await sql`select name from kysely_migration order by name`.execute(db);
  assert.deepEqual(
    rows.map(({ name }) => name),
    readdirSync(new URL('../../server/migrations', import.meta.url)),
  );
  const { secret } = await first.post('/pairings');
  assert.deepEqual(await second.post('/pairings/poll', { secret }), { eventId: null });
});

test('a dump of a running server, restored elsewhere, brings back every row, token, image and link', async (t) => {
  const server = await startProductionServer({ PUBLIC_URL: 'http://localhost' });
  t.after(server.close);
  const { host, coHost, password, event, league, links } = await fillAccount(server, await server.signIn());
  const original = openDatabase(server.settings.DATABASE_URL);
  const rows = await everyRow(original).finally(() => original.destroy());

  const elsewhere = await newSite(t, server.settings);
  const dump = execFileSync('pg_dump', ['--format=custom', server.settings.DATABASE_URL], { maxBuffer: Infinity });
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', elsewhere.url], { input: dump });
  const { url } = await elsewhere.serve();
  assert.deepEqual(await everyRow(elsewhere.db), rows);

  const served = await fetchAll(url, links);
  assert.ok(served.every(([status]) => status === 200));
  assert.deepEqual(served, await fetchAll(server.url, links));

  const [restoredHost, restoredCoHost] = [host, coHost].map(({ token }) => apiCaller(url, token));
  await apiCaller(url).post('/auth/login', { email: host.user.email, password });
  const [pairing] = (await restoredCoHost.get(`/events/${event.id}/displays`)).items;
  await (await joinDisplay(restoredHost, event.id, { pairing })).close();
  await playNight(restoredHost, { Alpha: 3, Bravo: 2 }, { leagueId: league.id });
  assert.equal((await restoredHost.get(`/leagues/${league.id}/standings`)).nightCount, 2);
});
