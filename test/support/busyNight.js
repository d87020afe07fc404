// A live night on the production server, as the app's own services run it: two phones that never stop marking, a remote
// and a display.
import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { entryKey } from '@tallyho/rules/entries';
import { MINUTE } from '@tallyho/rules/time';
import { sql } from 'kysely';
import { openDatabase } from '../../server/core/database.js';
import { lockEvents } from '../../server/events/changeEvent.js';
import { addCoHost } from '../../server/testing/coHosts.js';
import { createTestDatabase } from '../../server/testing/database.js';
import { answerEdit, planNight, sums } from '../../server/testing/nights.js';
import { startDatabaseProxy } from '../../server/testing/proxy.js';
import { pairDisplay } from '../../server/testing/sockets.js';
import { startProductionServer } from './productionServer.js';
import { openScorer } from './scorer.js';

const QUESTION_COUNT = 10;
const TAP_EVERY_MS = 100;

/** Waits long enough for several of the server's own time limits to pass in turn. */
export async function eventually(isSo) {
  for (const deadline = Date.now() + MINUTE; !(await isSo()); await pause(50)) {
    assert.ok(Date.now() < deadline, `Never came about: ${isSo}`);
  }
}

/** Resolves once that many of the database's connections are waiting for a lock. */
export function untilBlocked(db, count) {
  const blocked = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return eventually(async () => (await blocked.execute(db)).rows.length >= count);
}

/** Ticks a team's answers, then crosses them, and so on. */
function keepTapping(t, phone, event, teamName) {
  const taps = [];
  const timer = setInterval(() => {
    const correct = Math.floor(taps.length / QUESTION_COUNT) % 2 === 0;
    taps.push(answerEdit(event, teamName, 0, taps.length % QUESTION_COUNT, { correct }));
    phone.record(taps.at(-1));
  }, TAP_EVERY_MS);
  const stop = () => clearInterval(timer);
  t.after(stop);
  t.after(phone.night().link.follow());
  return { taps, stop };
}

function joinRoom(t, phone, pass) {
  const end = {};
  const onMessage = (message) => message.type === 'state' && (end.seq = message.seq);
  const socket = phone.services.realtime.join({ ...pass, onMessage });
  t.after(socket.close);
  return Object.assign(end, socket);
}

const verdictsOf = (entries) => Object.fromEntries(entries.map((entry) => [entryKey(entry), entry.correct]));

/** The server reaches PostgreSQL through `proxy`, and `db` does directly. All of it ends with the test `t`. */
export async function startBusyNight(t, settings) {
  const database = await createTestDatabase();
  const [db, proxy] = [openDatabase(database.url), await startDatabaseProxy(database.url)];
  const server = await startProductionServer({ DATABASE_URL: proxy.url, ...settings });
  t.after(async () => {
    await server.close();
    await Promise.all([proxy.close(), db.destroy()]);
    await database.drop();
  });

  const [host, friend] = [await server.signIn(), await server.signIn()];
  const event = await planNight(host, { rounds: [{ title: 'Sums', questions: sums(QUESTION_COUNT) }] });
  const { token: eventToken } = await addCoHost(host, friend, event.id);
  const phones = [await openScorer(t, host, event), await openScorer(t, friend, event, { eventToken })];
  const tappers = phones.map((phone, place) => keepTapping(t, phone, event, event.teams[place].name));
  const { code } = await pairDisplay(host, event.id);
  const display = joinRoom(t, phones[0], { eventId: event.id, role: 'display', code });
  const remote = joinRoom(t, phones[0], { eventId: event.id, role: 'remote' });

  const allTaps = () => tappers.flatMap(({ taps }) => taps);

  /** Resolves once marks tapped from now on are being stored, and the remote moves the display. */
  async function isRunning() {
    const tapped = allTaps().length;
    await eventually(async () => (await sql`select count(*) from score_edits`.execute(db)).rows[0].count > tapped);
    const { seq } = remote;
    await eventually(() => {
      remote.send({ type: 'command', cmd: 'blank', seq: remote.seq + 1 });
      return display.seq > (seq ?? 0);
    });
  }

  /** Calls `strike` while the server is in the middle of a batch from each phone. */
  const midBatch = (strike) =>
    db.transaction().execute(async (transaction) => {
      await lockEvents(transaction, [event.id]);
      await untilBlocked(db, phones.length);
      await strike();
    });

  const phonesSayOffline = () =>
    eventually(() =>
      phones.every((phone) => !phone.account().connection.store.getState().online && phone.shown().pendingCount > 0),
    );

  /** Ends the marking. Each tap must then be stored once, and stand on the server and on both phones. */
  async function assertNothingLost() {
    tappers.forEach(({ stop }) => stop());
    await eventually(() => phones.every((phone) => phone.shown().pendingCount === 0));
    const { items, revision } = await host.get(`/events/${event.id}/scores`);
    assert.equal((await host.get(`/events/${event.id}/history`)).total, allTaps().length);
    assert.deepEqual(verdictsOf(items), verdictsOf(allTaps()));
    for (const phone of phones) {
      await eventually(() => phone.night().copy.ledger.revision === revision);
      assert.deepEqual(verdictsOf(phone.shown().entries), verdictsOf(items));
    }
  }

  await isRunning();
  return { server, proxy, db, host, event, isRunning, midBatch, phonesSayOffline, assertNothingLost };
}
