// Walks every route of the server as each kind of caller who should be kept out. A route is the owner's alone unless
// it is named here, so opening one to co-hosts or to anyone takes a line in this file too.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Fastify from 'fastify';
import { guardRoutes } from '../core/access.js';
import { everyRow } from '../testing/everyRow.js';
import { fillAccount } from '../testing/fullAccount.js';
import { planNight, teamIdOf } from '../testing/nights.js';
import { withRoutes } from '../testing/routes.js';
import { startTestServer } from '../testing/server.js';

const FOR_ANYONE = [
  'GET /fonts/:file',
  'GET /health',
  'GET /l/:publicSlug',
  'GET /media/:key',
  'GET /r/:publicSlug',
  'GET /r/:publicSlug/graphic',
  'GET /ws/present',
  'POST /auth/code',
  'POST /auth/login',
  'POST /pairings',
  'POST /pairings/end',
  'POST /pairings/poll',
];

const FOR_CO_HOSTS = [
  'DELETE /events/:id/displays/:displayId',
  'GET /events/:id',
  'GET /events/:id/displays',
  'GET /events/:id/held-edits',
  'GET /events/:id/history',
  'GET /events/:id/rankings',
  'GET /events/:id/scores',
  'POST /events/:id/displays',
  'POST /events/:id/scores',
];

const { server, routes } = await withRoutes(startTestServer);
const [friend, stranger] = [await server.signIn(), await server.signIn()];
const { host, event, league, question, coHost } = await fillAccount(server, friend);
const otherEvent = await planNight(host);

const RECORDS = {
  events: event.id,
  leagues: league.id,
  teams: teamIdOf(event, 'Alpha'),
  questions: question.id,
  rounds: event.rounds[0].id,
  invitations: coHost.invitation.id,
};
// Enough to pass a route's check of its input, so that what refuses is the check of its owner.
const INPUT = { intoId: teamIdOf(otherEvent, 'Bravo') };

const guarded = routes.filter(({ name }) => !FOR_ANYONE.includes(name));
const ofAnEvent = guarded.filter(({ url }) => url.startsWith('/events/:id'));
const namesWith = (rule) =>
  routes
    .filter(({ access }) => access === rule)
    .map(({ name }) => name)
    .sort();

async function statusOf(caller, { method, url }, records = RECORDS) {
  const path = url.replace(/([\w-]+)\/:\w+/g, (_, kind) => `${kind}/${records[kind] ?? randomUUID()}`);
  const body = method === 'GET' ? undefined : INPUT;
  return (await caller.send(method, `${path}?${new URLSearchParams(INPUT)}`, body)).status;
}

async function assertRefused(caller, walked, expected, records) {
  assert.ok(walked.length > 0);
  // A sign-in notes when it was last used, refused or not.
  const rows = async () => ({ ...(await everyRow(server.db)), signIns: [] });
  const before = await rows();
  const wrong = [];
  for (const route of walked) {
    const status = await statusOf(caller, route, records);
    if (status !== expected) wrong.push(`${route.name} answered ${status}`);
  }
  assert.deepEqual(wrong, []);
  assert.deepEqual(await rows(), before);
}

test('every route states a rule, and only those named here are open to anyone or to co-hosts', () => {
  assert.deepEqual(namesWith(undefined), []);
  assert.deepEqual(namesWith('public'), FOR_ANYONE);
  assert.deepEqual(namesWith('eventStaff'), FOR_CO_HOSTS);
});

test('a route that states no rule stops the server from starting', () => {
  const app = Fastify();
  guardRoutes(app, {});
  assert.throws(() => app.get('/forgotten', () => 'open'), /GET \/forgotten states no access rule/);
});

test('with no token, or one that was signed out, every guarded route answers 401', async () => {
  const signedOut = await server.signIn(host.user.email);
  await signedOut.post('/auth/logout');
  for (const caller of [server.visitor, signedOut]) await assertRefused(caller, guarded, 401);
});

test("to another owner, every route that names one of the owner's records answers 404", async () => {
  await assertRefused(
    stranger,
    guarded.filter(({ url }) => url.includes(':')),
    404,
  );
});

test("another owner's lists hold none of the owner's records", async () => {
  const traces = [host.user.id, host.user.email, event.venueName, question.prompt, ...Object.values(RECORDS)];
  for (const { name, url } of guarded.filter((route) => route.method === 'GET' && !route.url.includes(':'))) {
    const answer = JSON.stringify((await stranger.send('GET', url)).body);
    assert.deepEqual(
      traces.filter((trace) => answer.includes(trace)),
      [],
      name,
    );
  }
});

test("a co-host's token opens the co-host's routes of its event, and nothing else", async () => {
  const isTheirs = ({ name }) => FOR_CO_HOSTS.includes(name);
  for (const route of guarded.filter(isTheirs)) {
    assert.equal(await statusOf(coHost, route), await statusOf(host, route), route.name);
  }
  await assertRefused(
    coHost,
    guarded.filter((route) => !isTheirs(route)),
    403,
  );
  await assertRefused(coHost, ofAnEvent, 404, { ...RECORDS, events: otherEvent.id });
});

test("a co-host's own sign-in does not open the event", () => assertRefused(friend, ofAnEvent, 404));
