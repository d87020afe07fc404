import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { withRoutes } from '../testing/routes.js';
import { MODEL_REPLY } from '../testing/samples/bankSamples.js';
import { inSampleOrder, makeSample, sendSample } from '../testing/samples/index.js';
import { SMALLEST, seedAccount } from '../testing/seedAccount.js';
import { startTestServer } from '../testing/server.js';

// Imports and exports go a thousand rows at a time, to keep their memory flat. Both sizes fit in one such batch.
const LARGE = { teamCount: 6, regularCount: 4, roundCount: 4, roundSize: 4, bankSize: 200, nightCount: 6, fewCount: 3 };

// The bus's own connection, and what a new connection starts with.
const HOUSEKEEPING = /pg_notify|set tcp_/;

const ai = { ask: async () => MODEL_REPLY };
const { server, routes } = await withRoutes(() => startTestServer({ ai }));

// A socket's queries go on after it has been answered.
const requests = inSampleOrder(routes).filter(({ url }) => !url.startsWith('/ws/'));

async function countQueries(t, size) {
  const account = await seedAccount(server, size);
  const counts = {};
  for (const route of requests) {
    const sample = await makeSample(account, route);
    const { mock } = t.mock.method(pg.Client.prototype, 'query');
    const { status, body } = await sendSample(route, sample);
    mock.restore();
    assert.ok(status < 300, `${route.name} answered ${status}: ${body.error?.message}`);
    counts[route.name] = mock.calls.filter(({ arguments: [query] }) => !HOUSEKEEPING.test(query.text ?? query)).length;
  }
  return counts;
}

test('no route makes more queries for a larger account or a larger request', async (t) => {
  const [small, large] = [await countQueries(t, SMALLEST), await countQueries(t, LARGE)];
  assert.equal(small['GET /health'], 1);
  assert.deepEqual(large, small);
});
