// Spoils a good request to each route in a place or two. ODD_SEED and ODD_RUNS (for each place) set a longer search.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SECOND } from '@tallyho/rules/time';
import fc from 'fast-check';
import { createLeague } from '../testing/leagues.js';
import { planNight } from '../testing/nights.js';
import { oddChanges, withChange } from '../testing/oddValues.js';
import { withRoutes } from '../testing/routes.js';
import { MODEL_REPLY } from '../testing/samples/bankSamples.js';
import { inSampleOrder, makeSample, sendSample } from '../testing/samples/index.js';
import { SMALLEST, seedAccount } from '../testing/seedAccount.js';
import { startTestServer } from '../testing/server.js';
import { snapshotsOf } from '../testing/snapshots.js';

const { ODD_SEED = 1, ODD_RUNS = 3 } = process.env;

const ai = { ask: async () => MODEL_REPLY };
const { server, routes } = await withRoutes(() => startTestServer({ ai, logger: { level: 'error' } }));

const account = await seedAccount(server, SMALLEST);
const { friend, league, draft, live, completed, graphic, slugs } = account;
const idsIn = ({ id, rounds, teams }) => [
  id,
  rounds[0].id,
  ...rounds[0].questionIds,
  ...teams.map((team) => team.teamId),
];
const ownIds = [league.id, graphic.imageKey, ...[draft, live, completed].flatMap(idsIn)];
const othersIds = [(await createLeague(friend)).id, ...idsIn(await planNight(friend))];
const id = fc.constantFrom(...ownIds, ...othersIds, draft.id.toUpperCase(), randomUUID());

const snapshots = await snapshotsOf(server.db);
const seeded = await snapshots.take();

// A wrong guess is meant to be counted, and a token notes that it was used.
const recordsIn = (snapshot) =>
  JSON.parse(snapshot, (key, value) => (['allowances', 'tries', 'last_used_at'].includes(key) ? undefined : value));

function assertClearRefusal({ status, body }, { url }) {
  // The model's drafts may all be unfit for the type that was asked for.
  assert.ok([400, 401, 404, 409, 429].includes(status) || (status === 503 && url === '/ai/generate'), `${status}`);
  if (typeof body === 'string') return assert.match(body, /Results not available/);
  assert.match(body.error.code, /^[a-z_]+$/);
  assert.doesNotMatch(body.error.message, /undefined|\[object|Invalid input/);
}

async function assertPagesStillDraw() {
  for (const page of [`/r/${slugs.night}`, `/l/${slugs.league}`]) {
    assert.ok((await server.visitor.send('GET', page)).status < 500, page);
  }
}

// What sockets are sent is spoiled in presentation/oddSockets.test.js.
const requests = inSampleOrder(routes).filter(({ url }) => !url.startsWith('/ws/'));

for (const [number, route] of requests.entries()) {
  if (route.method === 'GET' && !route.url.includes(':') && !route.schema.querystring) continue;

  test(`${route.name} takes an odd value, or refuses it clearly and changes nothing`, async () => {
    await snapshots.restore(seeded);
    const sample = await makeSample(account, route);
    const before = await snapshots.take();
    const places = oddChanges(route, sample, id);

    async function holdsFor(changes) {
      const answer = await sendSample(route, changes.reduce(withChange, sample));
      if (answer.status >= 400) {
        assertClearRefusal(answer, route);
        const now = await snapshots.take();
        if (now !== before) assert.deepEqual(recordsIn(now), recordsIn(before));
      } else if (route.method !== 'GET') {
        await assertPagesStillDraw();
        await snapshots.restore(before);
      }
    }

    const changes = fc.array(fc.oneof(...places), { minLength: 1, maxLength: 2 });
    await fc.assert(fc.asyncProperty(changes, holdsFor), {
      seed: ODD_SEED * 1000 + number,
      numRuns: ODD_RUNS * places.length,
      timeout: 30 * SECOND,
      unbiased: true,
      endOnFailure: true,
    });
  });
}
