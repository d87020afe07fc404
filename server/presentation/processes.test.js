// Two servers that share nothing but the database, the second of which reaches it through a proxy.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { REFUSED } from '@tallyho/rules/sockets';
import { sql } from 'kysely';
import { startServer } from '../start.js';
import { addCoHost } from '../testing/coHosts.js';
import { planNight, sendEdits, totalEdit } from '../testing/nights.js';
import { startDatabaseProxy } from '../testing/proxy.js';
import { startTestServer } from '../testing/server.js';
import { joinDisplay, joinStaff } from '../testing/sockets.js';
import { storeMembers } from './presence.js';

const first = await startTestServer();
const host = await first.signIn();

async function startSecond(context) {
  const database = await startDatabaseProxy(first.databaseUrl);
  const settings = { databaseUrl: database.url, host: '127.0.0.1', port: 0, publicUrl: 'http://localhost' };
  const { app } = await startServer({ ...settings, logger: false });
  context.after(() => app.close().then(database.close));
  return { url: app.listeningOrigin, database, stop: () => app.close() };
}

const withDisplays = (count) => (presence) => presence.displays === count;

test('they serve one room between them, with one controller', async (context) => {
  const { url, stop } = await startSecond(context);
  const event = await planNight(host);
  const remote = await joinStaff(host, event.id);
  const display = await joinDisplay(host, event.id, { url });
  await remote.next('presence', withDisplays(1));

  for (const cmd of ['next', 'next', 'reveal']) await remote.command(cmd);
  assert.equal((await display.next('state', (state) => state.seq === 3)).slide.answer.text, '100');

  const other = await joinStaff(host, event.id, { url });
  await other.next('control_busy');
  other.send({ type: 'take_control' });
  await remote.next('control_busy');
  assert.equal((await other.command('next')).seq, 4);
  await remote.next('state', (state) => state.seq === 4);

  await stop();
  await remote.next('presence', withDisplays(0));
  await remote.next('state', (state) => state.controllerId === remote.deviceId);
});

test('one seq sent to both at once counts once', async (context) => {
  const { url } = await startSecond(context);
  const event = await planNight(host);
  await joinDisplay(host, event.id);
  const here = await joinStaff(host, event.id);
  const there = await joinStaff(host, event.id, { url, deviceId: here.deviceId });
  for (let seq = 1; seq <= 5; seq += 1) {
    here.send({ type: 'command', cmd: 'jump', slideIndex: 1, seq });
    there.send({ type: 'command', cmd: 'jump', slideIndex: 2, seq });
    const [one, two] = await Promise.all(
      [here, there].map((remote) => remote.next('state', (state) => state.seq === seq)),
    );
    assert.equal(one.slideIndex, two.slideIndex);
  }
});

test('a process that lost the database catches up on slides, marks and revoked tokens', async (context) => {
  const { url, database } = await startSecond(context);
  const event = await planNight(host);
  const coHost = await addCoHost(host, await first.signIn(), event.id);
  const display = await joinDisplay(host, event.id, { url });
  const scorer = await joinStaff(host, event.id, { url, role: 'scorer' });
  const revoked = await joinStaff(coHost, event.id, { url, role: 'scorer' });
  await joinDisplay(host, event.id);
  const remote = await joinStaff(host, event.id);

  database.cut();
  await remote.command('standings');
  await sendEdits(host, event, [totalEdit(event, 'Bravo', 0, 3)]);
  await host.delete(`/events/${event.id}/invitations/${coHost.invitation.id}`);
  assert.ok(display.frames.every((frame) => frame.seq === 0));
  // As the first process would after six seconds.
  await first.db.deleteFrom('roomPresence').execute();
  database.restore();

  assert.equal((await display.next('state', (state) => state.seq === 1)).slide.rows[0].total, 3);
  await scorer.next('scores');
  assert.equal(await revoked.closed, REFUSED);
  await remote.command('blank');
  await display.next('state', (state) => state.blanked);
});

test('a command that cannot be stored is refused, and works again once it can', async (context) => {
  const { url, database } = await startSecond(context);
  const event = await planNight(host);
  const display = await joinDisplay(host, event.id, { url });
  const remote = await joinStaff(host, event.id, { url });
  database.cut();
  assert.equal((await remote.command('next')).refused, true);
  database.restore();
  assert.equal((await remote.command('next')).seq, 1);
  assert.equal((await display.next('state', (state) => state.seq > 0)).slideIndex, 1);
});

test('the sockets of a killed process stop counting', async () => {
  const event = await planNight(host);
  const processId = randomUUID();
  await storeMembers(first.db, event.id, processId, [{ role: 'display', displayId: randomUUID() }]);
  const remote = await joinStaff(host, event.id);
  await remote.next('presence', withDisplays(1));
  const lastSeen = { seenAt: sql`now() - interval '6 seconds'` };
  await first.db.updateTable('roomPresence').set(lastSeen).where('processId', '=', processId).execute();
  await remote.next('presence', withDisplays(0));
});
