import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { addCoHost } from '../../server/testing/coHosts.js';
import { answerEdit, planNight, sendEdits, teamIdOf, totalEdit } from '../../server/testing/nights.js';
import { startTestServer } from '../../server/testing/server.js';
import { openScorer, until } from '../support/scorer.js';

const server = await startTestServer();

async function twoScorers(t, plan, extras) {
  const [host, friend] = [await server.signIn(), await server.signIn()];
  const event = await planNight(host, plan);
  const { token, invitation } = await addCoHost(host, friend, event.id);
  const phones = [await openScorer(t, host, event, extras), await openScorer(t, friend, event, { eventToken: token })];
  for (const phone of phones) t.after(phone.night().link.follow());
  const bothSee = (isSo) => until(() => phones.every((phone) => phone.shown().pendingCount === 0 && isSo(phone)));
  return { host, friend, event, invitation, bothSee, hosts: phones[0], friends: phones[1] };
}

test('both scorers hear of an override, and either can undo it', async (t) => {
  const { host, event, hosts, friends, bothSee } = await twoScorers(t);
  hosts.record(answerEdit(event, 'Alpha', 0, 0));
  await bothSee((phone) => phone.totals().Alpha === 1);
  friends.record(...[null, false].map((correct) => answerEdit(event, 'Alpha', 0, 0, { correct })));
  await bothSee((phone) => phone.shown().clashes[0]?.winner.correct === false);

  hosts.night().clashActions.undo(hosts.shown().clashes);
  await bothSee((phone) => phone.totals().Alpha === 1);
  assert.deepEqual(hosts.shown().clashes, []);
  assert.equal(friends.shown().clashes[0].winner.correct, true);

  friends.night().clashActions.keep(friends.shown().clashes);
  for (const status of ['scoringClosed', 'live']) {
    await host.post(`/events/${event.id}/status`, { status });
    await friends.night().refresh();
  }
  await friends.restart();
  assert.equal(friends.totals().Alpha, 1);
  assert.deepEqual(friends.shown().clashes, []);
});

test('an override is told when only the second of two offline taps disagrees, and not when only the first does', async (t) => {
  const { event, hosts, friends, bothSee } = await twoScorers(t);
  const taps = (name, verdicts) => verdicts.map((correct) => answerEdit(event, name, 0, 0, { correct }));
  friends.offline = true;
  friends.record(...taps('Bravo', [false, true]));
  await hosts.night().refresh();
  hosts.record(...taps('Alpha', [true]), ...taps('Bravo', [true]));
  await until(() => friends.totals().Alpha === 1);
  friends.record(...taps('Alpha', [true, false]));
  friends.offline = false;
  await bothSee((phone) => phone.totals().Alpha === 0);
  assert.deepEqual(
    hosts.shown().clashes.map(({ winner }) => winner.teamId),
    [teamIdOf(event, 'Alpha')],
  );
});

test('a total over ticks is a clash unless they agree, and so is a bonus given twice', async (t) => {
  const { event, hosts, friends, bothSee } = await twoScorers(t);
  const bonus = () => ({
    kind: 'adjustment',
    adjustmentId: crypto.randomUUID(),
    teamId: teamIdOf(event, 'Bravo'),
    points: 5,
  });
  hosts.record(answerEdit(event, 'Alpha', 0, 0), answerEdit(event, 'Bravo', 0, 0), bonus());
  await hosts.flush();
  friends.record(totalEdit(event, 'Alpha', 0, 3), totalEdit(event, 'Bravo', 0, 1), bonus());
  await bothSee(
    (phone) =>
      String(
        phone
          .shown()
          .clashes.map((clash) => clash.type)
          .sort(),
      ) === 'repeat,total',
  );
  assert.deepEqual(hosts.totals(), { Alpha: 3, Bravo: 11 });

  friends.night().clashActions.undo(friends.shown().clashes);
  await bothSee((phone) => phone.shown().clashes.length === 0);
  assert.deepEqual(hosts.totals(), { Alpha: 1, Bravo: 6 });
});

test('a scorer whose network lets no socket through still catches up', async (t) => {
  class Barred extends WebSocket {
    constructor() {
      super(`${server.url.replace('http', 'ws')}/nowhere`);
      this.on('error', () => {});
    }
  }
  const { host, event, hosts } = await twoScorers(t, {}, { WebSocket: Barred });
  for (const points of [1, 2]) {
    await sendEdits(host, event, [totalEdit(event, 'Alpha', 0, points)]);
    await until(() => hosts.totals().Alpha === points);
  }
});

test('a co-host’s marks before the start stay on show, and count once the event is live', async (t) => {
  const { event, hosts, friends, bothSee } = await twoScorers(t, { status: 'scheduled' });
  friends.record(totalEdit(event, 'Alpha', 0, 3));
  await bothSee((phone) => phone.shown().held.length === 1);
  assert.equal(friends.totals().Alpha, 3);
  await hosts.night().actions.goLive();
  await bothSee((phone) => phone.shown().held.length === 0 && phone.shown().event.status === 'live');
  assert.equal(friends.totals().Alpha, 3);
});

test('entries that a merge moves or drops leave every phone', async (t) => {
  const { host, event, hosts, bothSee } = await twoScorers(t, { teams: ['Alpha', 'Bravo', 'Alfa'] });
  hosts.record(totalEdit(event, 'Alfa', 0, 3));
  await bothSee((phone) => phone.totals().Alfa === 3);
  await host.post(`/teams/${teamIdOf(event, 'Alfa')}/merge`, { intoId: teamIdOf(event, 'Alpha') });
  await bothSee((phone) => phone.totals().Alpha === 3 && phone.shown().entries.length === 1);
});

test('a revoked co-host loses the night but not the unsent marks, which go when invited again', async (t) => {
  const { host, friend, event, invitation, hosts, friends } = await twoScorers(t);
  friends.offline = true;
  friends.record(totalEdit(event, 'Alpha', 0, 3));
  await host.delete(`/events/${event.id}/invitations/${invitation.id}`);
  friends.offline = false;
  await until(() => friends.shown().refusal?.status === 404 && friends.account().store.getState().blocked[event.id]);
  assert.equal(friends.shown().event, undefined);
  assert.ok(![...friends.disk.values()].some((text) => text.includes(event.rounds[0].questions[0].prompt)));

  await friends.services.session.setEventToken(event.id, (await addCoHost(host, friend, event.id)).token);
  await until(() => hosts.totals().Alpha === 3);
});
