import assert from 'node:assert/strict';
import { setImmediate as everyoneWaits } from 'node:timers/promises';
import { rankEvent } from '@tallyho/rules/rankings';
import { SECOND } from '@tallyho/rules/time';
import { startSignIn } from '../../../server/accounts/tokens.js';
import { findOrCreateUser } from '../../../server/accounts/users.js';
import { apiCaller, newEmail } from '../../../server/testing/client.js';
import { addCoHost } from '../../../server/testing/coHosts.js';
import { planNight, sums } from '../../../server/testing/nights.js';
import { startTestServer } from '../../../server/testing/server.js';
import { queuedKeys } from '../device.js';
import { createAmendments } from './amendments.js';
import { createChance } from './chance.js';
import { createNetwork } from './network.js';
import { createPhone } from './phone.js';
import { createTapLog } from './tapLog.js';

const TURNS = 160;
const ROUNDS = [1, 2].map((number) => ({ title: `Round ${number}`, questions: sums(1) }));

/** The real server, on a clock that only the simulation moves. */
export async function startWorld() {
  const world = { time: Date.now(), onScores: () => {} };
  const clock = () => new Date(world.time);
  const { url, db, bus } = await startTestServer({ clock });
  bus.subscribe((message) => message.revision && world.onScores(JSON.stringify(message)));

  // Not by e-mailed code, which one address may ask for only so often.
  async function signIn() {
    const user = await findOrCreateUser(db, newEmail());
    return { ...apiCaller(url, await startSignIn({ db, clock }, user.id)), user };
  }
  return Object.assign(world, { url, signIn, clear: () => db.deleteFrom('users').execute() });
}

/** The host has two phones and a co-host the third. Each has opened the event once. */
async function setUp(parts) {
  const { world, chance, network } = parts;
  const [host, friend] = [await world.signIn(), await world.signIn()];
  const status = chance.pick(['scheduled', 'live']);
  const { id } = await planNight(host, {
    status,
    teams: ['Alpha', 'Bravo', 'Ghosts'],
    scoringMode: 'manual',
    rounds: ROUNDS,
  });
  if (chance.oneIn(2)) await host.post('/teams', { name: 'LATECOMERS' });
  const { token } = await addCoHost(host, friend, id);

  const phones = [host, host, friend].map((person) => Object.assign(createPhone(parts, id), { person }));
  for (const phone of phones) {
    await phone.start();
    await phone.services.session.start(phone.person);
    if (phone.person === friend) await phone.services.session.setEventToken(id, token);
    await network.drain(phone.night().refresh());
  }
  const hear = (phone, text) =>
    void phone
      .night()
      .copy.receive(JSON.parse(text))
      .catch(() => {});
  world.onScores = (text) => phones.forEach((phone) => phone.offline || network.send(() => hear(phone, text)));
  return { host, phones, path: `/events/${id}` };
}

function tap(phone, { chance, log }) {
  const shown = phone.night().store.getState();
  // A closed night is not kept on the phone, so after a restart it must be opened again.
  if (!shown.event || !shown.hasScores) return phone.refresh();
  const { teamId } = chance.pick(shown.event.teams.filter(({ name }) => name !== 'Ghosts'));
  const round = chance.pick(shown.event.rounds);
  const points = log.nextNumber();
  const answer = { kind: 'answer', teamId, roundId: round.id, questionId: round.questionIds[0], points };
  const edit = chance.pick([
    ...Array(4).fill(answer),
    { kind: 'roundTotal', teamId, roundId: round.id, points },
    { kind: 'adjustment', adjustmentId: chance.uuid(), teamId, points, reason: 'Best name' },
    { kind: 'tieBreak', teamId, guess: points },
  ]);
  log.note(phone, shown, edit);
  phone.night().actions.record([edit]);
}

async function play(parts, { host, phones, path }) {
  const { world, chance, network, log, amendments } = parts;
  const often = (times, happening) => Array(times).fill(happening);
  const happenings = [
    ...often(20, () => network.step({ reliable: false })),
    ...often(9, (phone) => phone.canTap() && tap(phone, parts)),
    ...often(2, () => phones[0].canTap() && amendments.makeOne(phones[0])),
    (phone) => phone.refresh(),
    (phone) => (phone.offline = !phone.offline),
    (phone) => (chance.oneIn(2) ? phone.restart() : phone.dieSoon()),
    (phone) => void (chance.oneIn(3) ? phone.changeClock() : phone.night().actions.flush()),
    (phone) => void (phone.person === host && phone.night().actions.addTeam({ name: 'Latecomers' })),
  ];
  const closesAt = TURNS / 2 + chance.below(TURNS / 2);
  phones[0].offline = chance.oneIn(2);
  await phones[0].night().actions.goLive();

  for (let turn = 0; turn < TURNS; turn += 1) {
    world.time += SECOND;
    phones.forEach((phone) => phone.runTimers());
    if (turn === closesAt) await host.post(`${path}/status`, { status: 'scoringClosed', from: 'live' });
    await chance.pick(happenings)(chance.pick(phones));
    await everyoneWaits();
    for (const phone of phones) {
      if (phone.isDead()) await phone.restart();
      // Marks that are held after the close leave the grid for the banner.
      if (turn < closesAt) log.checkPhone(phone, phone.night().store.getState());
    }
  }
}

/** The signal returns. The host reopens the night, applies what is held and retries what was refused. */
async function finish({ network }, { host, phones, path }) {
  for (const phone of phones) {
    phone.offline = false;
    await phone.restart();
    assert.ok(await network.drain(phone.night().actions.flush()), 'Marks are left waiting');
  }
  await host.post(`${path}/status`, { status: 'live', from: 'scoringClosed' });
  await host.post(`${path}/held-edits/apply`, { heldFor: 'closed' });
  const { queue, retryItems } = phones[0].services.nights.account();
  await network.drain(retryItems(queue.store.getState().items.filter((item) => item.step)));
  for (const phone of phones) await network.drain(phone.night().refresh());
}

async function check({ log, amendments }, { host, phones, path }) {
  const itemsOf = async (name) => (await host.get(`${path}/${name}`)).items;
  log.checkServer({ event: await host.get(path), entries: await itemsOf('scores'), history: await itemsOf('history') });
  amendments.check(await host.get(path));
  const rankings = await itemsOf('rankings');
  for (const phone of phones) {
    phone.offline = true;
    await phone.restart();
    const { event, entries } = phone.night().store.getState();
    assert.deepEqual(rankEvent(event, entries), rankings, 'Marks differ between a phone and the server');
    assert.deepEqual(queuedKeys(phone.disk), []);
  }
}

/** Plays one night on three phones, and throws if a mark goes astray. `sabotage` may replace parts of their platform. */
export async function simulateNight(world, seed, sabotage) {
  const chance = createChance(seed);
  const parts = {
    world,
    chance,
    sabotage,
    network: createNetwork(chance),
    log: createTapLog(),
    amendments: createAmendments(chance),
  };
  const night = await setUp(parts);
  try {
    await play(parts, night);
    await finish(parts, night);
    await check(parts, night);
  } finally {
    night.phones.forEach((phone) => phone.stop());
    await parts.network.drain();
    await world.clear();
  }
}
